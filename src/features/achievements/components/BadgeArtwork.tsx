import { useId } from 'react';
import { View } from 'react-native';
import Svg, {
  ClipPath,
  Defs,
  G,
  LinearGradient,
  Path,
  Rect,
  Stop,
  Text as SvgText,
} from 'react-native-svg';
import { getLongDistanceParts, type Units } from '../../../lib/format';
import { fonts, useTheme, type Colors } from '../../../theme';
import type { Badge, BadgeMetric } from '../badges';
import { BADGE_SCENES, type BadgePalette } from './badgeScenes';

const OUTLINES: Record<BadgeMetric, string> = {
  outingCount:
    'M45 4.9a10 10 0 0 1 10 0l31.6 18.2a10 10 0 0 1 5 8.7v36.4a10 10 0 0 1-5 8.7L55 95.1a10 10 0 0 1-10 0L13.4 76.9a10 10 0 0 1-5-8.7V31.8a10 10 0 0 1 5-8.7z',
  distanceM: 'M50 5a45 45 0 1 1 0 90 45 45 0 0 1 0-90z',
};

const FOREGROUND = 'M0 60Q50 48 100 60V100H0z';

function getUnearnedPalette(colors: Colors): BadgePalette {
  return {
    sky: [colors.fill, colors.fill],
    rim: colors.borderStrong,
    sun: colors.border,
    land: [colors.border, colors.borderStrong, colors.track],
    number: colors.textSecondary,
  };
}

function formatBadgeNumber({ metric, target }: Badge, units: Units): string {
  return metric === 'outingCount'
    ? String(target)
    : getLongDistanceParts(target, units).value;
}

interface BadgeArtworkProps {
  badge: Badge;
  units: Units;
  size: number;
}

/** Decorative. A badge that is not yet earned is drawn in grey. */
export function BadgeArtwork({ badge, units, size }: BadgeArtworkProps) {
  const { colors } = useTheme();
  const id = useId();
  const scene = BADGE_SCENES[badge.code];
  const palette = badge.award ? scene.palette : getUnearnedPalette(colors);
  const outline = OUTLINES[badge.metric];
  return (
    <View aria-hidden>
      <Svg width={size} height={size} viewBox="0 0 100 100">
        <Defs>
          <LinearGradient id={`${id}sky`} x1="0" y1="0" x2="0" y2="0.6">
            <Stop offset="0" stopColor={palette.sky[0]} />
            <Stop offset="1" stopColor={palette.sky[1]} />
          </LinearGradient>
          <ClipPath id={`${id}outline`}>
            <Path d={outline} />
          </ClipPath>
        </Defs>
        <G clipPath={`url(#${id}outline)`}>
          <Rect width={100} height={100} fill={`url(#${id}sky)`} />
          {scene.draw(palette)}
          <Path d={FOREGROUND} fill={palette.land[2]} />
        </G>
        <Path d={outline} fill="none" stroke={palette.rim} strokeWidth={4} />
        <SvgText
          x={50}
          y={80}
          textAnchor="middle"
          fontFamily={fonts.bold}
          fontSize={22}
          fill={palette.number}
        >
          {formatBadgeNumber(badge, units)}
        </SvgText>
      </Svg>
    </View>
  );
}
