import { StyleSheet, View } from 'react-native';
import Svg, { Circle, G, Path, Rect } from 'react-native-svg';
import { mapColors, radius, useIsSpaceLimited, useTheme } from '../../../theme';

const ROUTE_PATH = 'M52 88C96 88 92 40 140 44S196 84 236 66 280 36 308 36';

/** A small map with a route. The walker's dot is grey unless `isLive`. */
export function ShareIllustration({ isLive }: { isLive: boolean }) {
  const { colors } = useTheme();
  const dotColor = isLive ? mapColors.shaded : mapColors.alternative;
  return useIsSpaceLimited() ? null : (
    <View aria-hidden style={[styles.frame, { borderColor: colors.border }]}>
      <Svg
        width="100%"
        height={120}
        viewBox="0 0 360 120"
        preserveAspectRatio="xMidYMid slice"
      >
        <Rect width={360} height={120} fill={mapColors.land} />
        <Path
          d="M0 0h150c-10 26-52 18-72 44S20 66 0 60ZM190 120c14-26 60-18 86-42s62-16 84-8v50Z"
          fill={mapColors.park}
        />
        <Path
          d="M196-8c-4 44-52 72-44 136"
          fill="none"
          stroke={mapColors.water}
          strokeWidth={18}
        />
        <G fill={colors.distance} opacity={0.3}>
          <Circle cx={30} cy={26} r={13} />
          <Circle cx={50} cy={36} r={9} />
          <Circle cx={90} cy={14} r={10} />
          <Circle cx={296} cy={96} r={13} />
          <Circle cx={318} cy={88} r={9} />
          <Circle cx={256} cy={108} r={8} />
        </G>
        <G fill="none" strokeLinecap="round">
          <Path d={ROUTE_PATH} stroke={mapColors.casing} strokeWidth={12} />
          <Path d={ROUTE_PATH} stroke={mapColors.shaded} strokeWidth={6} />
        </G>
        <G stroke={mapColors.casing} strokeWidth={3}>
          <Circle cx={52} cy={88} r={7} fill={mapColors.shaded} />
          <Circle cx={308} cy={36} r={8} fill={mapColors.ink} />
        </G>
        <Circle cx={140} cy={44} r={34} fill={dotColor} opacity={0.1} />
        <Circle cx={140} cy={44} r={23} fill={dotColor} opacity={0.16} />
        <Circle
          cx={140}
          cy={44}
          r={11}
          fill={dotColor}
          stroke={mapColors.casing}
          strokeWidth={4}
        />
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { overflow: 'hidden', borderRadius: radius.card, borderWidth: 1 },
});
