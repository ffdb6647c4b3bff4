import { useMemo, useState, type ReactNode } from 'react';
import { ScrollView, View, useWindowDimensions } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { StatusBarScrim } from '../../../components/BaseMap';
import { MapSheet } from '../../../components/ui';
import { useTranslation } from '../../../i18n';
import type { Units } from '../../../lib/format';
import { spacing, TOUCH_TARGET, useIsLargeText } from '../../../theme';
import { needsGentleRoute } from '../../routes';
import { EndWalkDialog } from '../components/EndWalkDialog';
import { getGuidance } from '../components/guidance';
import { GuidanceCard } from '../components/GuidanceCard';
import { listExposureRuns } from '../components/legLines';
import { MapButtons } from '../components/MapButtons';
import { NavigationMap } from '../components/NavigationMap';
import { ProgressSummary, RemainingLine } from '../components/ProgressSummary';
import { RestStopRow } from '../components/RestStopRow';
import { StatusPills, type ConnectionStatus } from '../components/StatusPills';
import { WalkActions } from '../components/WalkActions';
import { WayAhead } from '../components/WayAhead';
import type { ActiveWalk } from '../controller/activeWalk';
import { useStyles } from './NavigationScreen.styles';

const EXPANDED_MAP_SHARE = 0.34;
// Under large text the card and pills scroll, so that a strip of map with its buttons stays free.
const MIN_MAP_HEIGHT = TOUCH_TARGET + spacing.xl;
// On a shorter screen with large text, the pills would cover the map, so they move into the sheet.
const MIN_LARGE_TEXT_HEIGHT = 750;
const BUTTON_COLUMN_HEIGHT = 2 * TOUCH_TARGET + spacing.xl;

/** Components of later features. */
export interface NavigationSlots {
  /** Floating `Pill`s under the turn card. */
  statusChips?: ReactNode;
  /** `Banner`s under the pills. */
  banners?: ReactNode;
  /** A `Stat` that takes the third column. Without it, the column shows the distance walked. */
  heartRateStat?: ReactNode;
  /** A tinted `Button`. */
  addStopAction?: ReactNode;
  /** Rows in the expanded sheet. */
  details?: ReactNode;
  /** Sheets and dialogs. */
  overlays?: ReactNode;
}

export interface NavigationViewProps extends NavigationSlots {
  walk: ActiveWalk;
  units: Units;
  isVoiceOn: boolean;
  connectionStatus: ConnectionStatus | null;
  shadowTimeMs?: number;
  isConfirmingEnd: boolean;
  isSheetExpanded: boolean;
  onSheetExpandedChange: (isExpanded: boolean) => void;
  onRepeatCue: () => void;
  onOpenSettings: () => void;
  onToggleVoice: () => void;
  onPause: () => void;
  onResume: () => void;
  onRequestEnd: () => void;
  onCancelEnd: () => void;
  onEnd: () => void;
  onGoToBench: () => void;
  onRemoveStop: (stopId: string) => void;
}

export function NavigationView(props: NavigationViewProps) {
  const { walk, units } = props;
  const { t } = useTranslation('walk');
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const { height } = useWindowDimensions();
  const isLargeText = useIsLargeText();
  const [isFollowing, setIsFollowing] = useState(true);
  const [topHeight, setTopHeight] = useState(0);
  const [sheetHeight, setSheetHeight] = useState(0);
  const { legs } = walk.navigation;
  const runs = useMemo(() => listExposureRuns(legs), [legs]);

  const isCompact = isLargeText && height < MIN_LARGE_TEXT_HEIGHT;
  const guidance = getGuidance(walk, units);
  const note = props.isSheetExpanded ? null : guidance.note;
  const side = isCompact && note ? null : guidance.side;
  const repeatAction = {
    hint: t('card.repeatHint'),
    onPress: props.onRepeatCue,
  };
  const settingsAction = {
    hint: t('card.settingsHint'),
    onPress: props.onOpenSettings,
  };
  const cardAction =
    walk.gpsStatus === 'denied' ? settingsAction : repeatAction;
  const restStopRow = (
    <RestStopRow walk={walk} units={units} onGoToBench={props.onGoToBench} />
  );
  const progressSummary = (
    <ProgressSummary
      walk={walk}
      runs={runs}
      units={units}
      heartRateStat={props.heartRateStat}
    />
  );
  const pills = (
    <View
      style={[
        styles.pills,
        props.isSheetExpanded && !isCompact && styles.hidden,
      ]}
    >
      {props.statusChips}
      <StatusPills walk={walk} connectionStatus={props.connectionStatus} />
    </View>
  );
  const isRestProminent = needsGentleRoute(walk.persona) && !isLargeText;

  return (
    <View testID="navigation-screen" style={styles.screen}>
      <NavigationMap
        walk={walk}
        runs={runs}
        isFollowing={isFollowing}
        padding={{ top: topHeight, bottom: sheetHeight, left: 0, right: 0 }}
        shadowTimeMs={props.shadowTimeMs}
        onUserPan={() => setIsFollowing(false)}
      />
      <StatusBarScrim />
      <ScrollView
        bounces={false}
        showsVerticalScrollIndicator={isLargeText}
        onLayout={event =>
          setTopHeight(Math.round(event.nativeEvent.layout.height))
        }
        style={[
          styles.top,
          { maxHeight: height - sheetHeight - MIN_MAP_HEIGHT },
          isLargeText && props.isSheetExpanded && styles.hidden,
        ]}
        contentContainerStyle={[
          styles.topContent,
          { paddingTop: insets.top + spacing.xs },
        ]}
      >
        <GuidanceCard
          guidance={{ ...guidance, note, side }}
          action={guidance.kind === 'status' ? undefined : cardAction}
        />
        {!isCompact && pills}
        {props.banners}
      </ScrollView>
      <View
        style={[
          styles.mapButtons,
          height - topHeight - sheetHeight < BUTTON_COLUMN_HEIGHT &&
            styles.mapButtonRow,
          { bottom: sheetHeight + spacing.md },
        ]}
      >
        <MapButtons
          isVoiceOn={props.isVoiceOn}
          isFollowing={isFollowing}
          onToggleVoice={props.onToggleVoice}
          onRecentre={() => setIsFollowing(true)}
        />
      </View>
      <MapSheet
        isExpanded={props.isSheetExpanded}
        onExpandedChange={props.onSheetExpandedChange}
        expandedMapShare={EXPANDED_MAP_SHARE}
        onHeightChange={setSheetHeight}
        summary={
          <>
            {isLargeText ? (
              <RemainingLine walk={walk} units={units} />
            ) : (
              progressSummary
            )}
            {isRestProminent && restStopRow}
          </>
        }
        footer={
          <WalkActions
            isPaused={walk.state === 'paused'}
            addStopAction={props.addStopAction}
            onPause={props.onPause}
            onResume={props.onResume}
            onEnd={props.onRequestEnd}
          />
        }
      >
        {!isRestProminent && restStopRow}
        {isCompact && pills}
        {isLargeText && progressSummary}
        {props.details}
        <WayAhead walk={walk} units={units} onRemoveStop={props.onRemoveStop} />
      </MapSheet>
      <EndWalkDialog
        walk={walk}
        units={units}
        isRequested={props.isConfirmingEnd}
        onEnd={props.onEnd}
        onCancel={props.onCancelEnd}
      />
      {props.overlays}
    </View>
  );
}
