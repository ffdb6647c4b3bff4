import type {
  ApiError,
  LocationPing,
  ShareEndReason,
  ShareRequest,
  Shares,
  ShareStreamListener,
} from '../../../src/api';
import { createApiError } from './accounts';

export interface FakeShare extends ShareRequest {
  id: string;
  /** In order of arrival. */
  pings: LocationPing[];
  endReason: ShareEndReason | null;
}

export interface FakeShares extends Shares {
  records: FakeShare[];
  /** While set, every request rejects with it. */
  error: ApiError | null;
  /** The open streams. They receive only the events that a test sends them. */
  streams: Set<ShareStreamListener>;
}

const EXPIRES_AT = '2099-01-01T00:00:00Z';

export function createFakeShares(): FakeShares {
  function getLiveRecord(shareId: string): FakeShare {
    if (shares.error) {
      throw shares.error;
    }
    const record = shares.records.find(({ id }) => id === shareId);
    if (!record) {
      throw createApiError('not_found');
    }
    if (record.endReason) {
      throw createApiError('share_ended', { endReason: record.endReason });
    }
    return record;
  }

  const shares: FakeShares = {
    records: [],
    error: null,
    streams: new Set(),
    async createShare(_sessionToken, request) {
      if (shares.error) {
        throw shares.error;
      }
      const id = `share-${shares.records.length + 1}`;
      shares.records.push({ ...request, id, pings: [], endReason: null });
      return {
        id,
        expiresAt: EXPIRES_AT,
        url: `https://dapple.example/watch/${id}`,
      };
    },
    async addPing(_sessionToken, shareId, ping) {
      getLiveRecord(shareId).pings.push(ping);
    },
    async replaceRoute(_sessionToken, shareId, polyline) {
      getLiveRecord(shareId).polyline = polyline;
    },
    async endShare(_sessionToken, shareId, reason) {
      getLiveRecord(shareId).endReason = reason;
    },
    async revokeShare(_sessionToken, shareId) {
      getLiveRecord(shareId).endReason = 'revoked';
    },
    async getShare(shareId) {
      const { polyline, pings, displayName = '' } = getLiveRecord(shareId);
      return {
        status: 'live',
        polyline,
        displayName,
        lastPing: pings.at(-1) ?? null,
        expiresAt: EXPIRES_AT,
      };
    },
    streamShare(_shareId, listener) {
      shares.streams.add(listener);
      return () => {
        shares.streams.delete(listener);
      };
    },
  };
  return shares;
}
