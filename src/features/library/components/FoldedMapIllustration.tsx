import Svg, { Circle, Ellipse, G, Path } from 'react-native-svg';
import { mapColors, useTheme } from '../../../theme';

const MAP_OUTLINE = 'M28 52 88 36l64 16 60-16v112l-60 16-64-16-60 16z';
const TREES = [
  { x: 62, y: 92, scale: 1 },
  { x: 118, y: 80, scale: 1.35 },
  { x: 186, y: 134, scale: 0.9 },
];

/** A paper map with trees, their shade, and a route that is still to be walked. */
export function FoldedMapIllustration() {
  const { colors } = useTheme();
  return (
    <Svg width={240} height={184} viewBox="0 0 240 184">
      <Circle cx={196} cy={32} r={30} fill={mapColors.exposed} opacity={0.14} />
      <Circle cx={196} cy={32} r={19} fill="#FFC24B" />
      <Ellipse
        cx={120}
        cy={170}
        rx={92}
        ry={8}
        fill={colors.primary}
        opacity={0.1}
      />
      <Path d={MAP_OUTLINE} fill={mapColors.land} />
      <Path
        d="M28 52 88 36l64 16v26q-24 30-62 22t-62 14z"
        fill={mapColors.park}
      />
      <Path
        d="M124 157q24-14 44-38t44-22v14q-18 0-32 18t-30 34z"
        fill={mapColors.water}
      />
      <Path d="M88 36l64 16v112l-64-16z" fill={mapColors.ink} opacity={0.06} />
      <Path
        d={MAP_OUTLINE}
        fill="none"
        stroke={mapColors.casing}
        strokeWidth={5}
        strokeLinejoin="round"
      />
      {TREES.map(({ x, y, scale }) => (
        <G key={x} transform={`translate(${x} ${y}) scale(${scale})`}>
          <Ellipse
            cx={-9}
            cy={3}
            rx={17}
            ry={6}
            fill={mapColors.shaded}
            opacity={0.16}
          />
          <Path
            d="M0 1V-16"
            stroke={mapColors.restStop}
            strokeWidth={3}
            strokeLinecap="round"
          />
          <Circle cx={0} cy={-23} r={13} fill="#2FB583" />
          <Circle cx={4} cy={-27} r={6} fill="#6FD3AA" />
        </G>
      ))}
      <Path
        d="M54 136q20-28 50-18t44-10 30-24"
        fill="none"
        stroke={mapColors.shaded}
        strokeWidth={5}
        strokeLinecap="round"
        strokeDasharray="0.1 10"
      />
      <Circle
        cx={54}
        cy={136}
        r={8}
        fill={mapColors.shaded}
        stroke={mapColors.casing}
        strokeWidth={3}
      />
      <Circle
        cx={180}
        cy={83}
        r={6}
        fill={mapColors.casing}
        stroke={mapColors.ink}
        strokeWidth={5}
      />
    </Svg>
  );
}
