import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Touchable } from '@/components/ui/Touchable';
import { LEGAL_PAGES, useLegalPages } from '@/hooks/account/useLegalPages';
import { MIN_TOUCH_SIZE, SPACING } from '@/lib/theme';

export function LegalLinks(): ReactNode {
  const { t } = useTranslation('paywall');
  const openLegalPage = useLegalPages();
  return (
    <View style={styles.links}>
      {LEGAL_PAGES.map((page) => (
        <Touchable key={page} role="link" onPress={() => openLegalPage(page)} style={styles.link}>
          <AppText variant="detail" color="textSecondary">
            {t(page)}
          </AppText>
        </Touchable>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  links: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'center',
    columnGap: SPACING.lg,
  },
  link: {
    minWidth: MIN_TOUCH_SIZE,
    minHeight: MIN_TOUCH_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
