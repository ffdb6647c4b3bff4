import type { LucideIcon } from 'lucide-react-native';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Info from 'lucide-react-native/icons/info';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { useTranslation } from '../../i18n';
import {
  radius,
  spacing,
  tones,
  TOUCH_TARGET,
  useTheme,
  type Tone,
} from '../../theme';
import type { Action } from './Button';
import { Icon } from './Icon';
import { Text, useLineHeight, type TextProps } from './Text';
import { Touchable } from './Touchable';

const DEFAULT_ICONS: Record<Tone, LucideIcon> = {
  neutral: Info,
  primary: Info,
  success: CircleCheck,
  warning: TriangleAlert,
  danger: CircleAlert,
};

export interface BannerProps {
  tone?: Tone;
  icon?: LucideIcon;
  title?: string;
  message?: string;
  action?: Action;
  children?: ReactNode;
  style?: StyleProp<ViewStyle>;
  testID?: string;
}

export function Banner({
  tone = 'primary',
  icon,
  title,
  message,
  action,
  children,
  style,
  testID,
}: BannerProps) {
  const { colors } = useTheme();
  const { background, foreground } = tones[tone];
  const lineHeight = useLineHeight('label');
  return (
    <View
      testID={testID}
      role={tone === 'danger' ? 'alert' : undefined}
      aria-live="polite"
      style={[styles.banner, { backgroundColor: colors[background] }, style]}
    >
      <View style={[styles.icon, { height: lineHeight }]}>
        <Icon icon={icon ?? DEFAULT_ICONS[tone]} color={foreground} />
      </View>
      <View style={styles.body}>
        {title !== undefined && (
          <Text variant="label" color={foreground}>
            {title}
          </Text>
        )}
        {message !== undefined && (
          <Text variant="detail" color={foreground}>
            {message}
          </Text>
        )}
        {children}
        {action && (
          <Touchable onPress={action.onPress} style={styles.action}>
            <Text variant="label" color={foreground} style={styles.actionLabel}>
              {action.label}
            </Text>
          </Touchable>
        )}
      </View>
    </View>
  );
}

/** The sentence that every advisory carries. */
export function Disclaimer(props: TextProps) {
  const { t } = useTranslation('ui');
  return (
    <Text variant="caption" color="textSecondary" {...props}>
      {t('disclaimer')}
    </Text>
  );
}

/** A banner with health or comfort advice. It always ends with the disclaimer. */
export function Advisory({
  tone = 'warning',
  children,
  ...props
}: BannerProps) {
  return (
    <Banner tone={tone} {...props}>
      {children}
      <Disclaimer color={tones[tone].foreground} style={styles.disclaimer} />
    </Banner>
  );
}

const styles = StyleSheet.create({
  banner: {
    flexDirection: 'row',
    gap: 10,
    padding: spacing.md,
    borderRadius: radius.banner,
  },
  icon: { justifyContent: 'center' },
  body: { flex: 1, gap: spacing.xxs },
  // The negative margins keep the full touch target without making the banner taller.
  action: {
    alignSelf: 'flex-start',
    justifyContent: 'center',
    minHeight: TOUCH_TARGET,
    minWidth: TOUCH_TARGET,
    paddingVertical: spacing.md,
    marginTop: -spacing.sm,
    marginBottom: -spacing.md,
  },
  actionLabel: { textDecorationLine: 'underline' },
  disclaimer: { marginTop: spacing.xs },
});
