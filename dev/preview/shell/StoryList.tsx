import { useEffect, useState } from 'react';
import type { StoriesHandle } from '../stories/handle';

const VISIBLE_ROW_COUNT = 34;

export function StoryList({ handle }: { handle: StoriesHandle }) {
  const [storyIds, setStoryIds] = useState<string[]>([]);
  useEffect(() => {
    handle.listIds().then(ids => {
      setStoryIds(ids);
      return handle.showStory(ids[0]);
    });
  }, [handle]);
  return (
    <select
      aria-label="Story"
      className="story-list"
      size={VISIBLE_ROW_COUNT}
      onChange={event => handle.showStory(event.target.value)}
    >
      {storyIds.map(id => (
        <option key={id}>{id}</option>
      ))}
    </select>
  );
}
