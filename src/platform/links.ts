import type { Unsubscribe } from './common';

export interface Links {
  /** The deep link that launched the app, if any. */
  getInitialUrl(): Promise<string | null>;
  /** Deep links that arrive while the app is running. */
  subscribeToUrls(listener: (url: string) => void): Unsubscribe;
  /** Opens `url` in another app. Rejects when no app handles it. */
  openUrl(url: string): Promise<void>;
  /** Opens the dialler with `phoneNumber`, which may contain spaces and punctuation. */
  callPhone(phoneNumber: string): Promise<void>;
  /** Opens this app's page in the system settings, where a blocked permission can be granted. */
  openSettings(): Promise<void>;
}

export interface SharedFile {
  fileName: string;
  mimeType: string;
  text: string;
}

/** The system share sheet. Dismissing it is not an error. */
export interface ShareSheet {
  shareText(message: string): Promise<void>;
  shareFile(file: SharedFile): Promise<void>;
  /** Deletes the copy that `shareFile` left on the device. */
  removeSharedFiles(): Promise<void>;
}
