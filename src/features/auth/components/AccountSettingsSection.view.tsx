import KeyRound from 'lucide-react-native/icons/key-round';
import LogIn from 'lucide-react-native/icons/log-in';
import LogOut from 'lucide-react-native/icons/log-out';
import UserRound from 'lucide-react-native/icons/user-round';
import UserRoundX from 'lucide-react-native/icons/user-round-x';
import type { ReactNode } from 'react';
import { ActivityIndicator } from 'react-native';
import {
  Banner,
  ConfirmDialog,
  ListCard,
  ListRow,
  SectionHeader,
  SwitchRow,
} from '../../../components/ui';
import { useTranslation } from '../../../i18n';
import { useTheme } from '../../../theme';
import type { AuthFailure } from '../authFailure';

export interface AccountSettingsViewProps {
  /** Null when signed out. */
  email: string | null;
  canUsePasskey: boolean;
  isAddingPasskey: boolean;
  isSigningOut: boolean;
  isConfirmingDeletion: boolean;
  isDeleting: boolean;
  deletionFailure: AuthFailure | null;
  shouldDeleteLocalData: boolean;
  onSignIn: () => void;
  onAddPasskey: () => void;
  onSignOut: () => void;
  onRequestDeletion: () => void;
  onShouldDeleteLocalDataChange: (shouldDelete: boolean) => void;
  onDelete: () => void;
  onCancelDeletion: () => void;
  children?: ReactNode;
}

export function AccountSettingsView(props: AccountSettingsViewProps) {
  const { email, deletionFailure, shouldDeleteLocalData } = props;
  const { t } = useTranslation('auth');
  const { colors } = useTheme();
  const isSignedIn = email !== null;

  function getActionProps(isPending: boolean, onPress: () => void) {
    return isPending
      ? { trailing: <ActivityIndicator color={colors.primary} /> }
      : { onPress };
  }

  return (
    <>
      <SectionHeader title={t('account.title')} />
      {props.children}
      <ListCard>
        {isSignedIn ? (
          <ListRow
            icon={UserRound}
            iconTone="primary"
            title={email}
            subtitle={t('account.signedIn')}
          />
        ) : (
          <ListRow
            icon={LogIn}
            title={t('account.signIn')}
            subtitle={t('account.signInHint')}
            onPress={props.onSignIn}
          />
        )}
        {isSignedIn && props.canUsePasskey && (
          <ListRow
            icon={KeyRound}
            title={t('account.addPasskey')}
            subtitle={t('account.addPasskeyHint')}
            {...getActionProps(props.isAddingPasskey, props.onAddPasskey)}
          />
        )}
        {isSignedIn && (
          <ListRow
            icon={LogOut}
            title={t('account.signOut')}
            {...getActionProps(props.isSigningOut, props.onSignOut)}
          />
        )}
        <ListRow
          icon={UserRoundX}
          tone="danger"
          title={t('account.delete')}
          onPress={props.onRequestDeletion}
        />
      </ListCard>
      <ConfirmDialog
        isVisible={props.isConfirmingDeletion && isSignedIn}
        title={t('account.confirm.title')}
        message={t('account.confirm.message', { email: email ?? '' })}
        confirmLabel={t('account.delete')}
        isDestructive
        isLoading={props.isDeleting}
        onConfirm={props.onDelete}
        onCancel={props.onCancelDeletion}
      >
        <ListCard>
          <SwitchRow
            title={t('account.confirm.localData')}
            subtitle={t(
              shouldDeleteLocalData
                ? 'account.confirm.localDataDeleted'
                : 'account.confirm.localDataKept',
            )}
            value={shouldDeleteLocalData}
            disabled={props.isDeleting}
            onValueChange={props.onShouldDeleteLocalDataChange}
          />
        </ListCard>
        {deletionFailure && (
          <Banner tone="danger" message={t(`failures.${deletionFailure}`)} />
        )}
      </ConfirmDialog>
    </>
  );
}
