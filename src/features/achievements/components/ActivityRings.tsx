import type { ReactNode } from 'react';
import { Ring } from '../../../components/ui';
import { DAILY_GOALS, type DayActivity } from '../activity';

interface ActivityRingsProps {
  activity: DayActivity;
  size: number;
  children?: ReactNode;
}

const STROKE_RATIO = 0.125;
const GAP_RATIO = 0.025;

/** Moving time outside and distance inside. Decorative: the caller supplies the text. */
export function ActivityRings({
  activity,
  size,
  children,
}: ActivityRingsProps) {
  const strokeWidth = size * STROKE_RATIO;
  return (
    <Ring
      progress={activity.movingS / DAILY_GOALS.movingS}
      size={size}
      strokeWidth={strokeWidth}
    >
      <Ring
        progress={activity.distanceM / DAILY_GOALS.distanceM}
        size={size - 2 * (strokeWidth + size * GAP_RATIO)}
        strokeWidth={strokeWidth}
        color="distance"
      >
        {children}
      </Ring>
    </Ring>
  );
}
