export { subscribeToAccount } from './account';
export { AccountSettingsSection } from './components/AccountSettingsSection';
export { SignInScreen } from './screens/SignInScreen';
export {
  callWithSession,
  getSession,
  getSessionStore,
  loadSession,
  setSession,
  useSession,
} from './sessionStore';
export { useRequestSignIn } from './signInRequest';
