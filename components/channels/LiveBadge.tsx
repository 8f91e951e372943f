import { makeStyles } from '@rneui/themed';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { RADII, SPACING } from '@/lib/theme';

export function LiveBadge(): ReactNode {
  const { t } = useTranslation('liveTv');
  const styles = useStyles();
  return (
    <View style={styles.badge}>
      <AppText variant="sectionLabel" color="onFill" maxFontSizeMultiplier={1.3} numberOfLines={1}>
        {t('live')}
      </AppText>
    </View>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  badge: {
    paddingHorizontal: SPACING.sm,
    paddingVertical: 3,
    borderRadius: RADII.pill,
    backgroundColor: colors.liveFill,
  },
}));
