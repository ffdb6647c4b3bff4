import { View } from 'react-native';
import { Icon, Text, Touchable } from '../../../components/ui';
import { useTranslation } from '../../../i18n';
import {
  createStyles,
  fonts,
  radius,
  shadows,
  spacing,
  useIsLargeText,
} from '../../../theme';
import type { Guidance } from './guidance';

// These lines start large, and the map needs the room.
const MAX_TITLE_SCALE = 1.3;
const MAX_BODY_SCALE = 1.6;

interface GuidanceCardProps {
  guidance: Guidance;
  /** Without it, the card is not a button. */
  action?: { hint: string; onPress: () => void };
}

export function GuidanceCard({ guidance, action }: GuidanceCardProps) {
  const { t } = useTranslation('walk');
  const styles = useStyles();
  const isLargeText = useIsLargeText();
  const { kind, icon, title, body, side, note } = guidance;
  const isTurn = kind === 'turn';
  const foreground = kind === 'alert' ? 'warning' : 'onFill';
  const glyph = <Icon icon={icon} size={isTurn ? 48 : 32} color={foreground} />;

  const content = (
    <View style={styles.content}>
      <View style={[styles.main, styles[kind]]}>
        {!isLargeText && glyph}
        <View style={styles.texts}>
          <View style={styles.titleRow}>
            {isLargeText && glyph}
            <Text
              variant={isTurn ? 'display' : 'title'}
              color={foreground}
              maxFontSizeMultiplier={MAX_TITLE_SCALE}
              style={styles.title}
            >
              {title}
            </Text>
            {side && !isLargeText && (
              <Text
                variant="captionStrong"
                color={foreground}
                style={styles.side}
              >
                {side}
              </Text>
            )}
          </View>
          <Text
            variant={isTurn ? 'heading' : 'body'}
            color={foreground}
            maxFontSizeMultiplier={MAX_BODY_SCALE}
            style={isTurn && styles.instruction}
          >
            {side && isLargeText ? t('card.withSide', { body, side }) : body}
          </Text>
        </View>
      </View>
      {note && (
        <View style={styles.note}>
          <Icon icon={note.icon} color={note.color} />
          <Text
            variant="label"
            maxFontSizeMultiplier={MAX_BODY_SCALE}
            style={styles.texts}
          >
            {note.text}
          </Text>
        </View>
      )}
    </View>
  );

  return action ? (
    <Touchable
      testID="guidance-card"
      accessibilityHint={action.hint}
      onPress={action.onPress}
      style={styles.card}
    >
      {content}
    </Touchable>
  ) : (
    <View
      testID="guidance-card"
      accessible
      aria-live="polite"
      style={styles.card}
    >
      {content}
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  card: {
    borderRadius: radius.sheet,
    backgroundColor: colors.card,
    boxShadow: shadows.floating,
  },
  content: { borderRadius: radius.sheet, overflow: 'hidden' },
  main: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.lg,
    paddingHorizontal: spacing.lg,
    paddingVertical: 14,
  },
  turn: { backgroundColor: colors.primaryDark },
  status: { backgroundColor: colors.toast },
  alert: { backgroundColor: colors.warningTint },
  texts: { flex: 1 },
  titleRow: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  title: { flex: 1 },
  side: {
    paddingHorizontal: spacing.sm,
    paddingVertical: spacing.xs,
    borderRadius: radius.banner,
    borderWidth: 1,
    borderColor: colors.toastAction,
  },
  instruction: { fontFamily: fonts.medium },
  note: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
  },
}));
