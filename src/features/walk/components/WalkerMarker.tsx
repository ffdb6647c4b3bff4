import Svg, { Circle, Path } from 'react-native-svg';
import { mapColors } from '../../../theme';

const SIZE = 64;

/** An arrow that points up, or a dot while the direction is unknown. Grey when the position is doubtful. */
export function WalkerMarker({
  hasHeading,
  isUncertain,
}: {
  hasHeading: boolean;
  isUncertain: boolean;
}) {
  const color = isUncertain ? mapColors.creditText : mapColors.shaded;
  return (
    <Svg width={SIZE} height={SIZE} viewBox="-32 -32 64 64">
      <Circle r={31} fill={color} opacity={0.16} />
      <Circle cy={1} r={19} fill={mapColors.ink} opacity={0.12} />
      <Circle r={18} fill={mapColors.casing} />
      {hasHeading ? (
        <Path
          d="M0 -10 L8 9 L0 5 L-8 9 Z"
          fill={color}
          stroke={color}
          strokeWidth={2}
          strokeLinejoin="round"
        />
      ) : (
        <Circle r={11} fill={color} />
      )}
    </Svg>
  );
}
