import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { spacing, type Tone } from '../../theme';
import { Button, type Action } from './Button';
import { IconDisc } from './Icon';
import { Text } from './Text';

interface EmptyStateProps {
  title: string;
  message?: string;
  illustration?: ReactNode;
  /** Drawn on a tinted disc, for states that have no illustration. */
  icon?: LucideIcon;
  tone?: Tone;
  action?: Action;
  secondaryAction?: Action;
  style?: StyleProp<ViewStyle>;
}

/** An empty or failed state: what happened and what to do next. */
export function EmptyState({
  title,
  message,
  illustration,
  icon,
  tone = 'primary',
  action,
  secondaryAction,
  style,
}: EmptyStateProps) {
  return (
    <View style={[styles.container, style]}>
      {illustration && <View aria-hidden>{illustration}</View>}
      {icon && <IconDisc icon={icon} tone={tone} size={64} />}
      <View style={styles.texts}>
        <Text role="heading" variant="heading" align="center">
          {title}
        </Text>
        {message !== undefined && (
          <Text color="textSecondary" align="center">
            {message}
          </Text>
        )}
      </View>
      {(action || secondaryAction) && (
        <View style={styles.actions}>
          {action && <Button {...action} />}
          {secondaryAction && <Button variant="plain" {...secondaryAction} />}
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.lg,
    paddingVertical: spacing.xl,
    paddingHorizontal: spacing.lg,
  },
  texts: { gap: 6, maxWidth: '100%' },
  actions: {
    gap: spacing.xs,
    minWidth: 200,
    maxWidth: '100%',
    marginTop: spacing.xs,
  },
});
