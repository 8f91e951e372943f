import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { IconButton } from '@/components/ui/IconButton';
import { MIN_TOUCH_SIZE, SPACING } from '@/lib/theme';

export const NAVIGATION_BAR_HEIGHT = MIN_TOUCH_SIZE + 2 * SPACING.sm;

interface NavigationBarProps {
  title?: string;
  /** Icon buttons at the trailing edge. */
  actions?: ReactNode;
  /** Replaces the title and actions, as a search field does. */
  children?: ReactNode;
}

/** The header of a pushed screen. */
export function NavigationBar({ title, actions, children }: NavigationBarProps): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <View style={styles.bar}>
      <IconButton
        icon="chevron-left"
        label={t('actions.back')}
        onPress={() => navigation.goBack()}
      />
      <View style={styles.content}>
        {children}
        {title !== undefined && (
          <AppText role="heading" variant="bodyStrong" align="center" numberOfLines={1}>
            {title}
          </AppText>
        )}
      </View>
      {!children && <View style={styles.actions}>{actions}</View>}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    minHeight: NAVIGATION_BAR_HEIGHT,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    paddingHorizontal: SPACING.lg,
  },
  content: { flex: 1 },
  actions: { minWidth: MIN_TOUCH_SIZE, flexDirection: 'row', gap: SPACING.sm },
});
