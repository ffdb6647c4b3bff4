import KeyRound from 'lucide-react-native/icons/key-round';
import Mail from 'lucide-react-native/icons/mail';
import { Button, TextField } from '../../../components/ui';
import { useTranslation } from '../../../i18n';
import { FormStep } from './FormStep';
import type { StepProps } from './stepProps';

export function EmailStep({
  header,
  purpose,
  failure,
  pendingMethod,
  ...form
}: StepProps) {
  const { t } = useTranslation('auth');
  const failureText = failure ? t(`failures.${failure}`) : undefined;
  const isFieldFailure = failure === 'emailInvalid';
  return (
    <FormStep
      header={header}
      title={t(`purposes.${purpose}.title`)}
      message={t(`purposes.${purpose}.message`)}
      field={
        <TextField
          label={t('email.label')}
          placeholder={t('email.placeholder')}
          hint={t('email.hint')}
          error={isFieldFailure ? failureText : undefined}
          icon={Mail}
          value={form.email}
          inputMode="email"
          autoComplete="email"
          autoCapitalize="none"
          autoCorrect={false}
          enterKeyHint="send"
          onChangeText={form.onEmailChange}
          onSubmitEditing={form.onSendMail}
        />
      }
      failureText={isFieldFailure ? undefined : failureText}
      submitButton={
        <Button
          label={t('email.send')}
          isLoading={pendingMethod === 'mail'}
          onPress={form.onSendMail}
        />
      }
    >
      {form.canUsePasskey && (
        <Button
          variant="secondary"
          icon={KeyRound}
          label={t('email.usePasskey')}
          isLoading={pendingMethod === 'passkey'}
          onPress={form.onUsePasskey}
        />
      )}
    </FormStep>
  );
}
