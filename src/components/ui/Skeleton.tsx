import { useEffect } from 'react';
import type { DimensionValue, StyleProp, ViewStyle } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useReducedMotion,
  useSharedValue,
  withRepeat,
  withTiming,
} from 'react-native-reanimated';
import { useTheme } from '../../theme';

const PULSE_DURATION_MS = 800;
const PULSE_MIN_OPACITY = 0.45;

interface SkeletonProps {
  width?: DimensionValue;
  height?: number;
  borderRadius?: number;
  style?: StyleProp<ViewStyle>;
}

/** A pulsing block in the shape of content that is loading. */
export function Skeleton({
  width = '100%',
  height = 16,
  borderRadius = 8,
  style,
}: SkeletonProps) {
  const { colors } = useTheme();
  const isMotionReduced = useReducedMotion();
  const opacity = useSharedValue(1);

  useEffect(() => {
    if (!isMotionReduced) {
      opacity.value = withRepeat(
        withTiming(PULSE_MIN_OPACITY, { duration: PULSE_DURATION_MS }),
        -1,
        true,
      );
    }
  }, [isMotionReduced, opacity]);

  const pulseStyle = useAnimatedStyle(() => ({ opacity: opacity.value }));
  return (
    <Animated.View
      aria-hidden
      style={[
        { width, height, borderRadius, backgroundColor: colors.track },
        pulseStyle,
        style,
      ]}
    />
  );
}
