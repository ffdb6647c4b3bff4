import Search from 'lucide-react-native/icons/search';
import X from 'lucide-react-native/icons/x';
import { useTranslation } from '../../i18n';
import { IconButton } from './IconButton';
import { TextField, type TextFieldProps } from './TextField';

const MAX_QUERY_LENGTH = 60;

interface SearchFieldProps extends Pick<
  TextFieldProps,
  'autoFocus' | 'maxLength'
> {
  label: string;
  query: string;
  onChange: (query: string) => void;
}

/** A field whose results follow as the user types. */
export function SearchField({
  label,
  query,
  onChange,
  ...props
}: SearchFieldProps) {
  const { t } = useTranslation();
  return (
    <TextField
      label={label}
      isLabelHidden
      placeholder={label}
      icon={Search}
      value={query}
      onChangeText={onChange}
      maxLength={MAX_QUERY_LENGTH}
      {...props}
      autoCorrect={false}
      returnKeyType="search"
      trailing={
        query !== '' && (
          <IconButton
            icon={X}
            label={t('clearSearch')}
            color="textSecondary"
            onPress={() => onChange('')}
          />
        )
      }
    />
  );
}
