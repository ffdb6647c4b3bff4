import { useMemo, useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import {
  BaseMap,
  MAP_CREDIT_CLEARANCE,
  StatusBarScrim,
} from '../../../components/BaseMap';
import { Button, MapSheet, SegmentedControl } from '../../../components/ui';
import { useTranslation } from '../../../i18n';
import type { Units } from '../../../lib/format';
import type { LatLng } from '../../../lib/geo';
import type { MapCamera } from '../../../platform';
import { spacing, useIsSpaceLimited } from '../../../theme';
import type { EndpointField, RouteDraft } from '../builderStore';
import {
  BuilderStatusBanner,
  type BuilderStatus,
} from '../components/BuilderStatusBanner';
import { DepartureRow } from '../components/DepartureRow';
import { EndpointsCard } from '../components/EndpointsCard';
import { LoopCard } from '../components/LoopCard';
import { buildEndpointMarkers } from '../components/mapMarkers';
import {
  CenterPin,
  PickActions,
  PickSummary,
  type MapPick,
} from '../components/MapPicker';
import { PersonaPicker } from '../components/PersonaPicker';
import { resolveDepartureMs } from '../departure';
import { styles } from './RouteBuilderScreen.styles';

const MODES = ['ab', 'loop'] as const;
const OVERVIEW_ZOOM = 15;
const PICK_ZOOM = 17;
const MAP_MARGIN = 40;
/** Room for a floating banner of three lines. */
const BANNER_CLEARANCE = 80;
/** The form matters more than the map, so it may cover most of a small screen. */
const MAX_FORM_SHARE = 0.8;

export interface RouteBuilderViewProps {
  draft: RouteDraft;
  units: Units;
  nowMs: number;
  startPosition: LatLng | null;
  endPosition: LatLng | null;
  /** Where the map looks unless it frames both endpoints. */
  mapCenter: LatLng | null;
  status: BuilderStatus | null;
  isLocationOff: boolean;
  isGenerating: boolean;
  /** Set while the user chooses an endpoint on the map. */
  pick: MapPick | null;
  departureHint?: ReactNode;
  onDraftChange: (changes: Partial<RouteDraft>) => void;
  onEditEndpoint: (field: EndpointField) => void;
  onEditDeparture: () => void;
  onAllowLocation: () => void;
  onGenerate: () => void;
  onPickMove: (position: LatLng) => void;
  onPickTap: (position: LatLng) => void;
  onPickConfirm: () => void;
  onPickCancel: () => void;
}

function getCamera({
  startPosition,
  endPosition,
  mapCenter,
  pick,
}: RouteBuilderViewProps): MapCamera {
  if (!pick && startPosition && endPosition) {
    return { mode: 'fit', points: [startPosition, endPosition] };
  }
  return mapCenter
    ? {
        mode: 'center',
        center: mapCenter,
        zoom: pick ? PICK_ZOOM : OVERVIEW_ZOOM,
      }
    : { mode: 'free' };
}

function BuilderForm(props: RouteBuilderViewProps) {
  const { draft, onDraftChange, onEditEndpoint } = props;
  const { t } = useTranslation('routes');
  const isSpaceLimited = useIsSpaceLimited();
  const isLoop = draft.mode === 'loop';
  // Beside a chosen time the hint wraps, which pushes that time out of a short sheet.
  const hasHint = !isSpaceLimited || draft.departureAtMs === null;
  return (
    <>
      <SegmentedControl
        label={t('builder.mode')}
        options={MODES.map(mode => ({
          value: mode,
          label: t(`builder.modes.${mode}`),
        }))}
        value={draft.mode}
        onChange={mode => onDraftChange({ mode })}
      />
      {!isLoop && (
        <EndpointsCard
          start={draft.start}
          end={draft.end}
          onEdit={onEditEndpoint}
          onSwap={() => onDraftChange({ start: draft.end, end: draft.start })}
        />
      )}
      {isLoop && props.isLocationOff && (
        <BuilderStatusBanner status={{ kind: 'loopNeedsLocation' }} />
      )}
      {isLoop && !props.isLocationOff && (
        <LoopCard
          start={draft.start}
          target={draft.loopTarget}
          units={props.units}
          onEdit={onEditEndpoint}
          onTargetChange={loopTarget => onDraftChange({ loopTarget })}
        />
      )}
      <PersonaPicker
        value={draft.persona}
        onChange={persona => onDraftChange({ persona })}
      />
      <DepartureRow
        departureAtMs={draft.departureAtMs}
        nowMs={props.nowMs}
        hint={hasHint && props.departureHint}
        onPress={props.onEditDeparture}
      />
    </>
  );
}

function BuilderAction({
  draft,
  isLocationOff,
  isGenerating,
  onAllowLocation,
  onGenerate,
}: RouteBuilderViewProps) {
  const { t } = useTranslation('routes');
  if (draft.mode === 'loop' && isLocationOff) {
    return (
      <Button label={t('status.allowLocation')} onPress={onAllowLocation} />
    );
  }
  return (
    <Button
      label={t(isGenerating ? 'builder.generating' : 'builder.generate')}
      isLoading={isGenerating}
      onPress={onGenerate}
    />
  );
}

export function RouteBuilderView(props: RouteBuilderViewProps) {
  const { draft, nowMs, startPosition, endPosition, status, pick } = props;
  const { t } = useTranslation('routes');
  const { top } = useSafeAreaInsets();
  const isSpaceLimited = useIsSpaceLimited();
  const [sheetHeight, setSheetHeight] = useState(0);
  const topMargin = isSpaceLimited ? 0 : MAP_MARGIN;
  const isBannerFloating = status !== null && !pick && !isSpaceLimited;
  const padding = {
    top: top + topMargin + (isBannerFloating ? BANNER_CLEARANCE : 0),
    right: MAP_MARGIN,
    bottom: sheetHeight + MAP_CREDIT_CLEARANCE + spacing.md,
    left: MAP_MARGIN,
  };
  const pickedField = pick?.field;
  const markers = useMemo(
    () =>
      buildEndpointMarkers(
        pickedField === 'start' ? null : startPosition,
        pickedField === 'end' ? null : endPosition,
      ),
    [pickedField, startPosition, endPosition],
  );

  const banner = status && (
    <BuilderStatusBanner
      status={status}
      onAllowLocation={props.onAllowLocation}
      style={
        isBannerFloating && [styles.floatingBanner, { top: top + spacing.sm }]
      }
    />
  );

  return (
    <View testID="route-builder" style={styles.screen}>
      <BaseMap
        testID="builder-map"
        accessibilityLabel={t('map.builder')}
        camera={getCamera(props)}
        padding={padding}
        coveredHeight={sheetHeight}
        shadowTimeMs={resolveDepartureMs(draft.departureAtMs, nowMs)}
        markers={markers}
        onCenterChange={pick ? props.onPickMove : undefined}
        onPress={pick ? props.onPickTap : undefined}
      />
      <StatusBarScrim />
      {pick && <CenterPin padding={padding} />}
      {isBannerFloating && banner}
      <MapSheet
        maxCollapsedShare={pick ? undefined : MAX_FORM_SHARE}
        onHeightChange={setSheetHeight}
        summary={
          pick ? (
            <PickSummary {...pick} />
          ) : (
            <>
              {!isBannerFloating && banner}
              <BuilderForm {...props} />
            </>
          )
        }
        footer={
          pick ? (
            <PickActions
              onConfirm={props.onPickConfirm}
              onCancel={props.onPickCancel}
            />
          ) : (
            <BuilderAction {...props} />
          )
        }
      />
    </View>
  );
}
