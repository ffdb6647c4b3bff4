import { useStore } from 'zustand';
import { useNow, useServices } from '../../../services';
import { useRequestSignIn, useSession } from '../../auth';
import { getBlockedEnd, getShareStore } from '../shareStore';
import { UnclosedLinkBannerView } from './UnclosedLinkBanner.view';

/** Shown while a share is over on the device, but cannot be ended on the server with the current session. */
export function UnclosedLinkBanner() {
  const store = getShareStore(useServices());
  const requestSignIn = useRequestSignIn();
  const session = useSession();
  const nowMs = useNow();
  const blockedEnd = useStore(store, ({ state }) =>
    getBlockedEnd(state, session),
  );
  const forbiddenEnd = useStore(store, current => current.forbiddenEnd);
  const end = blockedEnd ?? forbiddenEnd;
  if (!end || end.expiresAtMs <= nowMs) {
    return null;
  }
  return (
    <UnclosedLinkBannerView
      cause={blockedEnd ? 'signedOut' : 'otherAccount'}
      expiresAtMs={end.expiresAtMs}
      onSignIn={() => requestSignIn('closeShare')}
      onDismiss={() => store.setState({ forbiddenEnd: null })}
    />
  );
}
