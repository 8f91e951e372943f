import { parseISO } from 'date-fns/parseISO';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import {
  type AccessibilityActionEvent,
  type GestureResponderEvent,
  StyleSheet,
  View,
} from 'react-native';

import type { HourSeries } from '@/adapters/api/generated';
import { useLayoutSize } from '@/components/outline/useLayoutSize';
import { MetaLine } from '@/components/ui/MetaLine';
import { useFormatters } from '@/hooks/useFormatters';
import { playSelectionHaptic } from '@/lib/haptics';
import { SPACING } from '@/lib/theme';

import { ChartPlot } from './ChartPlot';
import { CHART_HEIGHT, createChartScale } from './chartScale';
import { useChartDescription } from './useChartDescription';

const ACCESSIBILITY_ACTIONS = [{ name: 'increment' }, { name: 'decrement' }];

interface LevelChartProps {
  series: HourSeries;
  accessibleName: string;
}

/** A touch selects the nearest day. A screen reader steps through the days as on a slider. */
export function LevelChart({ series, accessibleName }: LevelChartProps): ReactNode {
  const { t } = useTranslation('signals');
  const { formatLongDate } = useFormatters();
  const description = useChartDescription(series);
  const [size, handleLayout] = useLayoutSize();
  const lastIndex = series.points.length - 1;
  const [selectedIndex, setSelectedIndex] = useState(lastIndex);

  const scale = size && createChartScale(size.width, series.points.length);
  const { level, localDate } = series.points[selectedIndex]!;
  const levelText = level === null ? t('chart.noReading') : t('chart.level', { level });
  const dateText = formatLongDate(parseISO(localDate));

  function selectIndex(index: number): void {
    const clampedIndex = Math.min(Math.max(index, 0), lastIndex);
    if (clampedIndex === selectedIndex) return;
    playSelectionHaptic();
    setSelectedIndex(clampedIndex);
  }

  function handleTouch({ nativeEvent }: GestureResponderEvent): void {
    if (scale) selectIndex(scale.getNearestIndex(nativeEvent.locationX));
  }

  function handleAccessibilityAction({ nativeEvent }: AccessibilityActionEvent): void {
    selectIndex(selectedIndex + (nativeEvent.actionName === 'increment' ? 1 : -1));
  }

  return (
    <View>
      <MetaLine
        label={levelText}
        color={level === null ? 'textSecondary' : 'accentText'}
        details={[dateText]}
      />
      <View
        accessible
        accessibilityRole="adjustable"
        aria-label={`${accessibleName}. ${description}`}
        aria-valuetext={`${dateText}: ${levelText}`}
        accessibilityActions={ACCESSIBILITY_ACTIONS}
        onAccessibilityAction={handleAccessibilityAction}
        onLayout={handleLayout}
        onStartShouldSetResponder={() => true}
        onResponderGrant={handleTouch}
        onResponderMove={handleTouch}
        style={styles.plot}
      >
        {scale && <ChartPlot series={series} scale={scale} selectedIndex={selectedIndex} />}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  // `box-only` keeps `locationX` relative to the plot instead of the shape under the finger.
  plot: {
    height: CHART_HEIGHT,
    marginTop: SPACING.sm,
    pointerEvents: 'box-only',
    userSelect: 'none',
  },
});
