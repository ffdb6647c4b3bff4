import { useIsFocused } from '@react-navigation/native';
import { useMutation } from '@tanstack/react-query';
import { useEffect, useState, type ReactNode } from 'react';
import { Keyboard } from 'react-native';
import { ModalSheet, useBackHandler } from '../../../components/ui';
import { useTranslation } from '../../../i18n';
import { useNow, useServices } from '../../../services';
import { useUnits } from '../../profile';
import {
  useBuilder,
  type Endpoint,
  type EndpointField,
  type RouteDraft,
} from '../builderStore';
import { DepartureSheet } from '../components/DepartureSheet';
import { FailureSheet } from '../components/FailureSheet';
import { PlaceSearch } from '../components/PlaceSearch';
import { getActiveDepartureMs } from '../departure';
import { generateRoutes, type CompleteDraft } from '../generateRoutes';
import { useBuilderContext } from '../hooks/useBuilderContext';
import { useMapPick } from '../hooks/useMapPick';
import {
  describePlanningFailure,
  type PlanningFailure,
  type Remedy,
} from '../planningFailure';
import { getPreviewStore } from '../previewStore';
import { RouteBuilderView } from './RouteBuilderScreen.view';

interface RouteBuilderScreenProps {
  /** Shown beside the departure time: a suggestion of a better hour. */
  departureHint?: ReactNode;
  /** Called when the generated routes are ready for Route Preview. */
  onGenerated: () => void;
}

export function RouteBuilderScreen({
  departureHint,
  onGenerated,
}: RouteBuilderScreenProps) {
  const { t } = useTranslation('routes');
  const services = useServices();
  const units = useUnits();
  const nowMs = useNow();
  const isFocused = useIsFocused();
  const { updateDraft, setDepartureAt, ...storedDraft } = useBuilder();
  const { draft, requestLocation, ...context } = useBuilderContext(storedDraft);
  const departureAtMs = getActiveDepartureMs(draft.departureAtMs, nowMs);

  // `searchField` and `failure` outlive their sheet, which keeps its content while it slides away.
  const [openSheet, setOpenSheet] = useState<
    'search' | 'departure' | 'failure' | null
  >(null);
  const [searchField, setSearchField] = useState<EndpointField>('end');
  const [failure, setFailure] = useState<PlanningFailure | null>(null);
  const mapPick = useMapPick((field, endpoint) =>
    updateDraft({ [field]: endpoint }),
  );
  useBackHandler(isFocused && mapPick.pick !== null, mapPick.cancelPick);

  const {
    mutate,
    reset: cancelGeneration,
    isPending,
  } = useMutation({
    mutationFn: (completeDraft: CompleteDraft) =>
      generateRoutes(services, completeDraft),
  });
  // Leaving the screen drops a pending result, so that it cannot open over another tab.
  useEffect(
    () => (isFocused ? cancelGeneration : undefined),
    [isFocused, cancelGeneration],
  );

  function changeDraft(changes: Partial<RouteDraft>) {
    cancelGeneration();
    updateDraft(changes);
  }

  function closeSheet() {
    Keyboard.dismiss();
    setOpenSheet(null);
  }

  function openSearch(field: EndpointField) {
    cancelGeneration();
    setSearchField(field);
    setOpenSheet('search');
  }

  function submitDraft({ start, ...rest }: RouteDraft) {
    if (!start) {
      openSearch('start');
    } else if (rest.mode === 'ab' && !rest.end) {
      openSearch('end');
    } else {
      mutate(
        { ...rest, start },
        {
          onSuccess(source) {
            getPreviewStore(services).setState({ source });
            services.haptics.play('success');
            onGenerated();
          },
          onError(error) {
            setFailure(describePlanningFailure(error, rest.mode));
            setOpenSheet('failure');
          },
        },
      );
    }
  }

  async function selectEndpoint(endpoint: Endpoint) {
    closeSheet();
    const needsPermission =
      endpoint.kind === 'currentLocation' && context.isLocationOff;
    if (!needsPermission || (await requestLocation()) === 'granted') {
      updateDraft({ [searchField]: endpoint });
    }
  }

  function chooseOnMap() {
    closeSheet();
    const position =
      searchField === 'start' ? context.startPosition : context.endPosition;
    mapPick.startPick(searchField, position ?? context.mapCenter);
  }

  function applyRemedy(remedy: Remedy) {
    closeSheet();
    if (remedy === 'editStart' || remedy === 'editEnd') {
      openSearch(remedy === 'editStart' ? 'start' : 'end');
    } else if (remedy === 'retry') {
      submitDraft(draft);
    } else if (remedy === 'useNearestLength' && failure?.nearestDistanceM) {
      const loopTarget = {
        ...draft.loopTarget,
        kind: 'distance' as const,
        distanceM: failure.nearestDistanceM,
      };
      updateDraft({ loopTarget });
      submitDraft({ ...draft, loopTarget });
    }
  }

  return (
    <>
      <RouteBuilderView
        {...context}
        draft={{ ...draft, departureAtMs }}
        units={units}
        nowMs={nowMs}
        mapCenter={mapPick.cameraCenter ?? context.mapCenter}
        isGenerating={isPending}
        pick={mapPick.pick}
        departureHint={departureHint}
        onDraftChange={changeDraft}
        onEditEndpoint={openSearch}
        onEditDeparture={() => {
          cancelGeneration();
          setOpenSheet('departure');
        }}
        onAllowLocation={requestLocation}
        onGenerate={() => submitDraft(draft)}
        onPickMove={mapPick.movePin}
        onPickTap={mapPick.centerPin}
        onPickConfirm={mapPick.confirmPick}
        onPickCancel={mapPick.cancelPick}
      />
      <ModalSheet
        isVisible={openSheet === 'search'}
        isFullHeight
        title={t(`search.titles.${searchField}`)}
        onClose={closeSheet}
      >
        <PlaceSearch
          near={context.mapCenter}
          origin={context.startPosition}
          onSelect={selectEndpoint}
          onChooseOnMap={chooseOnMap}
        />
      </ModalSheet>
      <DepartureSheet
        isVisible={openSheet === 'departure'}
        departureAtMs={departureAtMs}
        nowMs={nowMs}
        onSelect={setDepartureAt}
        onClose={closeSheet}
      />
      {failure && (
        <FailureSheet
          isVisible={openSheet === 'failure'}
          failure={failure}
          units={units}
          onRemedy={applyRemedy}
          onClose={closeSheet}
        />
      )}
    </>
  );
}
