import {runInNewContext} from 'node:vm';
import {createElement, useImperativeHandle, useState} from 'react';

/** Every web view that has been mounted, oldest first. */
export const webViews = [];

/**
 * Stands in for react-native-webview. An injected script really runs, and the
 * message events that it dispatches are handed to the view's `onPageMessage`.
 */
export const WebView = ({ref, ...props}) => {
  const [view] = useState(() => {
    const created = {renders: 0, received: [], requestFocus: jest.fn()};
    const dispatchEvent = ({type, data}) => {
      if (type === 'message') {
        created.received.push(data);
        created.onPageMessage?.(data);
      }
    };
    created.injectJavaScript = script => {
      runInNewContext(script, {window: {dispatchEvent}, MessageEvent});
    };
    created.postFromPage = data =>
      created.props.onMessage({nativeEvent: {data}});
    webViews.push(created);
    return created;
  });
  view.props = props;
  view.renders += 1;
  useImperativeHandle(ref, () => view, [view]);
  return createElement('RNCWebView');
};
