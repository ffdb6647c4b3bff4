import { useNavigation } from '@react-navigation/native';
import { createStore } from 'zustand';
import { memoizePerServices, useServices } from '../../services';

export type SignInPurpose =
  'share' | 'closeShare' | 'deleteAccount' | 'general';

interface SignInRequest {
  purpose: SignInPurpose;
  /** Continues what the user was doing, after the sign-in screen has closed. */
  onSignedIn: (() => void) | null;
}

export const DEFAULT_SIGN_IN_REQUEST: SignInRequest = {
  purpose: 'general',
  onSignedIn: null,
};

/** Not route parameters, because opening the mailed link replaces those. */
export const getSignInRequestStore = memoizePerServices(() =>
  createStore(() => DEFAULT_SIGN_IN_REQUEST),
);

/** Returns a function that opens Sign-in above the current screen. */
export function useRequestSignIn() {
  const services = useServices();
  const navigation = useNavigation();
  return (purpose: SignInPurpose, onSignedIn: (() => void) | null = null) => {
    getSignInRequestStore(services).setState({ purpose, onSignedIn });
    navigation.navigate('SignIn');
  };
}
