import { StyleSheet, View } from 'react-native';
import { Banner, Button, Screen, TextField } from '../../../components/ui';
import { useTranslation } from '../../../i18n';
import { fonts, spacing, typography } from '../../../theme';
import { StepIntro } from './StepIntro';
import type { StepProps } from './stepProps';

export function CodeStep({
  header,
  failure,
  pendingMethod,
  ...form
}: StepProps) {
  const { t } = useTranslation('auth');
  const failureText = failure ? t(`failures.${failure}`) : undefined;
  const isFieldFailure =
    failure === 'codeInvalid' || failure === 'codeIncomplete';
  return (
    <Screen
      testID="sign-in-screen"
      header={header}
      footer={
        <Button
          label={t('code.submit')}
          isLoading={pendingMethod === 'code'}
          onPress={form.onSubmitCode}
        />
      }
    >
      <StepIntro
        isSent
        title={t('code.title')}
        message={t('code.message', { email: form.email.trim() })}
      />
      <TextField
        label={t('code.label')}
        hint={t('code.hint')}
        error={isFieldFailure ? failureText : undefined}
        value={form.code}
        inputMode="numeric"
        autoComplete="one-time-code"
        onChangeText={form.onCodeChange}
        onSubmitEditing={form.onSubmitCode}
        style={styles.code}
      />
      {failure && !isFieldFailure && (
        <Banner tone="danger" message={failureText} />
      )}
      <View>
        <Button
          variant="plain"
          label={t('code.resend')}
          isLoading={pendingMethod === 'mail'}
          onPress={form.onSendMail}
        />
        <Button
          variant="plain"
          label={t('code.changeEmail')}
          onPress={form.onRestart}
        />
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  code: {
    fontFamily: fonts.bold,
    fontSize: typography.largeTitle.fontSize,
    letterSpacing: spacing.sm,
    textAlign: 'center',
  },
});
