import type { ReactNode } from 'react';
import { WebView } from 'react-native-webview';

import type { WebPageProps } from '@/domain/services';
import { isWebUrl } from '@/domain/urls';

export function NativeWebPage({ url, onProgress, onUrlChange, onError }: WebPageProps): ReactNode {
  return (
    <WebView
      source={{ uri: url }}
      // A URL outside originWhitelist would be handed to another app, so filter it here instead.
      originWhitelist={['*']}
      onShouldStartLoadWithRequest={(request) =>
        isWebUrl(request.url) || request.url.startsWith('about:')
      }
      onLoadProgress={({ nativeEvent }) => onProgress(nativeEvent.progress)}
      onNavigationStateChange={(state) => {
        if (isWebUrl(state.url)) onUrlChange(state.url);
      }}
      onError={onError}
      allowsBackForwardNavigationGestures
      allowsInlineMediaPlayback
    />
  );
}
