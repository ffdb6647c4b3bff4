import { useMutation } from '@tanstack/react-query';
import { getApiErrorCode } from '../../../api';
import { useServices } from '../../../services';
import { useRequestSignIn } from '../../auth';
import type { Audience } from '../core/shareState';
import { createShare, sendShareLink } from '../shareActions';

export type ShareFailure = 'unreachable' | 'unknown';

function getShareFailure(error: unknown): ShareFailure | null {
  const code = getApiErrorCode(error);
  if (error === null || code === 'unauthorized') {
    return null;
  }
  return code === 'unreachable' ? code : 'unknown';
}

/** Creates a link and opens the share sheet. Without a valid session it opens Sign-in, and the user confirms again. */
export function useCreateShare(plannedPolyline?: string) {
  const services = useServices();
  const requestSignIn = useRequestSignIn();
  const { mutate, isPending, error } = useMutation({
    mutationFn: (audience: Audience) =>
      createShare(services, audience, plannedPolyline),
    onSuccess: () => sendShareLink(services),
  });
  return {
    isCreating: isPending,
    failure: getShareFailure(error),
    createLink(audience: Audience) {
      if (!isPending) {
        mutate(audience, {
          onError: cause =>
            getApiErrorCode(cause) === 'unauthorized' && requestSignIn('share'),
        });
      }
    },
  };
}
