import Svg, { Circle, Path, Rect } from 'react-native-svg';
import { useTheme } from '../../../theme';

export function LetterIllustration({ isSent }: { isSent: boolean }) {
  const { colors } = useTheme();
  return (
    <Svg width={168} height={128} viewBox="0 0 168 128">
      <Circle cx={84} cy={64} r={62} fill={colors.primarySoft} opacity={0.3} />
      <Circle cx={126} cy={30} r={17} fill={colors.exposed} />
      <Rect
        x={36}
        y={34}
        width={96}
        height={66}
        rx={12}
        fill={colors.primaryFill}
      />
      <Path
        d="M48 48l36 26 36-26"
        fill="none"
        stroke={colors.onFill}
        strokeWidth={5}
        strokeLinecap="round"
        strokeLinejoin="round"
      />
      {isSent ? (
        <>
          <Circle
            cx={128}
            cy={96}
            r={19}
            fill={colors.distance}
            stroke={colors.background}
            strokeWidth={4}
          />
          <Path
            d="M120 96l6 6 11-12"
            fill="none"
            stroke={colors.onFill}
            strokeWidth={4}
            strokeLinecap="round"
            strokeLinejoin="round"
          />
        </>
      ) : (
        <>
          <Path
            d="M44 112C24 114 12 98 12 76c22 0 38 14 32 36Z"
            fill={colors.distance}
            stroke={colors.background}
            strokeWidth={3}
          />
          <Path
            d="M42 109L24 89"
            stroke={colors.onFill}
            strokeWidth={2.5}
            strokeLinecap="round"
          />
        </>
      )}
    </Svg>
  );
}
