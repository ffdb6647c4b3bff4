import { useEffect } from 'react';
import { ErrorBoundary, type FallbackProps } from 'react-error-boundary';
import { StatusBar } from 'react-native';
import { useStore } from 'zustand';
import { RootNavigator } from '../navigation/RootNavigator';
import type { Services } from '../services';
import { useTheme } from '../theme';
import { AppProviders } from './AppProviders';
import { ErrorScreen } from './ErrorScreen';
import { getStartupStore, startApp } from './startApp';

interface AppProps {
  /** The entry point also passes this object to `startApp`. */
  services: Services;
  /** Called once there is a screen to show, so that the launch screen can go. */
  onFirstScreen?: () => void;
}

function renderErrorScreen({ resetErrorBoundary }: FallbackProps) {
  return <ErrorScreen onRetry={resetErrorBoundary} />;
}

export function App({ services, onFirstScreen }: AppProps) {
  const { isDark } = useTheme();
  const status = useStore(getStartupStore(services), state => state.status);
  const hasScreen = status === 'ready' || status === 'failed';

  useEffect(() => {
    if (hasScreen) {
      onFirstScreen?.();
    }
  }, [hasScreen, onFirstScreen]);

  return (
    <ErrorBoundary fallbackRender={renderErrorScreen}>
      <StatusBar barStyle={isDark ? 'light-content' : 'dark-content'} />
      <AppProviders services={services}>
        {status === 'ready' && <RootNavigator />}
        {status === 'failed' && (
          <ErrorScreen onRetry={() => startApp(services)} />
        )}
      </AppProviders>
    </ErrorBoundary>
  );
}
