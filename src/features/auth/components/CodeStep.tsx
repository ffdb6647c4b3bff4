import { StyleSheet, View } from 'react-native';
import { Button, TextField } from '../../../components/ui';
import { useTranslation } from '../../../i18n';
import { fonts, spacing, typography } from '../../../theme';
import { FormStep } from './FormStep';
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
    <FormStep
      header={header}
      isSent
      title={t('code.title')}
      message={t('code.message', { email: form.email.trim() })}
      field={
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
      }
      failureText={isFieldFailure ? undefined : failureText}
      submitButton={
        <Button
          label={t('code.submit')}
          isLoading={pendingMethod === 'code'}
          onPress={form.onSubmitCode}
        />
      }
    >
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
    </FormStep>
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
