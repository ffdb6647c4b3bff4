import type { AxiosInstance } from 'axios';
import type { Unsubscribe } from '../platform';
import { authorizeRequest } from './httpClient';
import type {
  CreatedShare,
  LiveShare,
  LocationPing,
  ShareEvent,
  ShareRequest,
  WalkEndReason,
} from './types';

export interface ShareStreamListener {
  onEvent(event: ShareEvent): void;
  /** The connection failed or was lost. Not called after unsubscribing. */
  onClose(): void;
}

export interface Shares {
  createShare(
    sessionToken: string,
    request: ShareRequest,
  ): Promise<CreatedShare>;
  addPing(
    sessionToken: string,
    shareId: string,
    ping: LocationPing,
  ): Promise<void>;
  replaceRoute(
    sessionToken: string,
    shareId: string,
    polyline: string,
  ): Promise<void>;
  endShare(
    sessionToken: string,
    shareId: string,
    reason: WalkEndReason,
  ): Promise<void>;
  revokeShare(sessionToken: string, shareId: string): Promise<void>;
  getShare(shareId: string): Promise<LiveShare>;
  /** Opens one WebSocket. The caller reconnects. */
  streamShare(shareId: string, listener: ShareStreamListener): Unsubscribe;
}

function getSharePath(shareId: string): string {
  return `/shares/${encodeURIComponent(shareId)}`;
}

export function createShares(http: AxiosInstance): Shares {
  return {
    createShare: async (sessionToken, request) =>
      (await http.post('/shares', request, authorizeRequest(sessionToken)))
        .data,
    addPing: (sessionToken, shareId, ping) =>
      http.post(
        `${getSharePath(shareId)}/pings`,
        ping,
        authorizeRequest(sessionToken),
      ),
    replaceRoute: (sessionToken, shareId, polyline) =>
      http.put(
        `${getSharePath(shareId)}/route`,
        { polyline },
        authorizeRequest(sessionToken),
      ),
    endShare: (sessionToken, shareId, reason) =>
      http.post(
        `${getSharePath(shareId)}/end`,
        { reason },
        authorizeRequest(sessionToken),
      ),
    revokeShare: (sessionToken, shareId) =>
      http.delete(getSharePath(shareId), authorizeRequest(sessionToken)),
    getShare: async shareId => (await http.get(getSharePath(shareId))).data,
    streamShare(shareId, listener) {
      const url = http.getUri({ url: `${getSharePath(shareId)}/live` });
      const socket = new WebSocket(url.replace(/^http/, 'ws'));
      socket.onmessage = message => listener.onEvent(JSON.parse(message.data));
      socket.onclose = () => listener.onClose();
      return () => {
        socket.onmessage = null;
        socket.onclose = null;
        socket.close();
      };
    },
  };
}
