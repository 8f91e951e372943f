import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { FailedState } from '@/components/states/FailedState';
import { MessageState } from '@/components/states/MessageState';
import type { QueryStatus } from '@/components/states/QueryContent';
import { Skeleton, SkeletonBlock } from '@/components/states/Skeleton';
import { isMissingResource } from '@/domain/apiError';
import { BRIEF_SECTIONS } from '@/domain/briefs';
import { SPACING } from '@/lib/theme';

/** The states of a brief that has no data: deleted, failed or loading. */
export function UnavailableBrief({ query }: { query: QueryStatus }): ReactNode {
  const { t } = useTranslation('briefs');
  const navigation = useNavigation();

  if (isMissingResource(query.error)) {
    return (
      <MessageState
        icon="text-box-remove-outline"
        title={t('brief.missingTitle')}
        message={t('brief.missingMessage')}
        action={{
          title: t('brief.showLatest'),
          onPress: () => navigation.navigate('Tabs', { screen: 'Briefs' }, { pop: true }),
        }}
      />
    );
  }
  if (query.isError || query.isPaused) {
    return <FailedState error={query.error} onRetry={() => void query.refetch()} />;
  }
  return (
    <Skeleton style={styles.skeleton}>
      <View style={styles.lines}>
        <SkeletonBlock width="60%" height={12} />
        <SkeletonBlock width="45%" height={32} />
        <SkeletonBlock width="90%" height={18} />
      </View>
      {BRIEF_SECTIONS.map((name) => (
        <View key={name} style={styles.lines}>
          <SkeletonBlock width="50%" height={24} />
          <SkeletonBlock height={14} />
          <SkeletonBlock height={14} />
          <SkeletonBlock width="70%" height={14} />
        </View>
      ))}
    </Skeleton>
  );
}

const styles = StyleSheet.create({
  skeleton: { gap: SPACING.xxl, paddingTop: SPACING.sm },
  lines: { gap: SPACING.md },
});
