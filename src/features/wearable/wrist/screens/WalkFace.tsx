import Heart from 'lucide-react-native/icons/heart';
import MapPinPlus from 'lucide-react-native/icons/map-pin-plus';
import Play from 'lucide-react-native/icons/play';
import Square from 'lucide-react-native/icons/square';
import { StyleSheet, View } from 'react-native';
import { GUARDIAN_LEVEL_STYLES } from '../../../../components/guardianLevelStyles';
import { t } from '../../../../i18n';
import {
  formatSpeed,
  formatSpokenDistance,
  getDistanceParts,
  getPaceParts,
  type Units,
} from '../../../../lib/format';
import { spacing, tones } from '../../../../theme';
import type { WalkSnapshot } from '../../protocol/messages';
import { ButtonRow, RoundButton } from '../components/RoundButton';
import { StrainArc } from '../components/StrainArc';
import { colors, WristText } from '../components/WristText';

const KPH_PER_MPS = 3.6;

interface WalkFaceProps {
  walk: WalkSnapshot;
  units: Units;
  onAddStop: () => void;
  onResume: () => void;
  onEnd: () => void;
}

function formatPace(
  { speedMps, isCycling }: WalkSnapshot,
  units: Units,
): string | null {
  if (speedMps === null) {
    return null;
  }
  const { value, unit } = getPaceParts(speedMps, units);
  return isCycling ? formatSpeed(speedMps * KPH_PER_MPS, units) : value + unit;
}

function GuardianLevel({
  walk: { guardianLevel, state },
}: {
  walk: WalkSnapshot;
}) {
  const { icon: Glyph, tone } = GUARDIAN_LEVEL_STYLES[guardianLevel];
  const color = tones[tone].foreground;
  const isAvailable = guardianLevel !== 'unavailable';
  const level = isAvailable
    ? t(`guardian:levels.${guardianLevel}`)
    : t('wearable:walk.noGuardian');
  return (
    <View
      accessible
      aria-label={
        isAvailable
          ? t('guardian:chip.level', { level })
          : t('guardian:chip.unavailable')
      }
      style={styles.level}
    >
      <View style={styles.inline}>
        <Glyph size={14} color={colors[color]} />
        <WristText
          variant="captionStrong"
          color={color}
          maxFontSizeMultiplier={1.1}
        >
          {level}
        </WristText>
      </View>
      {state !== 'active' && (
        <WristText
          variant="captionStrong"
          color="primary"
          style={styles.state}
          maxFontSizeMultiplier={1.1}
        >
          {t(`wearable:walk.${state}`)}
        </WristText>
      )}
    </View>
  );
}

/** The live figures. They fill the circle, so large text enlarges only what has room to grow. */
export function WalkFace({
  walk,
  units,
  onAddStop,
  onResume,
  onEnd,
}: WalkFaceProps) {
  const distance = getDistanceParts(walk.distanceM, units);
  const pace = formatPace(walk, units);
  const paceName = t(
    walk.isCycling ? 'wearable:walk.speed' : 'wearable:walk.pace',
  );
  const unknown = t('wearable:walk.unknown');
  return (
    <View style={styles.face}>
      <StrainArc
        strain={walk.strain}
        color={colors[GUARDIAN_LEVEL_STYLES[walk.guardianLevel].accent]}
      />
      <GuardianLevel walk={walk} />
      <View style={styles.figures}>
        <WristText
          variant="display"
          aria-label={`${t('wearable:walk.distance')}: ${formatSpokenDistance(walk.distanceM, units)}`}
          maxFontSizeMultiplier={1}
          style={styles.distance}
        >
          {distance.value}
          <WristText
            variant="bodyStrong"
            color="textSecondary"
            maxFontSizeMultiplier={1}
            style={styles.unit}
          >
            {` ${distance.unit}`}
          </WristText>
        </WristText>
        <View style={styles.stats}>
          <WristText
            variant="bodyStrong"
            aria-label={`${paceName}: ${pace ?? unknown}`}
            style={styles.stat}
          >
            {pace ?? `${paceName} ${t('wearable:walk.noValue')}`}
          </WristText>
          <View
            accessible
            aria-label={`${t('guardian:heartRate')}: ${walk.heartRateBpm ?? unknown}`}
            style={styles.inline}
          >
            <Heart
              size={14}
              color={colors.heart}
              fill={walk.heartRateBpm ? colors.heart : 'none'}
            />
            <WristText variant="bodyStrong" style={styles.stat}>
              {walk.heartRateBpm ?? t('wearable:walk.noValue')}
            </WristText>
          </View>
        </View>
      </View>
      <ButtonRow>
        {walk.state === 'paused' ? (
          <RoundButton
            icon={Play}
            isFilled
            variant="primary"
            label={t('wearable:walk.resume')}
            onPress={onResume}
          />
        ) : (
          <RoundButton
            icon={MapPinPlus}
            variant="primary"
            label={t('wearable:walk.addStop')}
            onPress={onAddStop}
          />
        )}
        <RoundButton
          icon={Square}
          isFilled
          variant="dangerTint"
          label={t('wearable:walk.end')}
          onPress={onEnd}
        />
      </ButtonRow>
    </View>
  );
}

const styles = StyleSheet.create({
  face: {
    flex: 1,
    alignItems: 'center',
    paddingTop: '10%',
    paddingBottom: '8%',
  },
  level: { alignItems: 'center' },
  state: { lineHeight: 14 },
  inline: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
  figures: { flex: 1, justifyContent: 'center' },
  distance: { lineHeight: 42, fontVariant: ['tabular-nums'] },
  unit: { letterSpacing: 0 },
  stats: { flexDirection: 'row', justifyContent: 'center', gap: spacing.md },
  stat: { lineHeight: 20, fontVariant: ['tabular-nums'] },
});
