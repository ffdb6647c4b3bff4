import { useState } from 'react';
import { useStore } from 'zustand';
import { WristAppView, type WalkPage } from './WristApp.view';
import type { WristController } from './wristController';

export function WristApp({ controller }: { controller: WristController }) {
  const state = useStore(controller.store);
  const walkId = state.snapshot?.walk?.id;
  // A page belongs to the walk that it was opened in, so the next walk starts on its figures.
  const [opened, setOpened] = useState<{
    walkId?: string;
    page: WalkPage;
  } | null>(null);

  return (
    <WristAppView
      {...state}
      page={opened && opened.walkId === walkId ? opened.page : 'figures'}
      onPageChange={page => setOpened({ walkId, page })}
      onAction={action => {
        setOpened(null);
        controller.sendAction(action);
      }}
      onDismissNotice={controller.dismissNotice}
    />
  );
}
