import {
  useEffect,
  useEffectEvent,
  useImperativeHandle,
  useRef,
  useState,
} from 'react';
import {reportError} from '../utils/reportError';
import type {EditorWebViewProps} from './EditorWebView';

// What a phone's web view defines before the page's own script runs.
const BRIDGE =
  "<script>window.ReactNativeWebView={postMessage:json=>parent.postMessage(json,'*')}</script>";

/** The page is large and a launch does not need it, so it is kept out of the app's script. */
const loadPage = async () => {
  const {EDITOR_PAGE} = await import('./editorPage.generated');
  return EDITOR_PAGE.replace(/^\s*(<!doctype html>)?/i, `$&${BRIDGE}`);
};

const FILL = {flex: 1, minHeight: 0, width: '100%', border: 0};

const EditorWebView = ({
  ref,
  backgroundColor,
  isDark,
  onMessage,
  onKilled,
  onLoadError,
}: EditorWebViewProps) => {
  const frame = useRef<HTMLIFrameElement>(null);
  const hasLoaded = useRef(false);
  const [page, setPage] = useState<string>();

  const handleLoadError = useEffectEvent((error: unknown) => {
    reportError('Loading the editor', error);
    onLoadError();
  });
  useEffect(() => {
    loadPage().then(setPage, handleLoadError);
  }, []);

  useImperativeHandle(
    ref,
    () => ({
      post: json => frame.current?.contentWindow?.postMessage(json, '*'),
      takeFocus: () => frame.current?.contentWindow?.focus(),
    }),
    [],
  );

  const handleMessage = useEffectEvent(({source, data}: MessageEvent) => {
    if (source && source === frame.current?.contentWindow) {
      onMessage(String(data));
    }
  });
  useEffect(() => {
    window.addEventListener('message', handleMessage);
    return () => window.removeEventListener('message', handleMessage);
  }, []);

  // A frame that loads a second time has lost the page that it held.
  const handleLoad = () => {
    if (hasLoaded.current) {
      onKilled();
    }
    hasLoaded.current = true;
  };

  // A frame is see-through only while its colour scheme is that of its page.
  const colorScheme = isDark ? 'dark' : 'light';
  return page === undefined ? null : (
    <iframe
      ref={frame}
      title="Editor"
      srcDoc={page}
      onLoad={handleLoad}
      style={{...FILL, backgroundColor, colorScheme}}
    />
  );
};

export default EditorWebView;
