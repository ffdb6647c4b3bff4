import { composeStories } from '@storybook/react';
import { act, render, screen } from '@testing-library/react-native';
import { readdirSync } from 'node:fs';
import { join } from 'node:path';
import type { ComponentType } from 'react';
import { StoryFrame, type StoryParameters } from '../dev/storybook/StoryFrame';

type Story = ComponentType & { parameters: StoryParameters };

const TEXT_HOST_TYPES = ['Text', 'TextInput'];
const SOURCE_DIRECTORY = join(__dirname, '../src');

const storyPaths = readdirSync(SOURCE_DIRECTORY, {
  recursive: true,
  encoding: 'utf8',
}).filter(path => path.endsWith('.stories.tsx'));

/** Text outside a Text element is an error on a phone, while a browser draws it. */
function findStrayTexts(element: typeof screen.root): string[] {
  if (TEXT_HOST_TYPES.includes(String(element.type))) {
    return [];
  }
  return element.children.flatMap((child: string | typeof screen.root) =>
    typeof child === 'string' ? [child] : findStrayTexts(child),
  );
}

beforeEach(() => jest.useFakeTimers());

// The screenshots use react-native-web. This renders the same stories with React Native's own components.
describe.each(storyPaths)('%s', path => {
  const stories = Object.entries(
    composeStories(require(join(SOURCE_DIRECTORY, path))) as Record<
      string,
      Story
    >,
  );

  test.each(stories)(
    '%s renders with no text outside a Text element',
    async (_name, Story) => {
      render(
        <StoryFrame environment={{}} parameters={Story.parameters}>
          <Story />
        </StoryFrame>,
      );
      await act(() => jest.advanceTimersByTimeAsync(100));

      expect(findStrayTexts(screen.root)).toEqual([]);
    },
  );
});
