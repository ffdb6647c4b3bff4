import Play from 'lucide-react-native/icons/play';
import { StyleSheet } from 'react-native';
import { t } from '../../../../i18n';
import {
  formatDistance,
  formatDuration,
  type Units,
} from '../../../../lib/format';
import { spacing } from '../../../../theme';
import type { NextWalk } from '../../protocol/messages';
import { RoundButton } from '../components/RoundButton';
import { WristPage } from '../components/WristPage';
import { WristText } from '../components/WristText';

// What two lines of the heading style hold on the smallest watch.
const MAX_LARGE_NAME_LENGTH = 22;

export function formatTotals(
  totals: { distanceM: number; durationS: number },
  units: Units,
): string {
  return `${formatDistance(totals.distanceM, units)} · ${formatDuration(totals.durationS)}`;
}

interface ReadyScreenProps {
  nextWalk: NextWalk;
  units: Units;
  onStart: () => void;
}

export function ReadyScreen({ nextWalk, units, onStart }: ReadyScreenProps) {
  return (
    <WristPage>
      <WristText variant="captionStrong" color="primary">
        {t('wearable:ready.heading')}
      </WristText>
      <WristText
        role="heading"
        variant={
          nextWalk.name.length > MAX_LARGE_NAME_LENGTH
            ? 'bodyStrong'
            : 'heading'
        }
        numberOfLines={2}
        maxFontSizeMultiplier={1}
        style={styles.name}
      >
        {nextWalk.name}
      </WristText>
      <WristText variant="detail" color="textSecondary" style={styles.totals}>
        {formatTotals(nextWalk, units)}
      </WristText>
      <RoundButton
        icon={Play}
        isFilled
        isLabelVisible
        variant="primary"
        label={t('wearable:ready.start')}
        onPress={onStart}
      />
    </WristPage>
  );
}

const styles = StyleSheet.create({
  name: { alignSelf: 'stretch', lineHeight: 22 },
  totals: { marginBottom: spacing.xs },
});
