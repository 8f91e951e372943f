import { MAX_LEVEL } from '@/domain/signals';

export const CHART_HEIGHT = 168;

/** Room for the axis labels and the selected point's marker. */
const PADDING = { top: 10, right: 8, bottom: 24, left: 30 };

export interface ChartScale {
  getX(index: number): number;
  getY(level: number): number;
  /** Can lie outside the series, for an `x` beside the plot. */
  getNearestIndex(x: number): number;
}

export function createChartScale(width: number, pointCount: number): ChartScale {
  const step = (width - PADDING.left - PADDING.right) / (pointCount - 1);
  const plotHeight = CHART_HEIGHT - PADDING.top - PADDING.bottom;
  return {
    getX: (index) => PADDING.left + index * step,
    getY: (level) => PADDING.top + (1 - level / MAX_LEVEL) * plotHeight,
    getNearestIndex: (x) => Math.round((x - PADDING.left) / step),
  };
}
