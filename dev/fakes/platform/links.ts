import { createEmitter } from '../../../src/lib/emitter';
import type { Links, SharedFile, ShareSheet } from '../../../src/platform';

export interface FakeLinks extends Links {
  initialUrl: string | null;
  openedUrls: string[];
  calledNumbers: string[];
  openSettingsCount: number;
  /** Delivers a deep link to the running app. */
  emitUrl(url: string): void;
}

export function createFakeLinks(): FakeLinks {
  const incomingUrls = createEmitter<string>();
  const links: FakeLinks = {
    initialUrl: null,
    openedUrls: [],
    calledNumbers: [],
    openSettingsCount: 0,
    emitUrl: incomingUrls.emit,
    subscribeToUrls: incomingUrls.subscribe,
    getInitialUrl: async () => links.initialUrl,
    async openUrl(url) {
      links.openedUrls.push(url);
    },
    async callPhone(phoneNumber) {
      links.calledNumbers.push(phoneNumber);
    },
    async openSettings() {
      links.openSettingsCount += 1;
    },
  };
  return links;
}

export interface FakeShareSheet extends ShareSheet {
  sharedTexts: string[];
  sharedFiles: SharedFile[];
}

export function createFakeShareSheet(): FakeShareSheet {
  const shareSheet: FakeShareSheet = {
    sharedTexts: [],
    sharedFiles: [],
    async shareText(message) {
      shareSheet.sharedTexts.push(message);
    },
    async shareFile(file) {
      shareSheet.sharedFiles.push(file);
    },
    async removeSharedFiles() {
      shareSheet.sharedFiles.length = 0;
    },
  };
  return shareSheet;
}
