import type { Meta, StoryObj } from '@storybook/react-native';
import type { ReactNode } from 'react';
import { ModalSheet } from '../../../components/ui';
import { INITIAL_DRAFT, type RouteDraft } from '../builderStore';
import { DepartureSheet } from '../components/DepartureSheet';
import { FailureSheet } from '../components/FailureSheet';
import { PlaceSearchForm } from '../components/PlaceSearchForm';
import type { PlaceSuggestions } from '../hooks/usePlaceQueries';
import type { PlanningFailure } from '../planningFailure';
import { RouteBuilderView } from './RouteBuilderScreen.view';

const NOW_MS = Date.parse('2026-07-15T13:10:00Z');
const MARKET_SQUARE = { lat: 50.90017, lng: -0.99922 };
const LINDEN_PARK = { lat: 50.9036, lng: -1.00645 };
const DRAFT: RouteDraft = {
  ...INITIAL_DRAFT,
  end: { kind: 'place', name: 'Linden Park', position: LINDEN_PARK },
};
const ignoreEvent = () => {};

const meta = {
  title: 'Routes/Builder',
  component: RouteBuilderView,
  parameters: { tab: 'Plan' },
  args: {
    draft: DRAFT,
    units: 'metric',
    nowMs: NOW_MS,
    startPosition: MARKET_SQUARE,
    endPosition: LINDEN_PARK,
    mapCenter: MARKET_SQUARE,
    status: null,
    isLocationOff: false,
    isGenerating: false,
    pick: null,
    onDraftChange: ignoreEvent,
    onEditEndpoint: ignoreEvent,
    onEditDeparture: ignoreEvent,
    onAllowLocation: ignoreEvent,
    onGenerate: ignoreEvent,
    onPickMove: ignoreEvent,
    onPickTap: ignoreEvent,
    onPickConfirm: ignoreEvent,
    onPickCancel: ignoreEvent,
  },
} satisfies Meta<typeof RouteBuilderView>;

export default meta;
type Story = StoryObj<typeof meta>;

function createSheetStory(sheet: ReactNode): Story {
  return {
    render: args => (
      <>
        <RouteBuilderView {...args} />
        {sheet}
      </>
    ),
  };
}

function createSearchStory(text: string, suggestions: PlaceSuggestions): Story {
  return createSheetStory(
    <ModalSheet isVisible isFullHeight title="Go to" onClose={ignoreEvent}>
      <PlaceSearchForm
        text={text}
        suggestions={suggestions}
        origin={MARKET_SQUARE}
        units="metric"
        onTextChange={ignoreEvent}
        onSelect={ignoreEvent}
        onChooseOnMap={ignoreEvent}
        onRetry={ignoreEvent}
      />
    </ModalSheet>,
  );
}

function createFailureStory(failure: PlanningFailure): Story {
  return createSheetStory(
    <FailureSheet
      isVisible
      failure={failure}
      units="metric"
      onRemedy={ignoreEvent}
      onClose={ignoreEvent}
    />,
  );
}

const WITHOUT_ENDPOINTS = { startPosition: null, endPosition: null };

export const Empty: Story = {
  args: { draft: INITIAL_DRAFT, endPosition: null },
};
export const Ready: Story = {};
export const Generating: Story = { args: { isGenerating: true } };
export const LongText: Story = {
  args: {
    draft: {
      ...DRAFT,
      persona: 'stroller',
      departureAtMs: Date.parse('2026-07-16T06:00:00Z'),
      end: {
        kind: 'place',
        name: 'Alderford Museum of Natural History, Archaeology and the Decorative Arts, north entrance',
        position: LINDEN_PARK,
      },
    },
  },
};
export const LoopByDistance: Story = {
  args: { draft: { ...DRAFT, mode: 'loop' }, endPosition: null },
};
export const LoopByTime: Story = {
  args: {
    draft: {
      ...DRAFT,
      mode: 'loop',
      persona: 'pet',
      loopTarget: { kind: 'duration', distanceM: 3000, durationS: 4500 },
    },
    endPosition: null,
  },
};
export const LocationDenied: Story = {
  args: {
    ...WITHOUT_ENDPOINTS,
    draft: { ...INITIAL_DRAFT, start: null },
    isLocationOff: true,
    status: { kind: 'locationOff' },
  },
};
export const LoopWithoutLocation: Story = {
  args: {
    ...WITHOUT_ENDPOINTS,
    draft: { ...INITIAL_DRAFT, mode: 'loop', start: null },
    isLocationOff: true,
  },
};
export const OutsideCoverage: Story = {
  args: {
    ...WITHOUT_ENDPOINTS,
    draft: INITIAL_DRAFT,
    status: { kind: 'outsideCoverage', regionNames: ['Alderford'] },
  },
};
export const Offline: Story = { args: { status: { kind: 'offline' } } };
export const PickOnMap: Story = {
  args: {
    pick: { field: 'end', name: '10 Park Lane' },
    mapCenter: { lat: 50.90255, lng: -1.00263 },
  },
};
export const PickOnMapLoading: Story = {
  args: { pick: { field: 'start', name: null } },
};

export const Departure = createSheetStory(
  <DepartureSheet
    isVisible
    departureAtMs={Date.parse('2026-07-15T17:00:00Z')}
    nowMs={NOW_MS}
    onSelect={ignoreEvent}
    onClose={ignoreEvent}
  />,
);

export const SearchEmpty = createSearchStory('', { status: 'idle' });
export const SearchLoading = createSearchStory('Lin', { status: 'loading' });
export const SearchResults = createSearchStory('Lin', {
  status: 'ready',
  places: [
    { name: 'Linden Park', detail: 'Alderford', kind: 'place', ...LINDEN_PARK },
    {
      name: 'Café Linden',
      detail: '10 Park Lane',
      kind: 'place',
      lat: 50.90255,
      lng: -1.00263,
    },
    {
      name: 'Linden Avenue',
      detail: 'Alderford',
      kind: 'street',
      lat: 50.906,
      lng: -1.01,
    },
    {
      name: '14 Linden Avenue',
      detail: 'Alderford',
      kind: 'address',
      lat: 50.907,
      lng: -1.013,
    },
  ],
});
export const SearchNoMatches = createSearchStory('Lindqvist', {
  status: 'ready',
  places: [],
});
export const SearchFailed = createSearchStory('Linden', { status: 'failed' });

export const FailureOutsideCoverage = createFailureStory({
  reason: 'endOutsideCoverage',
  remedies: ['editEnd'],
});
export const FailureTooFar = createFailureStory({
  reason: 'tooFar',
  remedies: ['editEnd'],
});
export const FailureNoStepFreeRoute = createFailureStory({
  reason: 'noStepFreeRoute',
  remedies: ['editEnd', 'editStart'],
});
export const FailureLoopLength = createFailureStory({
  reason: 'loopLength',
  remedies: ['useNearestLength', 'editStart'],
  nearestDistanceM: 2100,
});
export const FailureLocation = createFailureStory({
  reason: 'locationUnavailable',
  remedies: ['retry', 'editStart'],
});
export const FailureTooClose = createFailureStory({
  reason: 'tooClose',
  remedies: ['editEnd'],
});
export const FailureBusy = createFailureStory({
  reason: 'busy',
  remedies: ['retry'],
});
export const FailureUnreachable = createFailureStory({
  reason: 'unreachable',
  remedies: ['retry'],
});
