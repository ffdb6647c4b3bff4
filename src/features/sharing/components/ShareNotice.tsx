import { useState } from 'react';
import { useRequestSignIn } from '../../auth';
import type { ShareState } from '../core/shareState';
import { useCreateShare } from '../hooks/useCreateShare';
import { useShareState, useShareStatus, type ShareStatus } from '../shareStore';
import { ShareNoticeView, type ShareNoticeViewProps } from './ShareNotice.view';

function getNotice(
  { share, lapseReason }: ShareState,
  status: ShareStatus,
): ShareNoticeViewProps['notice'] | null {
  if (status === 'signedOut') {
    return { type: 'signedOut' };
  }
  if (share?.isExpiring) {
    return { type: 'expiring', expiresAtMs: share.expiresAtMs };
  }
  return lapseReason && { type: lapseReason };
}

function DismissibleNotice({ notice }: Pick<ShareNoticeViewProps, 'notice'>) {
  const requestSignIn = useRequestSignIn();
  const audience = useShareState(state => state.audience);
  const { createLink, isCreating, failure } = useCreateShare();
  const [isDismissed, setIsDismissed] = useState(false);
  return isDismissed ? null : (
    <ShareNoticeView
      notice={notice}
      isCreating={isCreating}
      failure={failure}
      onSignIn={() => requestSignIn('share')}
      onRenew={() => createLink(audience)}
      onDismiss={() => setIsDismissed(true)}
    />
  );
}

/** The banner in Navigation for a share that needs the user. It opens no screen by itself. */
export function ShareNotice() {
  const notice = getNotice(
    useShareState(state => state),
    useShareStatus(),
  );
  return notice && <DismissibleNotice key={notice.type} notice={notice} />;
}
