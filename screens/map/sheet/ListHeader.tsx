import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { AutoFocusView } from '@/components/ui/AutoFocusView';
import { IconButton } from '@/components/ui/IconButton';
import type { groupItems } from '@/domain/map/items';
import { useFormatters } from '@/hooks/useFormatters';
import { joinDetails } from '@/lib/formatters';
import { SPACING } from '@/lib/theme';

interface ListHeaderProps {
  title: string;
  groups: ReturnType<typeof groupItems>;
  /** Set for a list that a tap opened, which then takes the screen reader's focus. */
  onClose?: () => void;
}

export function ListHeader({ title, groups, onClose }: ListHeaderProps): ReactNode {
  const { t } = useTranslation(['map', 'common']);
  const { formatNumber } = useFormatters();
  const TitleView = onClose ? AutoFocusView : View;
  const counts = groups
    .filter(({ kind }) => kind !== 'infrastructure' || groups.length === 1)
    .map(({ kind, items: { length: count } }) =>
      t(`list.counts.${kind}`, { count, value: formatNumber(count) }),
    );

  return (
    <View style={styles.header}>
      <TitleView style={styles.titles}>
        <AppText role="heading" variant="headline">
          {title}
        </AppText>
        <AppText variant="caption" color="textSecondary">
          {joinDetails(counts)}
        </AppText>
      </TitleView>
      {onClose && <IconButton icon="close" label={t('common:actions.close')} onPress={onClose} />}
    </View>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  titles: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    justifyContent: 'space-between',
    columnGap: SPACING.md,
  },
});
