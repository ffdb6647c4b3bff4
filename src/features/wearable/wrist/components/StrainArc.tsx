import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';

// In a 100-unit square. The arc leaves the bottom of the bezel free for the buttons.
const RADIUS = 48;
const STROKE_WIDTH = 2.4;
const SWEEP_DEG = 240;

function getArcPoint(fraction: number): string {
  const angle = ((fraction - 0.5) * SWEEP_DEG * Math.PI) / 180;
  return `${50 + RADIUS * Math.sin(angle)} ${50 - RADIUS * Math.cos(angle)}`;
}

function getArcPath(fraction: number): string {
  const largeArcFlag = fraction * SWEEP_DEG > 180 ? 1 : 0;
  return `M ${getArcPoint(0)} A ${RADIUS} ${RADIUS} 0 ${largeArcFlag} 1 ${getArcPoint(fraction)}`;
}

/** Draws `strain`, from 0 to 100, along the bezel. */
export function StrainArc({
  strain,
  color,
}: {
  strain: number;
  color: string;
}) {
  const stroke = {
    stroke: color,
    strokeWidth: STROKE_WIDTH,
    strokeLinecap: 'round',
    fill: 'none',
  } as const;
  return (
    <View aria-hidden style={[StyleSheet.absoluteFill, styles.overlay]}>
      <Svg width="100%" height="100%" viewBox="0 0 100 100">
        <Path d={getArcPath(1)} {...stroke} strokeOpacity={0.25} />
        {strain > 0 && <Path d={getArcPath(strain / 100)} {...stroke} />}
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  overlay: { pointerEvents: 'none' },
});
