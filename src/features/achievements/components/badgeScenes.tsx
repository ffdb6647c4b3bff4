import type { ReactElement } from 'react';
import { Circle, G, Path } from 'react-native-svg';
import type { BadgeDefinition } from '../badges';

export interface BadgePalette {
  /** The sky's gradient, top then bottom. */
  sky: [string, string];
  rim: string;
  sun: string;
  /** From the furthest layer to the nearest, which carries the number. */
  land: [string, string, string];
  number: string;
}

interface BadgeScene {
  palette: BadgePalette;
  /** Draws the upper part of a 100 × 100 badge, behind its foreground. */
  draw(palette: BadgePalette): ReactElement;
}

function drawSun(x: number, y: number, sunRadius: number, color: string) {
  return (
    <G fill={color}>
      <Circle cx={x} cy={y} r={sunRadius * 2.1} opacity={0.2} />
      <Circle cx={x} cy={y} r={sunRadius * 1.5} opacity={0.3} />
      <Circle cx={x} cy={y} r={sunRadius} />
    </G>
  );
}

/** `x` and `y` locate the foot of the trunk. */
function drawTree(x: number, y: number, scale: number, color: string) {
  return (
    <G fill={color} transform={`translate(${x} ${y}) scale(${scale})`}>
      <Path d="M-1.3 4V-12h2.6V4z" />
      <Circle cx={0} cy={-21} r={8} />
      <Circle cx={-6} cy={-14.5} r={6.5} />
      <Circle cx={6} cy={-14.5} r={6.5} />
    </G>
  );
}

const LEFT_HILL = 'M0 52Q24 36 56 54V100H0z';
const RIGHT_HILL = 'M34 58Q74 34 100 48V100H34z';

/** The outing badges follow a day from dawn to dusk, and the distance badges lead from a park to the mountains. */
export const BADGE_SCENES: Record<BadgeDefinition['code'], BadgeScene> = {
  outings_1: {
    palette: {
      sky: ['#FFD9A8', '#FF9E6B'],
      rim: '#F08A4B',
      sun: '#FFFBEA',
      land: ['#F07F4F', '#DE6338', '#A8401F'],
      number: '#FFFFFF',
    },
    draw: ({ sun, land }) => (
      <>
        {drawSun(50, 45, 12, sun)}
        <Path d={LEFT_HILL} fill={land[0]} />
        <Path d={RIGHT_HILL} fill={land[1]} />
      </>
    ),
  },
  outings_10: {
    palette: {
      sky: ['#FFE9A3', '#FFBE3D'],
      rim: '#EE9B0B',
      sun: '#FFFFFF',
      land: ['#F2A016', '#C9740A', '#8A4B00'],
      number: '#FFFFFF',
    },
    draw: ({ sun, land }) => (
      <>
        {drawSun(62, 32, 8, sun)}
        <Path d={RIGHT_HILL} fill={land[0]} />
        {drawTree(36, 55, 1, land[1])}
      </>
    ),
  },
  outings_50: {
    palette: {
      sky: ['#FFB3A0', '#F4607A'],
      rim: '#DB4668',
      sun: '#FFF1C9',
      land: ['#D63E66', '#A82A55', '#741A42'],
      number: '#FFFFFF',
    },
    draw: ({ sun, land }) => (
      <>
        {drawSun(50, 35, 9, sun)}
        {drawTree(27, 56, 0.85, land[1])}
        {drawTree(73, 56, 0.85, land[1])}
      </>
    ),
  },
  outings_100: {
    palette: {
      sky: ['#6D52DE', '#F08BB4'],
      rim: '#6445CF',
      sun: '#FFE08A',
      land: ['#7B4FCB', '#4E2FA0', '#2E1A6E'],
      number: '#FFE08A',
    },
    draw: ({ sun, land }) => (
      <>
        {drawSun(50, 38, 11, sun)}
        {drawTree(24, 57, 0.7, land[0])}
        {drawTree(76, 57, 0.7, land[0])}
        {drawTree(50, 55, 1, land[1])}
      </>
    ),
  },
  distance_10km: {
    palette: {
      sky: ['#DDF7E4', '#93DDB4'],
      rim: '#17A673',
      sun: '#FFD25E',
      land: ['#4CC48F', '#17A06F', '#0A6647'],
      number: '#FFFFFF',
    },
    draw: ({ sun, land }) => (
      <>
        {drawSun(35, 30, 7, sun)}
        <Path d={LEFT_HILL} fill={land[0]} />
        {drawTree(60, 55, 1, land[1])}
        {drawTree(77, 57, 0.65, land[1])}
      </>
    ),
  },
  distance_100km: {
    palette: {
      sky: ['#D8F0FF', '#7CC7F5'],
      rim: '#2B93DB',
      sun: '#FFD25E',
      land: ['#4BA8E8', '#237FCB', '#11508F'],
      number: '#FFFFFF',
    },
    draw: ({ sun, land }) => (
      <>
        {drawSun(63, 28, 7, sun)}
        <Path d="M0 50Q28 16 64 54V100H0z" fill={land[0]} />
        <Path d="M30 60Q70 24 100 50V100H30z" fill={land[1]} />
      </>
    ),
  },
  distance_500km: {
    palette: {
      sky: ['#2148E8', '#9DB4FF'],
      rim: '#1C3CC8',
      sun: '#FFD25E',
      land: ['#4A67E6', '#2440BE', '#14217A'],
      number: '#FFD25E',
    },
    draw: ({ sun, land }) => (
      <>
        {drawSun(68, 29, 6, sun)}
        <Path d="M48 60 73 34 100 62z" fill={land[0]} />
        <Path d="M6 62 43 19 80 62z" fill={land[1]} />
        <Path d="M43 19 54 32 48 30 43 35 38 30 32 32z" fill="#FFFFFF" />
      </>
    ),
  },
};
