import BottomSheet, { type BottomSheetBackgroundProps } from '@gorhom/bottom-sheet';
import { type ReactNode, useEffect, useEffectEvent, useMemo, useRef, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { interpolate, useAnimatedStyle, useSharedValue } from 'react-native-reanimated';

import { useSheetStyles } from '@/components/layout/useSheetStyles';
import type { Viewport } from '@/domain/map/camera';
import { SPACING } from '@/lib/theme';

import {
  CONTROL_STACK_HEIGHT,
  LIST_SUMMARY_HEIGHT,
  LOCATE_BUTTON_SIZE,
  MAX_SUMMARY_FRACTION,
} from '../layout';
import { HANDLE_HEIGHT, SheetHandle } from './SheetHandle';

const CONTROL_OFFSET = LOCATE_BUTTON_SIZE + SPACING.lg;

/** The content reports its size, from which the sheet takes its two heights. */
export interface SheetMeasurer {
  setSummaryHeight: (height: number) => void;
  setContentHeight: (height: number) => void;
}

interface MapSheetProps {
  viewport: Viewport;
  /** The sheet collapses whenever this changes. */
  contentKey: string | undefined;
  /** Floats above the sheet's trailing corner and moves with it. */
  control: ReactNode;
  /** When set, dragging the sheet down calls it. */
  onDismiss?: () => void;
  onHeightChange: (height: number) => void;
  children: (measurer: SheetMeasurer) => ReactNode;
}

/** A permanent sheet that shows its content's summary, and all of it when expanded. */
export function MapSheet({
  viewport,
  contentKey,
  control,
  onDismiss,
  onHeightChange,
  children,
}: MapSheetProps): ReactNode {
  const sheetRef = useRef<BottomSheet>(null);
  const [summaryHeight, setSummaryHeight] = useState(LIST_SUMMARY_HEIGHT - HANDLE_HEIGHT);
  const [contentHeight, setContentHeight] = useState(0);
  const [isExpanded, setIsExpanded] = useState(false);
  const sheetTop = useSharedValue(viewport.height);

  const minTop = viewport.topInset + CONTROL_STACK_HEIGHT;
  const collapsedHeight = Math.round(
    Math.min(summaryHeight + HANDLE_HEIGHT, viewport.height * MAX_SUMMARY_FRACTION),
  );
  const expandedHeight = Math.round(
    Math.min(contentHeight + HANDLE_HEIGHT, viewport.height - minTop),
  );
  const canExpand = expandedHeight > collapsedHeight;
  const snapPoints = useMemo(
    () => (canExpand ? [collapsedHeight, expandedHeight] : [collapsedHeight]),
    [canExpand, collapsedHeight, expandedHeight],
  );

  const height = isExpanded && canExpand ? expandedHeight : collapsedHeight;
  useEffect(() => onHeightChange(height), [height, onHeightChange]);

  const collapseIfExpanded = useEffectEvent(() => {
    if (isExpanded) sheetRef.current?.collapse();
  });
  useEffect(() => collapseIfExpanded(), [contentKey]);

  function handleChange(index: number, top: number): void {
    setIsExpanded(index > 0);
    // `index` is also -1 after a move to a snap point that has since changed, so `top` decides.
    if (top > viewport.height - HANDLE_HEIGHT) onDismiss?.();
  }

  const controlStyle = useAnimatedStyle(() => {
    // Without room below the other buttons, the control slides behind the sheet.
    const clearance = sheetTop.get() - minTop - CONTROL_OFFSET;
    const offset = interpolate(clearance, [-SPACING.sm, 0], [SPACING.lg, -CONTROL_OFFSET], 'clamp');
    return { transform: [{ translateY: sheetTop.get() + offset }] };
  });

  return (
    <>
      <Animated.View style={[styles.control, controlStyle]}>{control}</Animated.View>
      <BottomSheet
        ref={sheetRef}
        // Otherwise iOS reads the whole sheet as one element.
        accessible={false}
        accessibilityRole={null}
        accessibilityLabel={null}
        animateOnMount={false}
        enableDynamicSizing={false}
        enablePanDownToClose={onDismiss !== undefined}
        snapPoints={snapPoints}
        animatedPosition={sheetTop}
        backgroundComponent={SheetBackground}
        handleComponent={null}
        onChange={handleChange}
        onClose={() => sheetRef.current?.collapse()}
      >
        <SheetHandle
          canExpand={canExpand}
          isExpanded={isExpanded}
          onToggle={() => sheetRef.current?.snapToIndex(isExpanded ? 0 : 1)}
        />
        {children({ setSummaryHeight, setContentHeight })}
      </BottomSheet>
    </>
  );
}

/** The default background is announced as "Bottom Sheet" in every language. */
function SheetBackground({ style }: BottomSheetBackgroundProps): ReactNode {
  return <View style={[style, useSheetStyles().background]} />;
}

const styles = StyleSheet.create({
  control: { position: 'absolute', top: 0, right: SPACING.lg },
});
