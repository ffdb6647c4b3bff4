import { BottomSheetTextInput } from '@gorhom/bottom-sheet';
import type { LucideIcon } from 'lucide-react-native';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import { useCallback, useContext, useState, type ReactNode } from 'react';
import { TextInput, View, type TextInputProps } from 'react-native';
import {
  createStyles,
  radius,
  spacing,
  typography,
  useIsLargeText,
  useTheme,
} from '../../theme';
import { Icon } from './Icon';
import { SheetStateContext } from './sheetParts';
import { MAX_FONT_SCALE, Text } from './Text';

export interface TextFieldProps extends TextInputProps {
  label: string;
  /** Keeps `label` for screen readers only, as in a search field. */
  isLabelHidden?: boolean;
  hint?: string;
  error?: string;
  icon?: LucideIcon;
  trailing?: ReactNode;
}

export function TextField({
  label,
  isLabelHidden,
  placeholder,
  hint,
  error,
  icon,
  trailing,
  autoFocus,
  onFocus,
  onBlur,
  style,
  ...props
}: TextFieldProps) {
  const styles = useStyles();
  const { colors } = useTheme();
  const isLargeText = useIsLargeText();
  // A placeholder cannot wrap, so under large text it stays only where it is the visible label.
  const hasPlaceholder = !isLargeText || isLabelHidden;
  const [isFocused, setIsFocused] = useState(false);
  const sheetState = useContext(SheetStateContext);
  // Focusing while the sheet slides in would scroll to an input that is still off screen.
  const shouldFocus = autoFocus && sheetState !== 'opening';
  const focusInput = useCallback(
    (input: { focus(): void } | null | undefined) => {
      if (shouldFocus) {
        input?.focus();
      }
    },
    [shouldFocus],
  );
  // A sheet moves above the keyboard only for its own input component.
  const Input = sheetState ? BottomSheetTextInput : TextInput;
  return (
    <View style={styles.field}>
      {!isLabelHidden && (
        <Text variant="label" aria-hidden>
          {label}
        </Text>
      )}
      <View
        style={[
          styles.box,
          isFocused && styles.focused,
          !!error && styles.invalid,
        ]}
      >
        {icon && !isLargeText && <Icon icon={icon} color="textSecondary" />}
        <Input
          ref={focusInput}
          aria-label={label}
          accessibilityHint={error ?? hint}
          maxFontSizeMultiplier={MAX_FONT_SCALE}
          placeholder={hasPlaceholder ? placeholder : undefined}
          placeholderTextColor={colors.textSecondary}
          selectionColor={colors.primary}
          {...props}
          onFocus={event => {
            setIsFocused(true);
            onFocus?.(event);
          }}
          onBlur={event => {
            setIsFocused(false);
            onBlur?.(event);
          }}
          style={[styles.input, style]}
        />
        {trailing}
      </View>
      {!!error && (
        <View role="alert" aria-live="polite" accessible style={styles.error}>
          <Icon icon={CircleAlert} size={16} color="danger" />
          <Text variant="detail" color="danger" style={styles.errorText}>
            {error}
          </Text>
        </View>
      )}
      {!error && !!hint && (
        <Text variant="detail" color="textSecondary">
          {hint}
        </Text>
      )}
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  field: { gap: 6 },
  box: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingLeft: 14,
    paddingRight: spacing.xs,
    borderRadius: radius.button,
    borderWidth: 1,
    borderColor: colors.borderStrong,
    backgroundColor: colors.card,
  },
  focused: {
    borderColor: colors.primary,
    boxShadow: `0 0 0 1px ${colors.primary}`,
  },
  invalid: {
    borderColor: colors.danger,
    boxShadow: `0 0 0 1px ${colors.danger}`,
  },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: 50,
    paddingVertical: spacing.sm,
    paddingHorizontal: 0,
    fontFamily: typography.body.fontFamily,
    fontSize: typography.body.fontSize,
    color: colors.text,
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
  error: { flexDirection: 'row', alignItems: 'center', gap: 6 },
  errorText: { flex: 1 },
}));
