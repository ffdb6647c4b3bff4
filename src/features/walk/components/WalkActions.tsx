import Pause from 'lucide-react-native/icons/pause';
import Play from 'lucide-react-native/icons/play';
import type { ReactNode } from 'react';
import { StyleSheet, View, useWindowDimensions } from 'react-native';
import { Button } from '../../../components/ui';
import { useTranslation } from '../../../i18n';
import { spacing } from '../../../theme';

// On a narrower screen, the three actions fit in one row only without the Pause icon.
const MIN_ICON_WIDTH = 370;

interface WalkActionsProps {
  isPaused: boolean;
  addStopAction?: ReactNode;
  onPause: () => void;
  onResume: () => void;
  onEnd: () => void;
}

export function WalkActions({
  isPaused,
  addStopAction,
  onPause,
  onResume,
  onEnd,
}: WalkActionsProps) {
  const { t } = useTranslation('walk');
  const { width } = useWindowDimensions();
  const pauseIcon = isPaused ? Play : Pause;
  return (
    <View style={styles.actions}>
      {addStopAction && <View style={styles.wideAction}>{addStopAction}</View>}
      <Button
        variant={isPaused ? 'primary' : 'neutral'}
        icon={width >= MIN_ICON_WIDTH ? pauseIcon : undefined}
        label={t(isPaused ? 'actions.resume' : 'actions.pause')}
        onPress={isPaused ? onResume : onPause}
        style={styles.action}
      />
      <Button
        variant="danger"
        label={t('actions.end')}
        onPress={onEnd}
        style={styles.action}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  actions: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  wideAction: { flexGrow: 3 },
  action: { flexGrow: 1, paddingHorizontal: spacing.md },
});
