import Svg, { Circle, Path, Rect } from 'react-native-svg';
import { useTheme } from '../../../theme';

/** A wrist sensor that shows a pulse, or a broken line when `isActive` is false. */
export function SensorIllustration({ isActive }: { isActive: boolean }) {
  const { colors } = useTheme();
  const accent = isActive ? colors.primaryFill : colors.borderStrong;
  return (
    <Svg width={200} height={168} viewBox="0 0 200 168" aria-hidden>
      <Circle
        cx={100}
        cy={84}
        r={82}
        fill={isActive ? colors.primaryTint : colors.track}
      />
      <Rect
        x={80}
        y={18}
        width={40}
        height={132}
        rx={16}
        fill={isActive ? colors.primarySoft : colors.borderStrong}
      />
      <Circle
        cx={100}
        cy={84}
        r={38}
        fill={colors.card}
        stroke={accent}
        strokeWidth={6}
      />
      <Path
        d={
          isActive
            ? 'M76 85h12l6-15 10 29 7-18 3 4h10'
            : 'M78 84h8m10 0h8m10 0h8'
        }
        fill="none"
        stroke={isActive ? colors.heart : colors.textSecondary}
        strokeWidth={4}
        strokeLinecap="round"
        strokeLinejoin="round"
      />
      {isActive && (
        <Path
          d="M150 66a34 34 0 0 1 0 36m11-46a50 50 0 0 1 0 56M50 66a34 34 0 0 0 0 36M39 56a50 50 0 0 0 0 56"
          fill="none"
          stroke={colors.primarySoft}
          strokeWidth={4}
          strokeLinecap="round"
        />
      )}
    </Svg>
  );
}
