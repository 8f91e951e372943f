import { makeStyles } from '@rneui/themed';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Screen } from '@/components/layout/Screen';
import { MessageState } from '@/components/states/MessageState';
import { useServices } from '@/contexts/ServicesContext';
import type { RootScreenProps } from '@/lib/routes';

import { BrowserBar } from './browser/BrowserBar';
import { LoadProgress } from './browser/LoadProgress';

export function BrowserScreen({ route }: RootScreenProps<'Browser'>): ReactNode {
  const { url, title } = route.params;
  const { t } = useTranslation(['news', 'common']);
  const { WebPage } = useServices();
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const [currentUrl, setCurrentUrl] = useState(url);
  const [progress, setProgress] = useState(0);
  const [hasFailed, setHasFailed] = useState(false);

  function reloadPage(): void {
    setCurrentUrl(url);
    setProgress(0);
    setHasFailed(false);
  }

  return (
    <Screen>
      <BrowserBar title={title} url={currentUrl} />
      <View style={[styles.page, { marginBottom: insets.bottom }]}>
        {hasFailed ? (
          <MessageState
            icon="web-off"
            color="amber"
            title={t('browser.failedTitle')}
            message={t('browser.failedMessage')}
            action={{ title: t('common:actions.retry'), icon: 'refresh', onPress: reloadPage }}
          />
        ) : (
          <>
            <WebPage
              url={url}
              onUrlChange={setCurrentUrl}
              onProgress={setProgress}
              onError={() => setHasFailed(true)}
            />
            {progress < 1 && <LoadProgress progress={progress} />}
          </>
        )}
      </View>
    </Screen>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  page: { flex: 1, borderTopWidth: 1, borderTopColor: colors.border },
}));
