import type { ReactNode } from 'react';
import Svg, {
  Circle,
  ClipPath,
  Defs,
  Ellipse,
  G,
  Path,
  Rect,
} from 'react-native-svg';
import { illustrationColors as colors, mapColors } from '../../../theme';

/** A tree with its patch of shade. `x` and `y` are the foot of the trunk. */
function Tree({ x, y, scale }: { x: number; y: number; scale: number }) {
  return (
    <G transform={`translate(${x} ${y}) scale(${scale})`}>
      <Ellipse
        cx={-26}
        cy={6}
        rx={50}
        ry={13}
        fill={mapColors.shaded}
        opacity={0.18}
      />
      <Path
        d="M0 0v-56m0 24-13-14m13 6 12-14"
        stroke={colors.trunk}
        strokeWidth={7}
        strokeLinecap="round"
      />
      <Circle cx={-22} cy={-68} r={24} fill={colors.leafDark} />
      <Circle cx={22} cy={-72} r={24} fill={colors.leaf} />
      <Circle cx={-2} cy={-92} r={28} fill={colors.leaf} />
      <Circle cx={9} cy={-101} r={7} fill={colors.leafLight} />
      <Circle cx={29} cy={-77} r={5} fill={colors.leafLight} />
    </G>
  );
}

function Bench() {
  return (
    <G transform="translate(58 204)">
      <Path
        d="M7 0v30m36-30v30"
        stroke={colors.ink}
        strokeWidth={3}
        strokeLinecap="round"
      />
      <Path
        d="M2 2h46M2 10h46M0 20h50"
        stroke={colors.trunk}
        strokeWidth={5}
        strokeLinecap="round"
      />
    </G>
  );
}

/** A park with a path that keeps to the shade. `children` stand on the path, in the same 320 × 280 space. */
export function ParkScene({ children }: { children?: ReactNode }) {
  return (
    <Svg width="100%" height="100%" viewBox="0 0 320 280" aria-hidden>
      <Defs>
        <ClipPath id="parkFrame">
          <Rect width={320} height={280} rx={32} />
        </ClipPath>
      </Defs>
      <G clipPath="url(#parkFrame)">
        <Rect width={320} height={280} fill={colors.sky} />
        <Circle cx={262} cy={50} r={44} fill={colors.sun} opacity={0.18} />
        <Circle cx={262} cy={50} r={24} fill={colors.sun} />
        <Path
          d="M116 150V96h26v-16h24v34h20V92l16-12 16 12v58z"
          fill={colors.skyline}
        />
        <Path d="M0 142q80-24 160-4t160-10v152H0z" fill={colors.hill} />
        <Path d="M0 176q100-30 190-12t130-2v118H0z" fill={mapColors.park} />
        <Path
          d="M104 280q14-52 62-76t6-62h12q62 38 22 78-16 18-4 60z"
          fill={mapColors.land}
        />
        <Tree x={150} y={152} scale={0.42} />
        <Tree x={236} y={186} scale={0.74} />
        <Tree x={46} y={204} scale={1.1} />
        <Ellipse
          cx={176}
          cy={250}
          rx={74}
          ry={17}
          fill={mapColors.shaded}
          opacity={0.1}
        />
        <Bench />
        {children}
        <Tree x={284} y={252} scale={1.16} />
      </G>
    </Svg>
  );
}

export function RouteFigure() {
  return (
    <G fill="none" strokeLinecap="round">
      <Path
        d="M154 262q6-30 32-48t2-60"
        stroke={mapColors.casing}
        strokeWidth={11}
      />
      <Path
        d="M154 262q6-30 32-48t2-60"
        stroke={mapColors.shaded}
        strokeWidth={6}
      />
      <Circle
        cx={154}
        cy={262}
        r={9}
        fill={mapColors.shaded}
        stroke={mapColors.casing}
        strokeWidth={4}
      />
      <Circle
        cx={188}
        cy={154}
        r={6}
        fill={mapColors.ink}
        stroke={mapColors.casing}
        strokeWidth={3}
      />
    </G>
  );
}

export function LocationFigure() {
  return (
    <G transform="translate(164 240)">
      <Ellipse rx={52} ry={18} fill={mapColors.shaded} opacity={0.14} />
      <Ellipse rx={26} ry={9} fill={mapColors.shaded} opacity={0.24} />
      <Path
        d="M0 0c-18-24-30-38-30-56a30 30 0 0 1 60 0C30-38 18-24 0 0z"
        fill={mapColors.shaded}
        stroke={mapColors.casing}
        strokeWidth={4}
      />
      <Circle cy={-56} r={11} fill={mapColors.casing} />
    </G>
  );
}

export function SignpostFigure() {
  return (
    <G transform="translate(162 252)">
      <Path
        d="M0 0v-104"
        stroke={colors.ink}
        strokeWidth={6}
        strokeLinecap="round"
      />
      <Path
        d="M-12-98h48l13 12-13 12h-48z"
        fill={mapColors.shaded}
        stroke={mapColors.shaded}
        strokeWidth={4}
        strokeLinejoin="round"
      />
      <Path
        d="M12-64h-48l-13 12 13 12h48z"
        fill={mapColors.exposed}
        stroke={mapColors.exposed}
        strokeWidth={4}
        strokeLinejoin="round"
      />
      <Path
        d="M-1-86h30M1-52h-30"
        stroke={mapColors.casing}
        strokeWidth={4}
        strokeLinecap="round"
      />
    </G>
  );
}
