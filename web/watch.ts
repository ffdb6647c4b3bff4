import './base.css';
import './watch.css';

import {
  Armchair,
  CircleCheck,
  Clock,
  CloudOff,
  Flag,
  Footprints,
  Link2Off,
  LoaderCircle,
  Pause,
  TriangleAlert,
  Undo2,
  WifiOff,
  type IconNode,
} from 'lucide';
import { createHttpClient, createShares } from '../src/api';
import {
  describeLiveWalk,
  describeOutcome,
  VIEWER_REFRESH_INTERVAL_MS,
  type ViewerOutcome,
  type WalkerStatus,
} from '../src/features/sharing/viewer/describeViewer';
import {
  followShare,
  INITIAL_VIEWER_STATE,
  type LiveViewerState,
  type ViewerState,
} from '../src/features/sharing/viewer/followShare';
import { systemClock } from '../src/platform/native/clock';
import {
  getElement,
  setIcon,
  setText,
  setTone,
  subscribeToVisibility,
} from './dom';
import { applyTheme } from './theme';
import { createWalkMap, type WalkMap } from './walkMap';

const ICONS: Record<WalkerStatus | ViewerOutcome, IconNode> = {
  notStarted: Clock,
  moving: Footprints,
  stationary: Armchair,
  paused: Pause,
  returning: Undo2,
  noSignal: WifiOff,
  outdated: CloudOff,
  loading: LoaderCircle,
  arrived: CircleCheck,
  ended: Flag,
  revoked: Link2Off,
  expired: Clock,
  abandoned: TriangleAlert,
  unknown: Link2Off,
  unreachable: CloudOff,
};

let viewerState = INITIAL_VIEWER_STATE;
let walkMap: WalkMap | null = null;

function renderLiveWalk(state: LiveViewerState): void {
  const walk = describeLiveWalk(state, systemClock.now());
  document.title = `${walk.label} · ${walk.title}`;
  setText('title', walk.title);
  setTone('status', walk.tone);
  setIcon('status-icon', ICONS[walk.status]);
  setText('status-label', walk.label);
  setText('update', walk.updateText);
  setText('message', walk.connectionText ? null : walk.message);
  setText('connection', walk.connectionText);
  walkMap ??= createWalkMap();
  walkMap.showShare(state.share, walk.isPositionStale);
}

function renderOutcome(state: Exclude<ViewerState, LiveViewerState>): void {
  const { outcome, tone, title, message } = describeOutcome(state);
  document.title = title;
  walkMap?.remove();
  walkMap = null;
  getElement('outcome').dataset.outcome = outcome;
  setTone('outcome', tone);
  setIcon('outcome-icon', ICONS[outcome]);
  setText('outcome-title', title);
  setText('outcome-message', message);
}

function renderPage(): void {
  getElement('live').hidden = viewerState.phase !== 'live';
  getElement('outcome').hidden = viewerState.phase === 'live';
  if (viewerState.phase === 'live') {
    renderLiveWalk(viewerState);
  } else {
    renderOutcome(viewerState);
  }
}

const [, , shareId] = location.pathname.split('/');
const shares = createShares(createHttpClient(location.origin));

applyTheme();
renderPage();
followShare(
  {
    shares,
    clock: systemClock,
    appVisibility: { subscribe: subscribeToVisibility },
  },
  shareId,
  state => {
    viewerState = state;
    renderPage();
  },
);
systemClock.setInterval(
  () => viewerState.phase === 'live' && renderPage(),
  VIEWER_REFRESH_INTERVAL_MS,
);
