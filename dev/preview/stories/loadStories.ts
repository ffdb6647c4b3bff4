import { composeStories } from '@storybook/react';
import type { ComponentType } from 'react';
import type { StoryParameters } from '../../storybook/StoryFrame';

type StoryModule = Parameters<typeof composeStories>[0];

export type Story = ComponentType & { id: string; parameters: StoryParameters };

const storyModules = import.meta.glob<StoryModule>(
  '../../../src/**/*.stories.tsx',
);

/** Loads the stories of the files whose path matches `filePattern`, a case-insensitive regular expression. */
export async function loadStories(filePattern: string): Promise<Story[]> {
  const paths = Object.keys(storyModules).filter(path =>
    new RegExp(filePattern, 'i').test(path),
  );
  const modules = await Promise.all(paths.map(path => storyModules[path]()));
  return modules.flatMap(module =>
    Object.values<Story>(composeStories(module)),
  );
}
