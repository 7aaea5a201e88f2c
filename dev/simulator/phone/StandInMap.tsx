import { offsetFrom, type Point } from '@earshot/protocol';
import { useEffect, useEffectEvent, type ReactNode } from 'react';
import type { StreetMapProps } from '../../../mobile/src/types/device.types';
import { ORIGIN } from '../world/cast';
import { Streets } from '../world/Streets';

const place = (point: Point): { cx: number; cy: number } => {
  const { east, north } = offsetFrom(ORIGIN, point);
  return { cx: east, cy: -north };
};

/** The simulator's own streets, in place of Google's. */
export const StandInMap = ({
  centre,
  radiusM,
  isExact,
  trail,
  helpers,
  dark,
  colors,
  onLoaded,
}: StreetMapProps): ReactNode => {
  const reportLoaded = useEffectEvent(onLoaded);
  useEffect(() => reportLoaded(), []);
  const middle = place(centre);
  const reach = Math.max(80, 1.3 * (radiusM ?? 0));
  const dot = { r: reach / 18, stroke: 'white', strokeWidth: reach / 55 };
  const points = trail.map(place).map(({ cx, cy }) => `${cx},${cy}`);
  return (
    <svg
      width="100%"
      height="100%"
      viewBox={`${middle.cx - reach} ${middle.cy - reach} ${2 * reach} ${2 * reach}`}
      className={dark ? 'dark' : 'light'}
    >
      <Streets hasNames={reach < 150} />
      <circle
        {...middle}
        r={radiusM ?? 0}
        fill={colors.ring}
        fillOpacity={0.2}
        stroke={colors.ring}
        strokeWidth={reach / 120}
      />
      <polyline
        points={points.join(' ')}
        fill="none"
        stroke={colors.trail}
        strokeWidth={reach / 35}
        strokeLinejoin="round"
        strokeLinecap="round"
      />
      {helpers.map((helper, index) => (
        <circle key={index} {...place(helper)} {...dot} fill={colors.helper} />
      ))}
      {isExact && <circle {...middle} {...dot} fill={colors.marker} />}
    </svg>
  );
};
