import Link from 'lucide-react-native/icons/link';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import Timer from 'lucide-react-native/icons/timer';
import { StyleSheet, View } from 'react-native';
import {
  Banner,
  Button,
  Card,
  Header,
  Icon,
  Screen,
  Text,
  TextField,
} from '../../../components/ui';
import { useTranslation } from '../../../i18n';
import { spacing } from '../../../theme';
import { ShareIllustration } from '../components/ShareIllustration';
import type { AudienceErrors, AudienceFields } from '../core/audienceForm';
import type { ShareFailure } from '../hooks/useCreateShare';

const TERMS = [
  { name: 'link', icon: Link },
  { name: 'end', icon: Timer },
  { name: 'health', icon: ShieldCheck },
] as const;

export interface ShareFormViewProps {
  fields: AudienceFields;
  errors: AudienceErrors;
  isSignedIn: boolean;
  hasLinkForOtherRoute: boolean;
  isCreating: boolean;
  failure: ShareFailure | null;
  onFieldsChange: (changes: Partial<AudienceFields>) => void;
  onConfirm: () => void;
  onBack: () => void;
}

export function ShareFormView({
  fields,
  errors,
  failure,
  onFieldsChange,
  ...props
}: ShareFormViewProps) {
  const { t } = useTranslation('sharing');
  return (
    <Screen
      testID="share-form"
      header={<Header title={t('title')} onBack={props.onBack} />}
      footer={
        <>
          {failure && (
            <Banner tone="danger" message={t(`failures.${failure}`)} />
          )}
          <Button
            label={t(props.isSignedIn ? 'form.confirm' : 'form.signIn')}
            isLoading={props.isCreating}
            onPress={props.onConfirm}
          />
        </>
      }
    >
      {props.hasLinkForOtherRoute ? (
        <Banner tone="warning" message={t('form.replacesLink')} />
      ) : (
        <ShareIllustration isLive />
      )}
      <Card style={styles.terms}>
        <Text role="heading" variant="bodyStrong">
          {t('form.title')}
        </Text>
        {TERMS.map(({ name, icon }) => (
          <View key={name} style={styles.term}>
            <Icon icon={icon} color="primary" />
            <Text variant="detail" style={styles.termText}>
              {t(`form.terms.${name}`)}
            </Text>
          </View>
        ))}
      </Card>
      <TextField
        label={t('form.watchers')}
        placeholder={t('form.watchersPlaceholder')}
        hint={t('form.watchersHint')}
        error={errors.watchers && t(`form.errors.${errors.watchers}`)}
        value={fields.watchers}
        autoCapitalize="words"
        autoCorrect={false}
        onChangeText={watchers => onFieldsChange({ watchers })}
      />
      <TextField
        label={t('form.name')}
        hint={t('form.nameHint')}
        error={errors.displayName && t(`form.errors.${errors.displayName}`)}
        value={fields.displayName}
        autoCapitalize="words"
        autoComplete="given-name"
        autoCorrect={false}
        onChangeText={displayName => onFieldsChange({ displayName })}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  terms: { gap: spacing.md },
  term: { flexDirection: 'row', gap: spacing.md },
  termText: { flex: 1 },
});
