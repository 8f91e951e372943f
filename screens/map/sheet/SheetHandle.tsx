import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useSheetStyles } from '@/components/layout/useSheetStyles';
import { Touchable } from '@/components/ui/Touchable';
import { MIN_TOUCH_SIZE, RADII, SPACING } from '@/lib/theme';

export const HANDLE_HEIGHT = 22;

interface SheetHandleProps {
  canExpand: boolean;
  isExpanded: boolean;
  onToggle: () => void;
}

/** Also a button, since a screen reader cannot drag the sheet. */
export function SheetHandle({ canExpand, isExpanded, onToggle }: SheetHandleProps): ReactNode {
  const { t } = useTranslation('map');
  const indicator = <View style={[styles.indicator, useSheetStyles().handleIndicator]} />;
  if (!canExpand) return <View style={styles.handle}>{indicator}</View>;
  return (
    <Touchable
      aria-label={isExpanded ? t('sheet.collapse') : t('sheet.expand')}
      onPress={onToggle}
      style={styles.handle}
    >
      {indicator}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  handle: {
    zIndex: 1,
    alignSelf: 'center',
    alignItems: 'center',
    width: 2 * MIN_TOUCH_SIZE,
    height: MIN_TOUCH_SIZE,
    marginBottom: HANDLE_HEIGHT - MIN_TOUCH_SIZE,
    paddingTop: SPACING.sm,
  },
  indicator: { height: 4, borderRadius: RADII.pill },
});
