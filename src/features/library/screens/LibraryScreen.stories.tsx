import type { Meta, StoryObj } from '@storybook/react-native';
import {
  HISTORY_NOW_MS,
  SAMPLE_ROUTES,
  SAMPLE_WALKS,
} from '../../../../test/fixtures/history';
import { ItemSheet, type ItemSheetState } from '../components/ItemSheet';
import { listRouteItems, listWalkItems } from '../libraryItems';
import { LibraryView } from './LibraryScreen.view';

const ignoreEvent = () => {};

const meta = {
  title: 'Library/Screen',
  component: LibraryView,
  parameters: { tab: 'Library' },
  args: {
    routes: SAMPLE_ROUTES,
    walks: SAMPLE_WALKS,
    section: 'routes',
    query: '',
    nowMs: HISTORY_NOW_MS,
    units: 'metric',
    actions: {
      openItem: ignoreEvent,
      repeatItem: ignoreEvent,
      renameItem: ignoreEvent,
      deleteItem: ignoreEvent,
      setFavourite: ignoreEvent,
      exportGpx: ignoreEvent,
      planRoute: ignoreEvent,
    },
    onSectionChange: ignoreEvent,
    onQueryChange: ignoreEvent,
  },
} satisfies Meta<typeof LibraryView>;

export default meta;

type Story = StoryObj<typeof meta>;

function createSheetStory(
  item: ItemSheetState['item'],
  page: ItemSheetState['page'],
): Story {
  return {
    args: { section: item.type === 'route' ? 'routes' : 'walks' },
    render: args => (
      <>
        <LibraryView {...args} />
        <ItemSheet
          state={{ item, page, isVisible: true }}
          actions={args.actions}
          onStateChange={ignoreEvent}
        />
      </>
    ),
  };
}

export const SavedRoutes: Story = {};
export const History: Story = { args: { section: 'walks' } };
export const Empty: Story = { args: { routes: [], walks: [] } };
export const NoSavedRoutes: Story = { args: { routes: [] } };
export const NoMatch: Story = { args: { query: 'harbour' } };
export const LongNamesImperial: Story = {
  args: {
    units: 'imperial',
    routes: SAMPLE_ROUTES.map(route => ({
      ...route,
      name: 'From the Donaudampfschifffahrtsmuseum to Saint Bartholomew’s',
    })),
  },
};
export const RouteMenu = createSheetStory(
  listRouteItems(SAMPLE_ROUTES)[0],
  'menu',
);
export const WalkMenu = createSheetStory(
  listWalkItems(SAMPLE_WALKS)[0],
  'menu',
);
export const Rename = createSheetStory(
  listRouteItems(SAMPLE_ROUTES)[0],
  'rename',
);
