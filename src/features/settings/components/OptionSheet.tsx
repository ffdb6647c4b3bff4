import type { LucideIcon } from 'lucide-react-native';
import { View } from 'react-native';
import { ListRow, ModalSheet } from '../../../components/ui';

interface Option<Value> {
  value: Value;
  title: string;
  subtitle: string;
  icon: LucideIcon;
}

interface OptionSheetProps<Value> {
  isVisible: boolean;
  title: string;
  options: Option<Value>[];
  value: Value;
  onChange: (value: Value) => void;
  onClose: () => void;
}

/** A single choice. It closes itself after one. */
export function OptionSheet<Value extends string>({
  isVisible,
  title,
  options,
  value,
  onChange,
  onClose,
}: OptionSheetProps<Value>) {
  return (
    <ModalSheet isVisible={isVisible} title={title} onClose={onClose}>
      <View role="radiogroup" aria-label={title}>
        {options.map(({ value: optionValue, ...content }) => (
          <ListRow
            key={optionValue}
            {...content}
            tone={optionValue === value ? 'primary' : 'neutral'}
            isSelected={optionValue === value}
            onPress={() => {
              onChange(optionValue);
              onClose();
            }}
          />
        ))}
      </View>
    </ModalSheet>
  );
}
