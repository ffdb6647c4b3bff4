import Bookmark from 'lucide-react-native/icons/bookmark';
import Maximize from 'lucide-react-native/icons/maximize';
import Moon from 'lucide-react-native/icons/moon';
import Sun from 'lucide-react-native/icons/sun';
import { useCallback, useMemo, useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { StatusBarScrim } from '../../../components/BaseMap';
import { BackButton, IconButton, MapSheet, Pill } from '../../../components/ui';
import { useTranslation } from '../../../i18n';
import { formatTime, type Units } from '../../../lib/format';
import type { Span } from '../../../lib/guide';
import type { MapPadding } from '../../../platform';
import {
  spacing,
  TOUCH_TARGET,
  useIsLargeText,
  useIsSpaceLimited,
} from '../../../theme';
import type { RouteChoices } from '../candidates';
import { describeComparison } from '../comparison';
import { CandidatePicker } from '../components/CandidatePicker';
import { FlagNotices } from '../components/FlagNotices';
import { FreshnessNotice } from '../components/FreshnessNotice';
import { PlanNotices } from '../components/PlanNotices';
import { PreviewMap } from '../components/PreviewMap';
import { RouteDetails } from '../components/RouteDetails';
import { RouteSummary } from '../components/RouteSummary';
import { listFlaggedParts } from '../flaggedParts';
import { hasMapChanged, isEvaluated, type Freshness } from '../freshness';
import type { PlannedRoute } from '../plannedRoute';
import { styles } from './RoutePreviewScreen.styles';

/** Enough map stays visible above the details to show the spot that the user touches in them. */
const EXPANDED_MAP_SHARE = 0.25;
/** On a tall screen, leaves room for two advisories above Start. */
const MAX_SUMMARY_SHARE = 0.74;
const MAP_MARGIN = 32;

export interface RoutePreviewViewProps {
  choices: RouteChoices;
  selected: PlannedRoute;
  freshness: Freshness;
  isRepeat: boolean;
  isSaved: boolean;
  isExpanded: boolean;
  units: Units;
  nowMs: number;
  startAction: ReactNode;
  shareAction?: ReactNode;
  advisories?: ReactNode;
  onBack: () => void;
  onSelect: (id: string) => void;
  onToggleSaved: () => void;
  onExpandedChange: (isExpanded: boolean) => void;
  onEditDeparture: () => void;
  onRetry: () => void;
  /** Plans an outdated route again for now. */
  onUpdate: () => void;
}

/** What the user last touched in the details of the route `routeId`. */
interface Inspection {
  routeId: string;
  cursorM: number;
  focus: Span | null;
}

/** Frames the route below the top buttons, or between them when the details leave little map. */
function getMapPadding(
  topInset: number,
  sheetHeight: number,
  isExpanded: boolean,
): MapPadding {
  const buttonClearance = TOUCH_TARGET + spacing.xl;
  const side = isExpanded ? buttonClearance : MAP_MARGIN;
  return {
    top: topInset + (isExpanded ? spacing.lg : buttonClearance),
    right: side,
    bottom: sheetHeight + MAP_MARGIN,
    left: side,
  };
}

function DeparturePill({
  planned,
  onPress,
}: {
  planned: PlannedRoute;
  onPress: () => void;
}) {
  const { t } = useTranslation('routes');
  const isLargeText = useIsLargeText();
  const isDark = planned.notices.includes('sun_down');
  const time = formatTime(Date.parse(planned.departureAt));
  const label = t(isDark ? 'map.darkAt' : 'map.shadowsAt', { time });
  return (
    <Pill
      isFloating
      icon={isDark ? Moon : Sun}
      iconColor={isDark ? 'primary' : 'sun'}
      label={isLargeText ? time : label}
      accessibilityLabel={label}
      accessibilityHint={t('departure.hint')}
      onPress={onPress}
    />
  );
}

export function RoutePreviewView(props: RoutePreviewViewProps) {
  const {
    choices,
    selected,
    freshness,
    isSaved,
    isExpanded,
    units,
    onSelect,
    onExpandedChange,
  } = props;
  const { t } = useTranslation('routes');
  const { top } = useSafeAreaInsets();
  const isLargeText = useIsLargeText();
  const isSpaceLimited = useIsSpaceLimited();
  const [sheetHeight, setSheetHeight] = useState(0);
  const [pickerHeight, setPickerHeight] = useState(0);
  const [lastInspection, setInspection] = useState<Inspection | null>(null);
  const inspection =
    isExpanded && lastInspection?.routeId === selected.id
      ? lastInspection
      : null;
  const flaggedParts = useMemo(() => listFlaggedParts(selected), [selected]);
  const focusSpan = useCallback(
    (focus: Span) =>
      setInspection({ routeId: selected.id, cursorM: focus.startM, focus }),
    [selected.id],
  );
  const hasPicker =
    choices.candidates.length > 1 &&
    selected.id !== choices.flaggedShortest?.id;
  const notices = (
    <>
      <FreshnessNotice
        freshness={freshness}
        nowMs={props.nowMs}
        onRetry={props.onRetry}
        onUpdate={props.onUpdate}
      />
      <FlagNotices
        choices={choices}
        selected={selected}
        flaggedParts={flaggedParts}
        isRepeat={props.isRepeat}
        units={units}
        onSelect={onSelect}
      />
      {props.advisories}
      {isEvaluated(freshness) && <PlanNotices notices={selected.notices} />}
    </>
  );
  const picker = hasPicker && (
    <View onLayout={event => setPickerHeight(event.nativeEvent.layout.height)}>
      <CandidatePicker
        candidates={choices.candidates}
        selectedId={selected.id}
        onSelect={onSelect}
      />
    </View>
  );

  return (
    <View testID="route-preview" style={styles.screen}>
      <PreviewMap
        selected={selected}
        candidates={choices.candidates}
        flaggedParts={flaggedParts}
        focus={inspection?.focus ?? null}
        cursorM={inspection?.cursorM ?? null}
        hasShadows={isEvaluated(freshness)}
        padding={getMapPadding(top, sheetHeight, isExpanded)}
        coveredHeight={sheetHeight}
        onSelect={onSelect}
      />
      <StatusBarScrim />
      <View style={[styles.topBar, { top: top + spacing.sm }]}>
        <BackButton isFloating onPress={props.onBack} />
        {inspection?.focus && (
          <IconButton
            variant="floating"
            icon={Maximize}
            label={t('map.wholeRoute')}
            onPress={() => setInspection(null)}
          />
        )}
        {!isExpanded && isEvaluated(freshness) && (
          <DeparturePill planned={selected} onPress={props.onEditDeparture} />
        )}
      </View>
      <MapSheet
        isExpanded={isExpanded}
        onExpandedChange={onExpandedChange}
        maxCollapsedShare={isSpaceLimited ? undefined : MAX_SUMMARY_SHARE}
        expandedMapShare={isLargeText ? 0 : EXPANDED_MAP_SHARE}
        expandedScrollOffset={
          hasPicker && !isSpaceLimited ? pickerHeight + spacing.sm : 0
        }
        onHeightChange={setSheetHeight}
        summary={
          <>
            {/* Where not everything fits, a warning must be in sight before the user can press Start. */}
            {isSpaceLimited ? notices : picker}
            <RouteSummary
              planned={selected}
              comparison={describeComparison(
                selected,
                choices.flaggedShortest,
                units,
              )}
              units={units}
              hasScores={!hasPicker}
              hasAccessMarks={!hasMapChanged(freshness)}
              isExpanded={isExpanded}
              onToggleDetails={() => onExpandedChange(!isExpanded)}
            />
            {isSpaceLimited ? picker : notices}
          </>
        }
        footer={
          <View style={styles.actions}>
            <IconButton
              variant="square"
              icon={Bookmark}
              label={t(isSaved ? 'preview.unsave' : 'preview.save')}
              color={isSaved ? 'primary' : 'text'}
              isFilled={isSaved}
              onPress={props.onToggleSaved}
            />
            {props.shareAction}
            <View style={styles.start}>{props.startAction}</View>
          </View>
        }
      >
        <RouteDetails
          planned={selected}
          flaggedParts={flaggedParts}
          units={units}
          cursorM={inspection?.cursorM ?? null}
          onCursorChange={cursorM =>
            setInspection({ routeId: selected.id, cursorM, focus: null })
          }
          onFocus={focusSpan}
        />
      </MapSheet>
    </View>
  );
}
