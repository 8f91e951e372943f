import { parseISO } from 'date-fns/parseISO';
import type { ReactNode } from 'react';
import { G, Line, Text } from 'react-native-svg';

import type { SeriesPoint } from '@/adapters/api/generated';
import { MAX_LEVEL } from '@/domain/signals';
import { useColors } from '@/hooks/useColors';
import { useFormatters } from '@/hooks/useFormatters';
import { FONTS, SPACING } from '@/lib/theme';

import { CHART_HEIGHT, type ChartScale } from './chartScale';

const GRID_LEVELS = [0, MAX_LEVEL / 2, MAX_LEVEL];

interface ChartAxesProps {
  points: SeriesPoint[];
  scale: ChartScale;
}

export function ChartAxes({ points, scale: { getX, getY } }: ChartAxesProps): ReactNode {
  const colors = useColors();
  const { formatShortDate } = useFormatters();
  const labelStyle = { fill: colors.textSecondary, fontFamily: FONTS.regular, fontSize: 11 };
  const lastIndex = points.length - 1;
  const anchorsByIndex: Record<number, 'start' | 'middle' | 'end'> = {
    0: 'start',
    [Math.floor(lastIndex / 2)]: 'middle',
    [lastIndex]: 'end',
  };

  return (
    <G>
      {GRID_LEVELS.map((level) => (
        <G key={level}>
          <Line
            x1={getX(0)}
            x2={getX(lastIndex)}
            y1={getY(level)}
            y2={getY(level)}
            stroke={colors.border}
          />
          <Text
            x={getX(0) - SPACING.sm}
            y={getY(level) + SPACING.xs}
            textAnchor="end"
            {...labelStyle}
          >
            {String(level)}
          </Text>
        </G>
      ))}
      {points.map(
        ({ localDate }, index) =>
          anchorsByIndex[index] && (
            <Text
              key={localDate}
              x={getX(index)}
              y={CHART_HEIGHT - SPACING.xs}
              textAnchor={anchorsByIndex[index]}
              {...labelStyle}
            >
              {formatShortDate(parseISO(localDate))}
            </Text>
          ),
      )}
    </G>
  );
}
