import { makeStyles } from '@rneui/themed';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

/** Shows that loading has begun before the page reports any progress. */
const MIN_VISIBLE_PERCENT = 8;

export function LoadProgress({ progress }: { progress: number }): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const percent = Math.round(progress * 100);
  return (
    <View
      accessible
      role="progressbar"
      aria-label={t('loading')}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      style={[styles.bar, { width: `${Math.max(percent, MIN_VISIBLE_PERCENT)}%` }]}
    />
  );
}

const useStyles = makeStyles(({ colors }) => ({
  bar: { position: 'absolute', top: 0, left: 0, height: 3, backgroundColor: colors.accentFill },
}));
