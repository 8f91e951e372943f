import { makeStyles } from '@rneui/themed';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Icon } from '@/components/ui/Icon';
import { RADII, SPACING } from '@/lib/theme';

export function PlayGlyph(): ReactNode {
  const styles = useStyles();
  return (
    <View style={styles.circle}>
      <Icon name="play" color="media" size={32} />
    </View>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  circle: {
    alignSelf: 'center',
    padding: SPACING.md,
    borderRadius: RADII.pill,
    backgroundColor: colors.onFill,
  },
}));
