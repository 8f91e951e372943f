import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { NavigationBar } from '@/components/layout/NavigationBar';
import { ShareButton } from '@/components/layout/ShareButton';
import { AppText } from '@/components/ui/AppText';
import { IconButton } from '@/components/ui/IconButton';
import { useServices } from '@/contexts/ServicesContext';
import { SPACING } from '@/lib/theme';
import { showToast } from '@/lib/toast';

export function BrowserBar({ title, url }: { title: string; url: string }): ReactNode {
  const { t } = useTranslation('news');
  const { system } = useServices();

  function openOutside(): void {
    system.openUrl(url).catch(() => showToast('error', t('browser.openFailed')));
  }

  return (
    <NavigationBar>
      <View style={styles.bar}>
        <View style={styles.titles}>
          <AppText role="heading" variant="bodyStrong" numberOfLines={1}>
            {title}
          </AppText>
          {/* The end of a host name identifies the site, so a long one is cut at its start. */}
          <AppText variant="caption" color="textSecondary" numberOfLines={1} ellipsizeMode="head">
            {new URL(url).hostname.replace(/^www\./, '')}
          </AppText>
        </View>
        <IconButton icon="open-in-new" label={t('browser.openOutside')} onPress={openOutside} />
        <ShareButton message={url} />
      </View>
    </NavigationBar>
  );
}

const styles = StyleSheet.create({
  bar: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
  titles: { flex: 1, marginLeft: SPACING.xs },
});
