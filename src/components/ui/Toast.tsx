import CircleAlert from 'lucide-react-native/icons/circle-alert';
import { AccessibilityInfo, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast, { type ToastConfig } from 'react-native-toast-message';
import { useTranslation } from '../../i18n';
import {
  createStyles,
  radius,
  shadows,
  spacing,
  TOUCH_TARGET,
} from '../../theme';
import type { Action } from './Button';
import { Icon } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

const MESSAGE_DURATION_MS = 4000;
/** Leaves time to read the message and then reach the button. */
const ACTION_DURATION_MS = 8000;
/** Clears the tab bar, or the action row at the bottom of a screen. */
const BOTTOM_BAR_CLEARANCE = 80;

export interface ToastOptions {
  message: string;
  isError?: boolean;
  /** Keeps a message of several sentences on screen for longer. */
  isLong?: boolean;
  /** Adds an "Undo" button. */
  onUndo?: () => void;
  action?: Action;
}

export function showToast(options: ToastOptions): void {
  const needsMoreTime =
    options.onUndo || options.action || options.isError || options.isLong;
  Toast.show({
    type: 'message',
    props: options,
    visibilityTime: needsMoreTime ? ACTION_DURATION_MS : MESSAGE_DURATION_MS,
  });
  AccessibilityInfo.announceForAccessibility(options.message);
}

export function ToastCard({ message, isError, onUndo, action }: ToastOptions) {
  const { t } = useTranslation('ui');
  const styles = useStyles();
  const button = onUndo ? { label: t('undo'), onPress: onUndo } : action;
  return (
    <View
      style={[styles.toast, isError && styles.error, !button && styles.inert]}
    >
      {isError && <Icon icon={CircleAlert} color="onFill" />}
      <Text variant="label" color="onFill" style={styles.message}>
        {message}
      </Text>
      {button && (
        <Touchable
          onPress={() => {
            Toast.hide();
            button.onPress();
          }}
          style={styles.action}
        >
          <Text variant="label" color={isError ? 'onFill' : 'toastAction'}>
            {button.label}
          </Text>
        </Touchable>
      )}
    </View>
  );
}

const TOAST_CONFIG: ToastConfig = {
  message: ({ props, isVisible }) =>
    isVisible ? <ToastCard {...props} /> : null,
};

/** Renders the toasts of `showToast`. Mount it once, last in the app's root view. */
export function ToastHost() {
  const { bottom } = useSafeAreaInsets();
  return (
    <Toast
      config={TOAST_CONFIG}
      position="bottom"
      bottomOffset={bottom + BOTTOM_BAR_CLEARANCE}
    />
  );
}

const useStyles = createStyles(({ colors }) => ({
  toast: {
    alignSelf: 'stretch',
    minHeight: 52,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    marginHorizontal: spacing.lg,
    paddingHorizontal: spacing.lg,
    borderRadius: radius.button,
    backgroundColor: colors.toast,
    boxShadow: shadows.floating,
  },
  error: { backgroundColor: colors.dangerFill },
  // A toast slides in across the screen's main button, and must not take a tap that was meant for it.
  inert: { pointerEvents: 'none' },
  message: { flex: 1, paddingVertical: spacing.md },
  action: {
    minHeight: TOUCH_TARGET,
    minWidth: TOUCH_TARGET,
    alignItems: 'flex-end',
    justifyContent: 'center',
  },
}));
