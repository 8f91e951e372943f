import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button, type ButtonProps } from '@/components/ui/Button';
import { useServices } from '@/contexts/ServicesContext';
import { SPACING } from '@/lib/theme';

interface DetailActionsProps {
  primaryAction?: ButtonProps;
  /** What the shared message says about the item. */
  shareSummary: string;
}

export function DetailActions({ primaryAction, shareSummary }: DetailActionsProps): ReactNode {
  const { t } = useTranslation(['map', 'common']);
  const { system } = useServices();
  return (
    <View style={styles.actions}>
      {primaryAction && <Button {...primaryAction} style={styles.action} />}
      <Button
        variant="secondary"
        icon="share-variant-outline"
        title={t('common:actions.share')}
        onPress={() => void system.shareText(t('detail.shareMessage', { summary: shareSummary }))}
        style={styles.action}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  actions: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm },
  action: { flexGrow: 1 },
});
