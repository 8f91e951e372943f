import { makeStyles } from '@rneui/themed';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { AppText } from '@/components/ui/AppText';
import { Icon } from '@/components/ui/Icon';
import { Touchable } from '@/components/ui/Touchable';
import { applyOpacity, MIN_TOUCH_SIZE, RADII, SPACING } from '@/lib/theme';

interface NewStoriesPillProps {
  count: number;
  onPress: () => void;
}

export function NewStoriesPill({ count, onPress }: NewStoriesPillProps): ReactNode {
  const { t } = useTranslation('news');
  const styles = useStyles();
  return (
    <Touchable aria-live="polite" onPress={onPress} style={styles.pill}>
      <Icon name="arrow-up" size={16} color="onFill" />
      <AppText variant="label" color="onFill">
        {t('feed.newStories', { count })}
      </AppText>
    </Touchable>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  pill: {
    position: 'absolute',
    top: SPACING.sm,
    alignSelf: 'center',
    minHeight: MIN_TOUCH_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    paddingHorizontal: SPACING.lg,
    borderRadius: RADII.pill,
    backgroundColor: colors.accentFill,
    boxShadow: `0 4px 16px ${applyOpacity(colors.media, 0.35)}`,
  },
}));
