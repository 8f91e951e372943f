import { type ReactNode, useRef } from 'react';
import { WebView } from 'react-native-webview';

import type { WebPageProps } from '@/domain/services';
import { isWebUrl, upgradeToHttps } from '@/domain/urls';

export function NativeWebPage({ url, onProgress, onUrlChange, onError }: WebPageProps): ReactNode {
  const webViewRef = useRef<WebView>(null);

  function loadUrl(targetUrl: string): void {
    if (!isWebUrl(targetUrl)) return;
    const urlLiteral = JSON.stringify(upgradeToHttps(targetUrl));
    webViewRef.current?.injectJavaScript(`location.assign(${urlLiteral}); true;`);
  }

  return (
    <WebView
      ref={webViewRef}
      source={{ uri: upgradeToHttps(url) }}
      // A URL outside originWhitelist would be handed to another app, so filter it here instead.
      originWhitelist={['*']}
      onShouldStartLoadWithRequest={(request) =>
        isWebUrl(request.url) || request.url.startsWith('about:')
      }
      onLoadProgress={({ nativeEvent }) => onProgress(nativeEvent.progress)}
      onNavigationStateChange={(state) => {
        if (isWebUrl(state.url)) onUrlChange(state.url);
      }}
      // Without this, Android loads a link that targets a new window into an invisible view.
      onOpenWindow={({ nativeEvent }) => loadUrl(nativeEvent.targetUrl)}
      onError={onError}
      // The system ends the page's process when memory is low, which leaves the view blank.
      onContentProcessDidTerminate={onError}
      onRenderProcessGone={onError}
      allowsBackForwardNavigationGestures
      allowsInlineMediaPlayback
    />
  );
}
