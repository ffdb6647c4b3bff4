import { useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';
import { useStore } from 'zustand';
import { showToast } from '../../../components/ui';
import { t } from '../../../i18n';
import { useServices } from '../../../services';
import { useSignIn } from '../hooks/useSignIn';
import { useSession } from '../sessionStore';
import {
  DEFAULT_SIGN_IN_REQUEST,
  getSignInRequestStore,
} from '../signInRequest';
import { SignInView } from './SignInScreen.view';

/** Closes as soon as there is a session, which returns to the screen that asked for one. */
export function SignInScreen({ token }: { token?: string }) {
  const navigation = useNavigation();
  const requestStore = getSignInRequestStore(useServices());
  const purpose = useStore(requestStore, request => request.purpose);
  const email = useSession()?.email;
  const form = useSignIn(token);

  useEffect(() => {
    if (email !== undefined) {
      const { onSignedIn } = requestStore.getState();
      showToast({ message: t('auth:signedIn', { email }) });
      navigation.goBack();
      onSignedIn?.();
    }
  }, [email, navigation, requestStore]);
  useEffect(
    () => () => requestStore.setState(DEFAULT_SIGN_IN_REQUEST),
    [requestStore],
  );

  return <SignInView {...form} purpose={purpose} onBack={navigation.goBack} />;
}
