import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useColors } from '@/hooks/useColors';
import type { IconName } from '@/lib/icons';
import { applyOpacity, type ColorName, RADII, SPACING } from '@/lib/theme';

import { AppText } from './AppText';
import { Icon } from './Icon';

interface PillProps {
  label: string;
  color?: ColorName;
  icon?: IconName;
  /** Drawn before the label, for a glyph that is not in the icon font. */
  glyph?: ReactNode;
}

export function Pill({ label, color = 'textSecondary', icon, glyph }: PillProps): ReactNode {
  const backgroundColor = applyOpacity(useColors()[color]);
  return (
    <View style={[styles.pill, { backgroundColor }]}>
      {icon ? <Icon name={icon} color={color} size={13} /> : glyph}
      <AppText variant="captionStrong" color={color} style={styles.label}>
        {label}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  pill: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.xs,
    maxWidth: '100%',
    paddingHorizontal: SPACING.sm,
    paddingVertical: 3,
    borderRadius: RADII.pill,
  },
  label: { flexShrink: 1 },
});
