import type { ReactNode } from 'react';
import Svg, { Circle, Path } from 'react-native-svg';

import { useColors } from '@/hooks/useColors';

/** Three joined nodes: three sources, one story. */
export function BrandMark({ size }: { size: number }): ReactNode {
  const color = useColors().accentText;
  return (
    <Svg width={size} height={size} viewBox="0 0 24 24" fill={color} aria-hidden>
      <Path d="M12 4v9.5M12 13.5l-8 5M12 13.5l8 5" stroke={color} strokeWidth={2} />
      <Circle cx={12} cy={4.4} r={3} />
      <Circle cx={4} cy={18.5} r={3} />
      <Circle cx={20} cy={18.5} r={3} />
    </Svg>
  );
}
