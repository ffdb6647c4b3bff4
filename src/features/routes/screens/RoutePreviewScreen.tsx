import { useEffect, useState, type ReactNode } from 'react';
import { useStore } from 'zustand';
import { showToast } from '../../../components/ui';
import { useTranslation } from '../../../i18n';
import { useNow, useServices } from '../../../services';
import { useUnits } from '../../profile';
import { getBuilderStore } from '../builderStore';
import { DepartureSheet } from '../components/DepartureSheet';
import { MissingRouteView } from '../components/MissingRoute.view';
import { resolveDepartureMs } from '../departure';
import { isEvaluated } from '../freshness';
import { usePreviewChoices } from '../hooks/usePreviewChoices';
import type { PlannedRoute } from '../plannedRoute';
import { getPreviewStore, type PreviewSource } from '../previewStore';
import { getSavedRouteStore, useSavedRoutes } from '../savedRouteStore';
import { RoutePreviewView } from './RoutePreviewScreen.view';

/** The `render` props are slots for the features that build on routes. Each gets the selected route. */
interface RoutePreviewScreenProps {
  onBack: () => void;
  renderStart: (planned: PlannedRoute) => ReactNode;
  renderShare?: (planned: PlannedRoute) => ReactNode;
  /** `changeDeparture` shows the preview for another time. */
  renderAdvisories?: (
    planned: PlannedRoute,
    changeDeparture: (departureAtMs: number) => void,
  ) => ReactNode;
}

export function RoutePreviewScreen(props: RoutePreviewScreenProps) {
  const source = useStore(
    getPreviewStore(useServices()),
    state => state.source,
  );
  if (!source) {
    return <MissingRouteView onBack={props.onBack} />;
  }
  return <RoutePreview {...props} source={source} />;
}

function RoutePreview({
  source,
  onBack,
  renderStart,
  renderShare,
  renderAdvisories,
}: RoutePreviewScreenProps & { source: PreviewSource }) {
  const { t } = useTranslation('routes');
  const services = useServices();
  const units = useUnits();
  const nowMs = useNow();
  const { choices, freshness, retry } = usePreviewChoices(source, nowMs);
  const [selectedId, setSelectedId] = useState<string | null>(null);
  const [isExpanded, setIsExpanded] = useState(false);
  const [isChoosingDeparture, setIsChoosingDeparture] = useState(false);
  const selected =
    [...choices.candidates, choices.flaggedShortest].find(
      choice => choice?.id === selectedId,
    ) ?? choices.candidates[0];
  const saved = useSavedRoutes().find(route => route.id === selected.id);
  const departureAtMs = Date.parse(selected.departureAt);

  useEffect(
    () => getBuilderStore(services).setState({ lastPlanned: selected }),
    [services, selected],
  );

  function changeDeparture(chosenAtMs: number | null) {
    // Only evaluated choices replace those in hand, so that stored figures keep their own date.
    const latestChoices = isEvaluated(freshness) ? choices : source.choices;
    const refreshAtMs = resolveDepartureMs(chosenAtMs, services.clock.now());
    getPreviewStore(services).setState({
      source: { ...source, choices: latestChoices, refreshAtMs },
    });
    if (source.origin) {
      getBuilderStore(services).getState().setDepartureAt(chosenAtMs);
    }
  }

  async function toggleSaved() {
    const { save, remove, restore } = getSavedRouteStore(services).getState();
    services.haptics.play('selection');
    // A failed write raises the app-wide banner, so only success needs a toast.
    if (saved) {
      if (await remove(saved.id)) {
        showToast({
          message: t('preview.removed'),
          onUndo: () => restore(saved),
        });
      }
      return;
    }
    const asCalculated = source.choices.candidates.find(
      ({ id }) => id === selected.id,
    );
    if (
      await save(isEvaluated(freshness) ? selected : (asCalculated ?? selected))
    ) {
      showToast({ message: t('preview.saved') });
    }
  }

  return (
    <>
      <RoutePreviewView
        choices={choices}
        selected={selected}
        freshness={freshness}
        isRepeat={source.origin === null}
        isSaved={saved !== undefined}
        isExpanded={isExpanded}
        units={units}
        nowMs={nowMs}
        startAction={renderStart(selected)}
        shareAction={renderShare?.(selected)}
        advisories={renderAdvisories?.(selected, changeDeparture)}
        onBack={onBack}
        onSelect={setSelectedId}
        onToggleSaved={toggleSaved}
        onExpandedChange={setIsExpanded}
        onEditDeparture={() => setIsChoosingDeparture(true)}
        onRetry={() => retry()}
        onUpdate={() => changeDeparture(null)}
      />
      <DepartureSheet
        isVisible={isChoosingDeparture}
        departureAtMs={departureAtMs > nowMs ? departureAtMs : null}
        nowMs={nowMs}
        onSelect={changeDeparture}
        onClose={() => setIsChoosingDeparture(false)}
      />
    </>
  );
}
