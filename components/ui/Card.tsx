import { makeStyles } from '@rneui/themed';
import type { ReactNode } from 'react';
import { View, type ViewProps } from 'react-native';

import { RADII, SPACING } from '@/lib/theme';

export function Card({ style, ...props }: ViewProps): ReactNode {
  const styles = useStyles();
  return <View style={[styles.card, style]} {...props} />;
}

const useStyles = makeStyles(({ colors }) => ({
  card: {
    padding: SPACING.lg,
    overflow: 'hidden',
    borderRadius: RADII.card,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
}));
