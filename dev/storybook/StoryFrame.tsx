import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { useState, type ReactNode } from 'react';
import { AppProviders } from '../../src/app/AppProviders';
import { Screen } from '../../src/components/ui';
import type { ProfileChanges } from '../../src/features/profile';
import { TabBar } from '../../src/navigation/TabBar';
import type { TabName } from '../../src/navigation/types';
import { createFakeServices, type FakeServices } from '../fakes/services';

/** The `parameters` that a story or its meta can set. */
export interface StoryParameters {
  /** `padded` places a component on a scrolling screen. The default fills the window. */
  layout?: string;
  /** Draws the tab bar below the story, with this tab selected. */
  tab?: TabName;
  profile?: ProfileChanges;
  /** Arranges the fakes and the stores before the story renders. */
  prepareServices?: (services: FakeServices) => void;
}

/** The services that differ between the browser, the phone and Jest. */
export type StoryEnvironment = Partial<
  Pick<FakeServices, 'serverUrl' | 'MapView'>
>;

interface StoryFrameProps {
  environment: StoryEnvironment;
  parameters: StoryParameters;
  children: ReactNode;
}

const TAB_BAR_HEIGHT = 56;

export function StoryFrame({
  environment,
  parameters,
  children,
}: StoryFrameProps) {
  const { layout, tab, profile, prepareServices } = parameters;
  const [services] = useState(() => {
    const fakes = createFakeServices({ ...environment, profile });
    prepareServices?.(fakes);
    return fakes;
  });
  return (
    <AppProviders services={services}>
      <BottomTabBarHeightContext value={tab && TAB_BAR_HEIGHT}>
        {layout === 'padded' ? <Screen>{children}</Screen> : children}
      </BottomTabBarHeightContext>
      {tab && <TabBar selectedTab={tab} onSelect={() => {}} />}
    </AppProviders>
  );
}
