import { useMutation } from '@tanstack/react-query';
import { useState, type ReactNode } from 'react';
import { getApiErrorCode } from '../../../api';
import { showToast } from '../../../components/ui';
import { t } from '../../../i18n';
import { useServices } from '../../../services';
import { deleteLocalData } from '../../../storage';
import { deleteAccount, registerPasskey, signOut } from '../account';
import { getAuthFailure } from '../authFailure';
import { useSession } from '../sessionStore';
import { useRequestSignIn } from '../signInRequest';
import { AccountSettingsView } from './AccountSettingsSection.view';

/** `children` go under the section's heading. */
export function AccountSettingsSection({ children }: { children?: ReactNode }) {
  const services = useServices();
  const session = useSession();
  const requestSignIn = useRequestSignIn();
  const [isConfirmingDeletion, setIsConfirmingDeletion] = useState(false);
  const [shouldDeleteLocalData, setShouldDeleteLocalData] = useState(false);

  const passkeyRegistration = useMutation({
    mutationFn: () => registerPasskey(services),
    onSuccess: () => showToast({ message: t('auth:account.passkeyAdded') }),
    onError(error) {
      const failure = getAuthFailure(error);
      if (getApiErrorCode(error) === 'unauthorized') {
        requestSignIn('general');
      } else if (failure) {
        showToast({ message: t(`auth:failures.${failure}`), isError: true });
      }
    },
  });

  const signingOut = useMutation({
    mutationFn: () => signOut(services),
    onSuccess: isSignedOut =>
      showToast(
        isSignedOut
          ? { message: t('auth:account.signedOut') }
          : {
              message: t('auth:account.signOutBlocked'),
              isError: true,
              isLong: true,
            },
      ),
  });

  const deletion = useMutation({
    async mutationFn() {
      await deleteAccount(services);
      setIsConfirmingDeletion(false);
      if (!shouldDeleteLocalData) {
        showToast({ message: t('auth:account.deleted') });
      } else if (await deleteLocalData(services)) {
        showToast({ message: t('auth:account.deletedWithData') });
      } else {
        showToast({
          message: t('auth:account.dataDeletionFailed'),
          isError: true,
          isLong: true,
        });
      }
    },
    onError(error) {
      if (getApiErrorCode(error) === 'unauthorized') {
        setIsConfirmingDeletion(false);
        requestSignIn('deleteAccount', confirmDeletion);
      }
    },
  });

  function confirmDeletion() {
    deletion.reset();
    setShouldDeleteLocalData(false);
    setIsConfirmingDeletion(true);
  }

  return (
    <AccountSettingsView
      email={session?.email ?? null}
      canUsePasskey={services.passkeys.isSupported()}
      isAddingPasskey={passkeyRegistration.isPending}
      isSigningOut={signingOut.isPending}
      isConfirmingDeletion={isConfirmingDeletion}
      isDeleting={deletion.isPending}
      deletionFailure={getAuthFailure(deletion.error)}
      shouldDeleteLocalData={shouldDeleteLocalData}
      onSignIn={() => requestSignIn('general')}
      onAddPasskey={() => passkeyRegistration.mutate()}
      onSignOut={() => signingOut.mutate()}
      onRequestDeletion={() =>
        session
          ? confirmDeletion()
          : requestSignIn('deleteAccount', confirmDeletion)
      }
      onShouldDeleteLocalDataChange={setShouldDeleteLocalData}
      onDelete={() => deletion.mutate()}
      onCancelDeletion={() => setIsConfirmingDeletion(false)}
    >
      {children}
    </AccountSettingsView>
  );
}
