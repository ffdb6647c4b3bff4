import type { Meta, StoryObj } from '@storybook/react-native';
import Mic from 'lucide-react-native/icons/mic';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import { listWalkingFixes } from '../../../../test/fixtures/fixes';
import type { TestNavigation } from '../../../../test/fixtures/navigation';
import {
  simulateWalk,
  type RecordingName,
} from '../../../../test/fixtures/walkData';
import { Button, Pill, Stat } from '../../../components/ui';
import { getPointAt, movePoint, sliceLine } from '../../../lib/geo';
import { buildActiveWalk, type ActiveWalk } from '../controller/activeWalk';
import { getPosition } from '../core/legs';
import { sliceRoute } from '../corridor/sliceRoute';
import { NavigationView } from './NavigationScreen.view';

const ignoreEvent = () => {};

function getWalkArgs(
  name: RecordingName,
  simulate: (navigation: TestNavigation) => void,
  changes: Partial<ActiveWalk> = {},
) {
  const data = simulateWalk(name, simulate);
  return {
    walk: { ...buildActiveWalk(data, data.nowMs), ...changes },
    shadowTimeMs: data.nowMs,
  };
}

/** Stops 40 m before the route's second turn. */
function walkToTurn(navigation: TestNavigation) {
  navigation.walkPlanned(0, navigation.state.planned.maneuvers[2].startM - 40);
}

function walkToHazard(navigation: TestNavigation) {
  navigation.walkPlanned(
    0,
    Math.max(10, navigation.state.planned.hazards[0].startM - 50),
  );
}

function walkOffRoute(navigation: TestNavigation) {
  walkToTurn(navigation);
  const position = getPosition(navigation.state);
  navigation.emitFixes(
    listWalkingFixes([position, movePoint(position, 210, 90)]),
  );
}

const meta = {
  title: 'Walk/Navigation',
  component: NavigationView,
  args: {
    ...getWalkArgs('summer', walkToTurn),
    units: 'metric',
    isVoiceOn: true,
    connectionStatus: null,
    isConfirmingEnd: false,
    isSheetExpanded: false,
    statusChips: (
      <Pill
        isFloating
        tone="success"
        icon={ShieldCheck}
        label="Guardian · Easy"
      />
    ),
    addStopAction: <Button variant="tinted" icon={Mic} label="Add stop" />,
    onSheetExpandedChange: ignoreEvent,
    onRepeatCue: ignoreEvent,
    onOpenSettings: ignoreEvent,
    onToggleVoice: ignoreEvent,
    onPause: ignoreEvent,
    onResume: ignoreEvent,
    onRequestEnd: ignoreEvent,
    onCancelEnd: ignoreEvent,
    onEnd: ignoreEvent,
    onGoToBench: ignoreEvent,
    onRemoveStop: ignoreEvent,
  },
} satisfies Meta<typeof NavigationView>;

export default meta;

type Story = StoryObj<typeof meta>;

export const Turn: Story = {
  args: { heartRateStat: <Stat value="96" unit="bpm" label="Heart rate" /> },
};

export const WaitingForGps: Story = {
  args: { ...getWalkArgs('summer', ignoreEvent), connectionStatus: 'saving' },
};

export const ReadyOffline: Story = {
  args: {
    ...getWalkArgs('loop', navigation => navigation.walkPlanned(0, 15)),
    connectionStatus: 'ready',
  },
};

export const WeakGps: Story = {
  args: {
    ...getWalkArgs('summer', walkToTurn, { gpsStatus: 'weak' }),
    connectionStatus: 'incomplete',
  },
};

export const LocationDenied: Story = {
  args: getWalkArgs('summer', walkToTurn, { gpsStatus: 'denied' }),
};

export const Rerouting: Story = { args: getWalkArgs('summer', walkOffRoute) };

export const OffRoute: Story = {
  args: {
    ...getWalkArgs('summer', navigation => {
      walkOffRoute(navigation);
      navigation.dispatch({ type: 'rerouteFailed' });
    }),
    connectionStatus: 'offlineWithoutCorridor',
  },
};

export const OfflineMutedImperial: Story = {
  args: { connectionStatus: 'offline', isVoiceOn: false, units: 'imperial' },
};

export const Paused: Story = {
  args: getWalkArgs('summer', navigation => {
    walkToTurn(navigation);
    navigation.dispatch({ type: 'pause' });
  }),
};

function retraceRoute(navigation: TestNavigation, mayOpposeOneWay: boolean) {
  navigation.walkPlanned(0, 600);
  const route = {
    ...sliceRoute(navigation.state.planned, 600, 0),
    mayOpposeOneWay,
  };
  navigation.dispatch({
    type: 'itinerary',
    itinerary: {
      legs: [{ kind: 'return', route }],
      stops: [],
      returnTarget: 'start',
    },
  });
}

export const Returning: Story = {
  args: getWalkArgs('loop', navigation => retraceRoute(navigation, false)),
};

export const CyclistRetracing: Story = {
  args: getWalkArgs('loop', navigation => {
    retraceRoute(navigation, true);
    const { line } = navigation.state.legs[0].course;
    navigation.emitFixes(listWalkingFixes(sliceLine(line, 0, 40)));
  }),
};

export const Fork: Story = {
  args: getWalkArgs('summer', navigation => {
    const course = navigation.state.planned;
    navigation.dispatch({
      type: 'forks',
      course,
      forks: [{ alongM: 333, side: 'left' }],
    });
    navigation.walkPlanned(0, 300);
  }),
};

const stopArgs = getWalkArgs('loop', navigation => {
  navigation.walkPlanned(0, 300);
  const { planned } = navigation.state;
  const stop = {
    id: 'stop-1',
    name: 'Café Linden',
    kind: 'category',
    reachedAtMs: null,
    ...getPointAt(planned.line, 380),
  } as const;
  navigation.dispatch({
    type: 'itinerary',
    itinerary: {
      legs: [
        { kind: 'stop', route: sliceRoute(planned, 300, 380), stopId: stop.id },
        { kind: 'planned', startM: 380 },
      ],
      stops: [stop],
      returnTarget: null,
    },
  });
});

export const HeadingToStop: Story = { args: stopArgs };

export const Details: Story = { args: { ...stopArgs, isSheetExpanded: true } };

export const StrollerBeforeSlope: Story = {
  args: getWalkArgs('strollerFlagged', walkToHazard),
};

export const SeniorBeforeSteps: Story = {
  args: getWalkArgs('seniorSteps', walkToHazard),
};

export const Winter: Story = { args: getWalkArgs('winter', walkToTurn) };

export const Night: Story = { args: getWalkArgs('night', walkToTurn) };

export const ConfirmEnd: Story = { args: { isConfirmingEnd: true } };

export const EarlyReturn: Story = {
  args: getWalkArgs('loop', navigation => {
    navigation.walkPlanned(0, 400);
    navigation.emitFixes(
      listWalkingFixes([
        getPosition(navigation.state),
        navigation.state.planned.line.points[0],
      ]),
    );
  }),
};
