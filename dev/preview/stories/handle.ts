/** The stories page's `window.stories`, used by the preview shell and the screenshot script. */
export interface StoriesHandle {
  listIds(): Promise<string[]>;
  showStory(id: string): Promise<void>;
}

declare global {
  interface Window {
    stories: StoriesHandle;
  }
}
