import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Banner, EmptyState, Screen, Text } from '../../../components/ui';
import { spacing, useIsLargeText, useIsSpaceLimited } from '../../../theme';
import { LetterIllustration } from './LetterIllustration';

interface FormStepProps {
  header: ReactNode;
  title: string;
  message: string;
  isSent?: boolean;
  field: ReactNode;
  /** A failure that is not the field's. It is pinned above `submitButton`. */
  failureText?: string;
  submitButton: ReactNode;
  children: ReactNode;
}

/** The layout of a step with one field. Under large text `message` follows the field, which stays on screen. */
export function FormStep({
  message,
  failureText,
  isSent = false,
  ...props
}: FormStepProps) {
  const isLargeText = useIsLargeText();
  const isSpaceLimited = useIsSpaceLimited();
  return (
    <Screen
      testID="sign-in-screen"
      header={props.header}
      footer={
        <>
          {failureText !== undefined && (
            <Banner tone="danger" message={failureText} />
          )}
          {props.submitButton}
        </>
      }
    >
      {isLargeText ? (
        <Text role="heading" variant="bodyStrong">
          {props.title}
        </Text>
      ) : (
        <EmptyState
          illustration={
            !isSpaceLimited && <LetterIllustration isSent={isSent} />
          }
          title={props.title}
          message={message}
          style={styles.intro}
        />
      )}
      {props.field}
      {isLargeText && <Text color="textSecondary">{message}</Text>}
      {props.children}
    </Screen>
  );
}

const styles = StyleSheet.create({
  intro: {
    flexGrow: 0,
    paddingVertical: spacing.md,
    paddingHorizontal: spacing.sm,
  },
});
