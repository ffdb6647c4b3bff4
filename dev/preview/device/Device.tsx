import './device.css';

import type { ReactNode } from 'react';
import { useWindowDimensions } from 'react-native';
import {
  SafeAreaFrameContext,
  SafeAreaInsetsContext,
} from 'react-native-safe-area-context';

const INSETS = { top: 47, bottom: 34, left: 0, right: 0 };

/** Gives its children the safe area of a phone with a notch, and draws what occupies the insets. */
export function Device({ children }: { children: ReactNode }) {
  const { width, height } = useWindowDimensions();
  return (
    <SafeAreaFrameContext value={{ x: 0, y: 0, width, height }}>
      <SafeAreaInsetsContext value={INSETS}>{children}</SafeAreaInsetsContext>
      <div className="camera-cutout" aria-hidden />
      <div className="home-indicator" aria-hidden />
    </SafeAreaFrameContext>
  );
}
