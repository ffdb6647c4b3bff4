import { StyleSheet } from 'react-native';
import {
  Button,
  Card,
  Disclaimer,
  Header,
  Screen,
  SectionHeader,
  TextField,
} from '../../../components/ui';
import { useTranslation } from '../../../i18n';
import { spacing } from '../../../theme';
import {
  MAX_CONTACT_NAME_LENGTH,
  type GuardianFormErrors,
  type GuardianFormField,
  type GuardianFormValues,
} from '../guardianProfileForm';

export interface GuardianProfileViewProps {
  values: GuardianFormValues;
  errors: GuardianFormErrors;
  onChange(field: GuardianFormField, text: string): void;
  onSave(): void;
  onBack(): void;
}

export function GuardianProfileView({
  values,
  errors,
  onChange,
  onSave,
  onBack,
}: GuardianProfileViewProps) {
  const { t } = useTranslation(['guardian', 'common']);
  const bindField = (field: GuardianFormField) => ({
    value: values[field],
    error: errors[field],
    onChangeText: (text: string) => onChange(field, text),
  });
  return (
    <Screen
      header={
        <Header
          title={t('profile.title')}
          subtitle={t('profile.subtitle')}
          onBack={onBack}
        />
      }
      footer={<Button label={t('common:save')} onPress={onSave} />}
    >
      <SectionHeader title={t('profile.effortSection')} />
      <Card style={styles.fields}>
        <TextField
          {...bindField('birthYear')}
          label={t('profile.birthYear')}
          hint={t('profile.birthYearHint')}
          inputMode="numeric"
          autoComplete="birthdate-year"
        />
        <TextField
          {...bindField('maxHeartRateBpm')}
          label={t('profile.maxHeartRate')}
          hint={t('profile.maxHeartRateHint')}
          inputMode="numeric"
        />
      </Card>
      <SectionHeader title={t('profile.contactSection')} />
      <Card style={styles.fields}>
        <TextField
          {...bindField('contactName')}
          label={t('profile.contactName')}
          autoCapitalize="words"
          maxLength={MAX_CONTACT_NAME_LENGTH}
        />
        <TextField
          {...bindField('phoneNumber')}
          label={t('profile.phoneNumber')}
          hint={t('profile.phoneNumberHint')}
          inputMode="tel"
        />
      </Card>
      <Disclaimer align="center" />
    </Screen>
  );
}

const styles = StyleSheet.create({
  fields: { gap: spacing.lg },
});
