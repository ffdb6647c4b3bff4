import '../device/emulation';

import { flushSync } from 'react-dom';
import { StoryFrame } from '../../storybook/StoryFrame';
import { Device } from '../device/Device';
import { createPageRoot, SERVER_URL } from '../environment';
import { LeafletMapView } from '../platform';
import { loadStories } from './loadStories';

const ENVIRONMENT = { serverUrl: SERVER_URL, MapView: LeafletMapView };

const root = createPageRoot();
const loadedStories = loadStories(
  new URLSearchParams(location.search).get('files') ?? '',
);

window.stories = {
  listIds: async () => (await loadedStories).map(story => story.id),
  async showStory(id) {
    const Story = (await loadedStories).find(story => story.id === id);
    if (!Story) {
      throw new Error(`No story has the id ${id}`);
    }
    flushSync(() =>
      root.render(
        <Device key={id}>
          <StoryFrame environment={ENVIRONMENT} parameters={Story.parameters}>
            <Story />
          </StoryFrame>
        </Device>,
      ),
    );
  },
};
