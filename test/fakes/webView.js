import {runInNewContext} from 'node:vm';
import {createElement, useEffect, useImperativeHandle, useState} from 'react';
import {Platform} from 'react-native';

/** Every web view that has been mounted, oldest first. */
export const webViews = [];

const createView = () => {
  const deliver = action => setTimeout(() => view.isAlive && action());
  const dispatchEvent = ({type, data}) => {
    if (type === 'message') {
      view.received.push(data);
      view.onPageMessage?.(data);
    }
  };
  const view = {
    renders: 0,
    received: [],
    isAlive: true,
    requestFocus: jest.fn(),
    injectJavaScript: script => {
      deliver(() =>
        runInNewContext(script, {window: {dispatchEvent}, MessageEvent}),
      );
    },
    postFromPage: data => {
      deliver(() => view.props.onMessage({nativeEvent: {data}}));
    },
    /** Ends the page's process, and says so as this phone does. */
    kill: () => {
      view.isAlive = false;
      const {onContentProcessDidTerminate, onRenderProcessGone} = view.props;
      (Platform.OS === 'ios'
        ? onContentProcessDidTerminate
        : onRenderProcessGone)({nativeEvent: {}});
    },
  };
  webViews.push(view);
  return view;
};

/**
 * Stands in for react-native-webview. An injected script really runs, and the
 * message events that it dispatches are handed to the view's `onPageMessage`.
 * As on both phones, a message arrives after the call that sent it, and none
 * arrives once the view is unmounted or killed.
 */
export const WebView = ({ref, ...props}) => {
  const [view] = useState(createView);
  view.props = props;
  view.renders += 1;
  useImperativeHandle(ref, () => view, [view]);
  useEffect(
    () => () => {
      view.isAlive = false;
    },
    [view],
  );
  return createElement('RNCWebView');
};
