import KeyRound from 'lucide-react-native/icons/key-round';
import Mail from 'lucide-react-native/icons/mail';
import { Banner, Button, Screen, TextField } from '../../../components/ui';
import { useTranslation } from '../../../i18n';
import { StepIntro } from './StepIntro';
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
    <Screen
      testID="sign-in-screen"
      header={header}
      footer={
        <Button
          label={t('email.send')}
          isLoading={pendingMethod === 'mail'}
          onPress={form.onSendMail}
        />
      }
    >
      <StepIntro
        title={t(`purposes.${purpose}.title`)}
        message={t(`purposes.${purpose}.message`)}
      />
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
      {failure && !isFieldFailure && (
        <Banner tone="danger" message={failureText} />
      )}
      {form.canUsePasskey && (
        <Button
          variant="secondary"
          icon={KeyRound}
          label={t('email.usePasskey')}
          isLoading={pendingMethod === 'passkey'}
          onPress={form.onUsePasskey}
        />
      )}
    </Screen>
  );
}
