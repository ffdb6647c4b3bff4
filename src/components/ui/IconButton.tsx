import type { LucideIcon } from 'lucide-react-native';
import {
  createStyles,
  radius,
  shadows,
  TOUCH_TARGET,
  type ColorName,
} from '../../theme';
import { Icon } from './Icon';
import { Touchable, type TouchableProps } from './Touchable';

export interface IconButtonProps extends Omit<TouchableProps, 'children'> {
  icon: LucideIcon;
  /** The name that a screen reader announces. */
  label: string;
  /** `floating` sits on the map; `square` matches the height of a `Button` beside it. */
  variant?: 'plain' | 'outlined' | 'floating' | 'tinted' | 'square';
  color?: ColorName;
  isFilled?: boolean;
}

export function IconButton({
  icon,
  label,
  variant = 'plain',
  color = variant === 'tinted' ? 'primary' : 'text',
  isFilled,
  style,
  ...props
}: IconButtonProps) {
  const styles = useStyles();
  return (
    <Touchable
      aria-label={label}
      {...props}
      style={[styles.button, styles[variant], style]}
    >
      <Icon icon={icon} size={22} color={color} isFilled={isFilled} />
    </Touchable>
  );
}

const useStyles = createStyles(({ colors }) => ({
  button: {
    width: TOUCH_TARGET,
    height: TOUCH_TARGET,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.pill,
  },
  plain: {},
  outlined: {
    backgroundColor: colors.card,
    borderWidth: 1,
    borderColor: colors.border,
  },
  floating: { backgroundColor: colors.card, boxShadow: shadows.floating },
  tinted: { backgroundColor: colors.primaryTint },
  square: {
    width: 52,
    height: 52,
    borderRadius: radius.button,
    backgroundColor: colors.fill,
  },
}));
