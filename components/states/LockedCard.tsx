import { makeStyles } from '@rneui/themed';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { IconBadge } from '@/components/ui/IconBadge';
import type { IconName } from '@/lib/icons';
import { applyOpacity, SPACING } from '@/lib/theme';

interface LockedCardProps {
  icon?: IconName;
  /** Says what is there, as in "2 clips · 4 photos". */
  title: string;
  message: string;
  actionTitle?: string;
  onUnlock: () => void;
}

export function LockedCard({
  icon = 'lock',
  title,
  message,
  actionTitle,
  onUnlock,
}: LockedCardProps): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <Card style={styles.card}>
      <IconBadge icon={icon} size={44} />
      <AppText variant="title" align="center">
        {title}
      </AppText>
      <AppText variant="detail" color="textSecondary" align="center">
        {message}
      </AppText>
      <Button title={actionTitle ?? t('actions.unlock')} onPress={onUnlock} style={styles.action} />
    </Card>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  card: {
    alignItems: 'center',
    gap: 6,
    borderColor: applyOpacity(colors.accentText, 0.4),
    backgroundColor: applyOpacity(colors.accentText, 0.07),
  },
  action: { alignSelf: 'stretch', marginTop: SPACING.sm },
}));
