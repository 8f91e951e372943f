import type { ReactNode } from 'react';
import { View } from 'react-native';
import Svg, {
  Circle,
  Defs,
  LinearGradient,
  Path,
  RadialGradient,
  Rect,
  Stop,
} from 'react-native-svg';

import globe from '@/assets/geography/globe.json';
import { useColors } from '@/hooks/useColors';

import { getPinBox, SourcePin } from './SourcePin';

// In the units of the globe's paths.
const RADIUS = globe.size / 2;
const GLOW_WIDTH = 90;
const CANVAS_SIZE = globe.size + 2 * GLOW_WIDTH;

/**
 * A glowing globe with news pins, whose lower part fades into the background.
 * `size` is the side of the square around the glow; it may be wider than the screen.
 */
export function Globe({ size }: { size: number }): ReactNode {
  const colors = useColors();
  const toPoints = (coordinate: number): number => ((coordinate + GLOW_WIDTH) * size) / CANVAS_SIZE;
  return (
    <View aria-hidden style={{ width: size, height: size, alignSelf: 'center' }}>
      <Svg
        width={size}
        height={size}
        viewBox={`${-GLOW_WIDTH} ${-GLOW_WIDTH} ${CANVAS_SIZE} ${CANVAS_SIZE}`}
      >
        <Defs>
          <RadialGradient id="globeGlow">
            <Stop offset={0.83} stopColor={colors.accentFill} stopOpacity={0.5} />
            <Stop offset={0.9} stopColor={colors.accentFill} stopOpacity={0.16} />
            <Stop offset={1} stopColor={colors.accentFill} stopOpacity={0} />
          </RadialGradient>
          <LinearGradient id="globeFade" x1={0} y1={0} x2={0} y2={1}>
            <Stop offset={0.55} stopColor={colors.background} stopOpacity={0} />
            <Stop offset={0.85} stopColor={colors.background} stopOpacity={1} />
          </LinearGradient>
        </Defs>
        <Circle cx={RADIUS} cy={RADIUS} r={RADIUS + GLOW_WIDTH} fill="url(#globeGlow)" />
        <Circle cx={RADIUS} cy={RADIUS} r={RADIUS} fill={colors.water} />
        <Path d={globe.graticulePath} fill="none" stroke={colors.boundary} strokeOpacity={0.5} />
        <Path
          d={globe.landPath}
          fill={colors.land}
          stroke={colors.boundary}
          strokeLinejoin="round"
        />
        <Rect
          x={-GLOW_WIDTH}
          y={-GLOW_WIDTH}
          width={CANVAS_SIZE}
          height={CANVAS_SIZE}
          fill="url(#globeFade)"
        />
      </Svg>
      {globe.pins.map(({ x, y, sourceCount }) => (
        <SourcePin key={x} sourceCount={sourceCount} box={getPinBox([toPoints(x), toPoints(y)])} />
      ))}
    </View>
  );
}
