import type { ReactNode } from 'react';
import Svg, { Circle, Defs, G, Line, LinearGradient, Path, Rect, Stop } from 'react-native-svg';

import type { HourSeries } from '@/adapters/api/generated';
import { type IndexedLevel, MAX_LEVEL, splitAtGaps } from '@/domain/signals';
import { useColors } from '@/hooks/useColors';

import { ChartAxes } from './ChartAxes';
import { CHART_HEIGHT, type ChartScale } from './chartScale';

export const USUAL_RANGE_OPACITY = 0.2;

const AREA_GRADIENT_ID = 'signal-area';

interface ChartPlotProps {
  series: HourSeries;
  scale: ChartScale;
  selectedIndex: number;
}

export function ChartPlot({
  series: { points, usualRange },
  scale,
  selectedIndex,
}: ChartPlotProps): ReactNode {
  const colors = useColors();
  const { getX, getY } = scale;
  const selectedX = getX(selectedIndex);
  const selectedLevel = points[selectedIndex]?.level ?? null;

  return (
    <Svg width="100%" height={CHART_HEIGHT}>
      <Defs>
        <LinearGradient
          id={AREA_GRADIENT_ID}
          gradientUnits="userSpaceOnUse"
          x1={0}
          x2={0}
          y1={getY(MAX_LEVEL)}
          y2={getY(0)}
        >
          <Stop offset={0} stopColor={colors.accentText} stopOpacity={0.32} />
          <Stop offset={1} stopColor={colors.accentText} stopOpacity={0.02} />
        </LinearGradient>
      </Defs>
      <ChartAxes points={points} scale={scale} />
      {usualRange && (
        <Rect
          x={getX(0)}
          y={getY(usualRange.high)}
          width={getX(points.length - 1) - getX(0)}
          height={getY(usualRange.low) - getY(usualRange.high)}
          fill={colors.textSecondary}
          fillOpacity={USUAL_RANGE_OPACITY}
        />
      )}
      <Line
        x1={selectedX}
        x2={selectedX}
        y1={getY(MAX_LEVEL)}
        y2={getY(0)}
        stroke={colors.textSecondary}
        strokeOpacity={0.6}
        strokeDasharray="2 4"
      />
      {splitAtGaps(points).map((run, index) => (
        <ReadingRun key={index} run={run} scale={scale} />
      ))}
      {selectedLevel !== null && (
        <Circle
          cx={selectedX}
          cy={getY(selectedLevel)}
          r={5.5}
          fill={colors.accentText}
          stroke={colors.onFill}
          strokeWidth={2}
        />
      )}
    </Svg>
  );
}

/** Each reading has a dot, so that one between two gaps is still visible. */
function ReadingRun({ run, scale }: { run: IndexedLevel[]; scale: ChartScale }): ReactNode {
  const color = useColors().accentText;
  const positions = run.map(({ index, level }) => ({ x: scale.getX(index), y: scale.getY(level) }));
  const linePath = `M${positions.map(({ x, y }) => `${x} ${y}`).join('L')}`;
  const areaPath = `${linePath}V${scale.getY(0)}H${positions[0]?.x}Z`;
  return (
    <G>
      <Path d={areaPath} fill={`url(#${AREA_GRADIENT_ID})`} />
      <Path d={linePath} fill="none" stroke={color} strokeWidth={2.5} strokeLinejoin="round" />
      {positions.map(({ x, y }) => (
        <Circle key={x} cx={x} cy={y} r={2.5} fill={color} />
      ))}
    </G>
  );
}
