import type { LucideIcon } from 'lucide-react-native';
import { ActivityIndicator } from 'react-native';
import {
  createStyles,
  radius,
  spacing,
  TOUCH_TARGET,
  useTheme,
  type ColorName,
} from '../../theme';
import { Icon } from './Icon';
import { Text } from './Text';
import { Touchable, type TouchableProps } from './Touchable';

const FOREGROUNDS = {
  primary: 'onFill',
  /** White with a border, for the screen background. */
  secondary: 'text',
  /** Grey, for cards and sheets. */
  neutral: 'text',
  tinted: 'primary',
  danger: 'danger',
  dangerFilled: 'onFill',
  dangerOutlined: 'danger',
  plain: 'primary',
} as const satisfies Record<string, ColorName>;

export type ButtonVariant = keyof typeof FOREGROUNDS;

export interface ButtonProps extends Omit<TouchableProps, 'children'> {
  label: string;
  icon?: LucideIcon;
  isIconFilled?: boolean;
  variant?: ButtonVariant;
  size?: 'regular' | 'small';
  /** Shows a spinner and ignores presses. */
  isLoading?: boolean;
}

/** A labelled action that a banner, an empty state or a header renders as a button. */
export interface Action {
  label: string;
  onPress: () => void;
}

export function Button({
  label,
  icon,
  isIconFilled,
  variant = 'primary',
  size = 'regular',
  isLoading = false,
  onPress,
  style,
  ...props
}: ButtonProps) {
  const styles = useStyles();
  const { colors } = useTheme();
  const foreground = FOREGROUNDS[variant];
  return (
    <Touchable
      aria-label={label}
      aria-busy={isLoading}
      onPress={isLoading ? undefined : onPress}
      {...props}
      style={[styles.button, styles[size], styles[variant], style]}
    >
      {isLoading && <ActivityIndicator color={colors[foreground]} />}
      {!isLoading && icon && (
        <Icon
          icon={icon}
          color={foreground}
          isFilled={isIconFilled}
          size={size === 'small' ? 18 : 20}
        />
      )}
      <Text
        variant={size === 'small' ? 'label' : 'bodyStrong'}
        color={foreground}
        align="center"
        style={styles.label}
      >
        {label}
      </Text>
    </Touchable>
  );
}

const useStyles = createStyles(({ colors }) => ({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    paddingVertical: spacing.sm,
    borderRadius: radius.button,
  },
  regular: { minHeight: 52, paddingHorizontal: spacing.lg },
  small: {
    minHeight: TOUCH_TARGET,
    minWidth: TOUCH_TARGET,
    paddingHorizontal: spacing.md,
  },
  label: { flexShrink: 1 },
  primary: { backgroundColor: colors.primaryFill },
  secondary: {
    backgroundColor: colors.card,
    borderWidth: 1,
    borderColor: colors.border,
  },
  neutral: { backgroundColor: colors.fill },
  tinted: { backgroundColor: colors.primaryTint },
  danger: { backgroundColor: colors.dangerTint },
  dangerFilled: { backgroundColor: colors.dangerFill },
  dangerOutlined: {
    backgroundColor: colors.card,
    borderWidth: 1,
    borderColor: colors.border,
  },
  plain: {},
}));
