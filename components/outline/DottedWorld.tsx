import type { ReactNode } from 'react';
import Svg, { Path } from 'react-native-svg';

import dottedWorld from '@/assets/geography/dottedWorld.json';
import { useColors } from '@/hooks/useColors';

/** The continents as a field of dots, fitted into the bottom of the parent. */
export function DottedWorld(): ReactNode {
  const colors = useColors();
  return (
    <Svg
      width="100%"
      height="100%"
      viewBox={dottedWorld.viewBox}
      preserveAspectRatio="xMidYMax meet"
    >
      <Path
        d={dottedWorld.path}
        stroke={colors.accentText}
        strokeOpacity={0.5}
        strokeWidth={0.62}
        strokeLinecap="round"
      />
    </Svg>
  );
}
