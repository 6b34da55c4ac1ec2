import {useImperativeHandle, useRef} from 'react';
import type {Ref} from 'react';
import {WebView} from 'react-native-webview';
import {EDITOR_PAGE} from './editorPage.generated';

export interface EditorWebViewHandle {
  /** Hands JSON text to the page. */
  post(json: string): void;
  /** Makes the view the one that the keyboard types into. On Android, our patch also raises it. */
  takeFocus(): void;
}

export interface EditorWebViewProps {
  ref: Ref<EditorWebViewHandle>;
  /** Shows through the page, whose own ground is transparent. */
  backgroundColor: string;
  isDark: boolean;
  onMessage(json: string): void;
  /** The system ended the page. Only a new view, under a new key, revives it. */
  onKilled(): void;
  onLoadError(): void;
}

// A new `source` object would load the page again.
const SOURCE = {html: EDITOR_PAGE};

// An address outside the whitelist would be opened in the phone's browser, so
// all are let through to this check.
const ANY_ORIGIN = ['*'];
const isOwnPage = ({url}: {url: string}) => url === 'about:blank';

const EditorWebView = ({
  ref,
  backgroundColor,
  isDark,
  onMessage,
  onKilled,
  onLoadError,
}: EditorWebViewProps) => {
  const webView = useRef<WebView>(null);

  useImperativeHandle(
    ref,
    () => ({
      // The library's postMessage arrives on `document` on Android and on
      // `window` on iOS. A script arrives alike on both.
      post: json =>
        webView.current?.injectJavaScript(
          `window.dispatchEvent(new MessageEvent('message',{data:${JSON.stringify(json)}}));true;`,
        ),
      takeFocus: () => webView.current?.requestFocus(),
    }),
    [],
  );

  return (
    <WebView
      ref={webView}
      source={SOURCE}
      style={{backgroundColor}}
      originWhitelist={ANY_ORIGIN}
      onShouldStartLoadWithRequest={isOwnPage}
      onMessage={event => onMessage(event.nativeEvent.data)}
      onContentProcessDidTerminate={onKilled}
      onRenderProcessGone={onKilled}
      onError={event => {
        // Keeps the library from drawing its own white error screen.
        event.preventDefault();
        onLoadError();
      }}
      textZoom={100}
      setBuiltInZoomControls={false}
      overScrollMode="never"
      dataDetectorTypes={['none']}
      fraudulentWebsiteWarningEnabled={false}
      allowsLinkPreview={false}
      indicatorStyle={isDark ? 'white' : 'black'}
      // It would put back the status bar of the theme that the app started in.
      autoManageStatusBarEnabled={false}
      automaticallyAdjustContentInsets={false}
      // The screen makes room for the keyboard; iOS would inset the page again.
      removeIosKeyboardObserver
      hideKeyboardAccessoryView
      keyboardDisplayRequiresUserAction={false}
    />
  );
};

export default EditorWebView;
