import type { ReactNode } from 'react';
import Svg, { Circle, G, Path } from 'react-native-svg';
import { SOLID } from '../../theme';

/** For a navy ground. */
export const BrandMark = ({ size }: { size: number }): ReactNode => (
  <Svg width={size} height={size} viewBox="0 0 64 64" aria-hidden>
    <Circle cx={32} cy={32} r={7} fill={SOLID.orange} />
    <G fill="none" stroke={SOLID.white} strokeWidth={4.5} strokeLinecap="round">
      <Path d="M20.7 20.7a16 16 0 0 0 0 22.6M43.3 20.7a16 16 0 0 1 0 22.6" />
      <Path d="M13.6 13.6a26 26 0 0 0 0 36.8M50.4 13.6a26 26 0 0 1 0 36.8" opacity={0.55} />
    </G>
  </Svg>
);
