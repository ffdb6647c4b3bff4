import { BottomSheetModalProvider } from '@gorhom/bottom-sheet';
import { NavigationContainer } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { ToastHost } from '../components/ui';
import { getNavigationRef } from '../navigation/navigationRef';
import { ServicesProvider, type Services } from '../services';
import { getNavigationTheme, useTheme } from '../theme';

interface AppProvidersProps {
  services: Services;
  children: ReactNode;
}

/** The context that every screen needs. The entry point supplies the safe-area provider above it. */
export function AppProviders({ services, children }: AppProvidersProps) {
  const theme = useTheme();
  return (
    <GestureHandlerRootView
      style={[styles.root, { backgroundColor: theme.colors.background }]}
    >
      <ServicesProvider services={services}>
        <NavigationContainer
          ref={getNavigationRef(services)}
          theme={getNavigationTheme(theme)}
        >
          <BottomSheetModalProvider>{children}</BottomSheetModalProvider>
        </NavigationContainer>
        <ToastHost />
      </ServicesProvider>
    </GestureHandlerRootView>
  );
}

const styles = StyleSheet.create({ root: { flex: 1 } });
