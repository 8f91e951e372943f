import { render, screen } from '@testing-library/react-native';
import { WebView } from 'react-native-webview';

import { NativeWebPage } from '@/adapters/system/NativeWebPage';

jest.mock('react-native-webview', () => ({
  WebView: class extends jest.requireActual('react').Component {
    injectJavaScript = jest.fn();
    render = () => null;
  },
}));

function renderWebView() {
  const handlers = { onProgress: jest.fn(), onUrlChange: jest.fn(), onError: jest.fn() };
  render(<NativeWebPage url="https://example.com/article" {...handlers} />);
  const { props, instance } = screen.UNSAFE_getByType(WebView);
  return { props, instance, ...handlers };
}

test('a link that targets a new window loads in the same view', () => {
  const { props, instance } = renderWebView();

  props.onOpenWindow({ nativeEvent: { targetUrl: 'https://example.org/' } });

  expect(instance.injectJavaScript).toHaveBeenCalledWith(
    expect.stringContaining('location.assign("https://example.org/")'),
  );
});

test('a new window for a script URL runs nothing', () => {
  const { props, instance } = renderWebView();

  props.onOpenWindow({ nativeEvent: { targetUrl: 'javascript:void(0)' } });

  expect(instance.injectJavaScript).not.toHaveBeenCalled();
});

test('a link to another app is not followed', () => {
  const { props } = renderWebView();

  expect(props.onShouldStartLoadWithRequest({ url: 'market://details?id=app' })).toBe(false);
});

test.each(['onContentProcessDidTerminate', 'onRenderProcessGone'])(
  '%s is reported as a failure',
  (eventName) => {
    const { props, onError } = renderWebView();

    props[eventName]();

    expect(onError).toHaveBeenCalled();
  },
);
