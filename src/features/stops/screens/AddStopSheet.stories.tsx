import type { Meta, StoryObj } from '@storybook/react-native';
import type { Place } from '../../../api';
import { BaseMap } from '../../../components/BaseMap';
import type { ChosenStop } from '../addStop';
import type { Failure } from '../stopText';
import { AddStopView } from './AddStopSheet.view';

const CENTER = { lat: 50.8995, lng: -1.002 };

function buildPlace(
  name: string,
  detail: string,
  walkingDistanceM: number,
  category: Place['category'] = 'coffee',
): Place {
  return { ...CENTER, name, detail, kind: 'place', category, walkingDistanceM };
}

const CAFE: ChosenStop = {
  stop: {
    ...CENTER,
    id: 'stop',
    name: 'Café Linden',
    kind: 'category',
    reachedAtMs: null,
  },
  place: buildPlace('Café Linden', '10 Park Lane, Old Town', 240),
  distanceM: 240,
  addedDurationS: 230,
  otherPlaces: [
    buildPlace('The Boathouse', 'Westgate, Alderford', 410),
    buildPlace('The Daily Grind', '95 Main Street, Old Town', 520),
    buildPlace('Quayside Coffee', '12 Barge Lane, Old Town', 660),
  ],
};

const doNothing = () => {};

const meta = {
  title: 'Stops/Add stop',
  component: AddStopView,
  decorators: [
    Story => (
      <>
        <BaseMap camera={{ mode: 'center', center: CENTER, zoom: 16 }} />
        <Story />
      </>
    ),
  ],
  args: {
    isVisible: true,
    phase: { type: 'idle' },
    isOnline: true,
    units: 'metric',
    onClose: doNothing,
    onListen: doNothing,
    onCancel: doNothing,
    onSubmitText: doNothing,
    onSubmitRequest: doNothing,
    onChoosePlace: doNothing,
    onUndo: doNothing,
    onOpenSettings: doNothing,
  },
} satisfies Meta<typeof AddStopView>;
export default meta;

type Story = StoryObj<typeof meta>;

function createFailureStory(failure: Failure): Story {
  return { args: { phase: { type: 'idle', failure } } };
}

function createAddedStory(changes: Partial<ChosenStop>): Story {
  return {
    args: { phase: { type: 'added', chosen: { ...CAFE, ...changes } } },
  };
}

export const Idle: Story = {};
export const Listening: Story = {
  args: { phase: { type: 'listening', transcript: 'Route me to a coffee' } },
};
export const Searching: Story = {
  args: {
    phase: {
      type: 'searching',
      request: { type: 'category', category: 'coffee' },
    },
  },
};
export const Offline: Story = { args: { isOnline: false } };
export const NotUnderstood = createFailureStory({
  type: 'not_understood',
  text: 'come here good boy',
});
export const NothingHeard = createFailureStory({ type: 'no_speech' });
export const MicrophoneDenied = createFailureStory({
  type: 'microphone_denied',
});
export const NothingNearby = createFailureStory({
  type: 'nothing_nearby',
  category: 'toilets',
});
export const AddressNotFound = createFailureStory({
  type: 'not_found',
  text: '12 moon street',
});
export const SearchFailed = createFailureStory({ type: 'failed' });

export const Added = createAddedStory({});
export const OnTheWay = createAddedStory({
  place: buildPlace('', 'Old Town, Alderford', 90, 'water'),
  distanceM: 90,
  addedDurationS: 10,
  otherPlaces: [buildPlace('Market Fountain', 'Old Town', 380, 'water')],
});
export const AlreadyThere = createAddedStory({
  stop: { ...CAFE.stop, reachedAtMs: 0 },
});
export const LongText = createAddedStory({
  place: buildPlace(
    'Konditorei und Kaffeehaus am Schloss Charlottenburg',
    'Spandauer Damm 122a, Charlottenburg-Wilmersdorf',
    2400,
  ),
  distanceM: 2400,
  addedDurationS: 4100,
  otherPlaces: [],
});
export const Changing: Story = {
  args: { phase: { type: 'added', chosen: CAFE, isChanging: true } },
};
export const UndoFailed: Story = {
  args: {
    phase: { type: 'added', chosen: CAFE, failure: { type: 'undo_failed' } },
  },
};
