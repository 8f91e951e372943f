import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { Citation } from '@/components/citations/CitationLink';
import { CitedMarkdown } from '@/components/citations/CitedMarkdown';
import { AppText } from '@/components/ui/AppText';
import { IconBadge } from '@/components/ui/IconBadge';
import type { BriefSectionName } from '@/domain/briefs';
import { SPACING } from '@/lib/theme';

const SECTION_BADGES = {
  happened: { icon: 'flash', color: 'accentText' },
  matters: { icon: 'scale-balance', color: 'amber' },
  watch: { icon: 'eye-outline', color: 'teal' },
} as const;

interface BriefSectionProps {
  name: BriefSectionName;
  markdown: string;
  citations: Citation[];
}

export function BriefSection({ name, markdown, citations }: BriefSectionProps): ReactNode {
  const { t } = useTranslation('briefs');
  return (
    <View style={styles.section}>
      <View style={styles.header}>
        <IconBadge {...SECTION_BADGES[name]} size={30} />
        <AppText role="heading" variant="title" style={styles.title}>
          {t(`brief.${name}`)}
        </AppText>
      </View>
      <CitedMarkdown markdown={markdown} citations={citations} isProminent />
    </View>
  );
}

const styles = StyleSheet.create({
  section: { gap: SPACING.sm, marginTop: 20 },
  header: { flexDirection: 'row', alignItems: 'center', gap: 10 },
  title: { flex: 1 },
});
