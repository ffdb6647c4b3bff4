import { readdirSync } from 'node:fs';
import { join } from 'node:path';
import { act, render, screen } from '@testing-library/react-native';
import type { ComponentType } from 'react';
import { StoryFrame, type StoryParameters } from '../dev/storybook/StoryFrame';
import { composeStories } from '@storybook/react';

type Story = ComponentType & { parameters: StoryParameters };

const SOURCE_DIRECTORY = join(__dirname, '../src');

const storyPaths = readdirSync(SOURCE_DIRECTORY, {
  recursive: true,
  encoding: 'utf8',
}).filter(path => path.endsWith('.stories.tsx'));

beforeEach(() => jest.useFakeTimers());

// The screenshots use react-native-web. This renders the same stories with React Native's own components.
describe.each(storyPaths)('%s', path => {
  const stories = Object.entries<Story>(
    composeStories(require(join(SOURCE_DIRECTORY, path))),
  );

  test.each(stories)(
    '%s renders with no text outside a Text element',
    async (_name, Story) => {
      render(
        <StoryFrame environment={{}} parameters={Story.parameters}>
          <Story />
        </StoryFrame>,
        { unstable_validateStringsRenderedWithinText: true },
      );
      await act(() => jest.advanceTimersByTimeAsync(100));

      expect(screen.toJSON()).not.toBeNull();
    },
  );
});
