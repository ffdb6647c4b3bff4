import Mic from 'lucide-react-native/icons/mic';
import X from 'lucide-react-native/icons/x';
import { useEffect } from 'react';
import { ActivityIndicator, View } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withRepeat,
  withTiming,
} from 'react-native-reanimated';
import { Icon, IconButton, Text, Touchable } from '../../../components/ui';
import { t } from '../../../i18n';
import {
  createStyles,
  radius,
  spacing,
  useIsLargeText,
  useTheme,
} from '../../../theme';
import type { Phase } from '../addStopStore';
import type { StopRequest } from '../request/parseStopRequest';

const DISC_SIZE = 56;
const PULSE_DURATION_MS = 700;

/** Reanimated holds the ring still when the system asks for reduced motion. */
function PulseRing() {
  const styles = useStyles();
  const scale = useSharedValue(1.12);
  useEffect(() => {
    scale.set(
      withRepeat(withTiming(1.32, { duration: PULSE_DURATION_MS }), -1, true),
    );
  }, [scale]);
  const scaleStyle = useAnimatedStyle(
    () => ({ transform: [{ scale: scale.get() }] }),
    [scale],
  );
  return <Animated.View style={[styles.disc, styles.ring, scaleStyle]} />;
}

function describeSearch(request: StopRequest): string {
  switch (request.type) {
    case 'category':
      return t('stops:searching.category', {
        what: t(`stops:plurals.${request.category}`),
      });
    case 'text':
      return t('stops:searching.text', { text: request.texts[0] });
    case 'home':
      return t('stops:searching.home');
  }
}

interface VoiceCardProps {
  phase: Exclude<Phase, { type: 'added' }>;
  isOnline: boolean;
  onListen: () => void;
  onCancel: () => void;
}

/** The microphone button, which turns into the status of the request in progress. */
export function VoiceCard({
  phase,
  isOnline,
  onListen,
  onCancel,
}: VoiceCardProps) {
  const styles = useStyles();
  const { colors } = useTheme();
  const isLargeText = useIsLargeText();
  const textsStyle = isLargeText ? styles.stackedTexts : styles.texts;

  if (phase.type === 'idle') {
    return (
      <Touchable onPress={onListen} style={styles.card}>
        <View style={styles.disc}>
          <Icon icon={Mic} size={26} color="onFill" />
        </View>
        <View style={textsStyle}>
          <Text variant="bodyStrong">{t('stops:voice.idle')}</Text>
          <Text variant="detail" color="textSecondary">
            {t(isOnline ? 'stops:voice.example' : 'stops:voice.offlineExample')}
          </Text>
        </View>
      </Touchable>
    );
  }

  const isListening = phase.type === 'listening';
  const [title, detail] = isListening
    ? [
        t('stops:voice.listening'),
        phase.transcript || t('stops:voice.listeningHint'),
      ]
    : [describeSearch(phase.request), t('stops:searching.hint')];
  return (
    <View style={[styles.card, isListening && styles.listeningCard]}>
      <View>
        {isListening && <PulseRing />}
        <View style={[styles.disc, isListening && styles.listeningDisc]}>
          {isListening ? (
            <Icon icon={Mic} size={26} color="primaryFill" />
          ) : (
            <ActivityIndicator aria-hidden color={colors.onFill} />
          )}
        </View>
      </View>
      {/* A screen reader that spoke while the microphone is open would be transcribed. */}
      <View style={textsStyle} aria-live={isListening ? 'off' : 'polite'}>
        <Text variant="bodyStrong" color={isListening ? 'onFill' : 'text'}>
          {title}
        </Text>
        <Text variant="detail" color={isListening ? 'onFill' : 'textSecondary'}>
          {detail}
        </Text>
      </View>
      <IconButton
        icon={X}
        label={isListening ? t('stops:voice.stopListening') : t('cancel')}
        color={isListening ? 'onFill' : 'textSecondary'}
        onPress={onCancel}
        style={isLargeText ? styles.cornerButton : styles.cancelButton}
      />
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  card: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    gap: spacing.lg,
    padding: spacing.lg,
    borderRadius: radius.card,
    backgroundColor: colors.primaryTint,
  },
  listeningCard: { backgroundColor: colors.primaryFill },
  disc: {
    width: DISC_SIZE,
    height: DISC_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.pill,
    backgroundColor: colors.primaryFill,
  },
  listeningDisc: { backgroundColor: colors.onFill },
  ring: { position: 'absolute', backgroundColor: colors.onFill, opacity: 0.25 },
  texts: { flex: 1, gap: spacing.xxs },
  stackedTexts: { width: '100%', gap: spacing.xxs },
  cancelButton: { marginHorizontal: -spacing.sm },
  cornerButton: { position: 'absolute', top: spacing.sm, right: spacing.sm },
}));
