import { makeStyles } from '@rneui/themed';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { BriefPreview } from '@/adapters/api/generated';
import { useIsPremium } from '@/hooks/useIsPremium';
import { RADII } from '@/lib/theme';
import { useIsBriefRead } from '@/state/readBriefs';

export function UnreadMark({ brief }: { brief: BriefPreview }): ReactNode {
  const { t } = useTranslation('briefs');
  const styles = useStyles();
  const isPremium = useIsPremium();
  const isRead = useIsBriefRead(brief.id);

  if (!isPremium || isRead || brief.status !== 'written') return null;
  return <View role="img" aria-label={t('unread')} style={styles.mark} />;
}

const useStyles = makeStyles(({ colors }) => ({
  mark: { width: 8, height: 8, borderRadius: RADII.pill, backgroundColor: colors.accentText },
}));
