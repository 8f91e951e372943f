import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { BriefKind } from '@/adapters/api/generated';
import { AppText } from '@/components/ui/AppText';
import { Icon } from '@/components/ui/Icon';
import { SPACING } from '@/lib/theme';

const ICONS = {
  upcoming: { name: 'timer-sand', color: 'textSecondary' },
  quiet: { name: 'weather-night', color: 'textSecondary' },
  outage: { name: 'access-point-off', color: 'amber' },
} as const;

interface BriefNoticeProps {
  status: keyof typeof ICONS;
  kind: BriefKind;
}

/** Says why an edition has no text. */
export function BriefNotice({ status, kind }: BriefNoticeProps): ReactNode {
  const { t } = useTranslation('briefs');
  return (
    <View style={styles.notice}>
      <Icon {...ICONS[status]} />
      <View style={styles.text}>
        <AppText variant="bodyStrong">{t(`${status}.title`)}</AppText>
        <AppText variant="caption" color="textSecondary">
          {status === 'quiet' ? t(`quiet.${kind}`) : t(`${status}.message`)}
        </AppText>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  notice: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  text: { flex: 1, gap: 2 },
});
