import {runInNewContext} from 'node:vm';
import {createElement, useEffect, useImperativeHandle, useState} from 'react';

/** Every web view that has been mounted, oldest first. */
export const webViews = [];

const createView = () => {
  const view = {
    renders: 0,
    received: [],
    isMounted: true,
    requestFocus: jest.fn(),
    injectJavaScript: script => {
      runInNewContext(script, {window: {dispatchEvent}, MessageEvent});
    },
    postFromPage: data =>
      view.isMounted && view.props.onMessage({nativeEvent: {data}}),
  };
  const dispatchEvent = ({type, data}) => {
    if (type === 'message' && view.isMounted) {
      view.received.push(data);
      view.onPageMessage?.(data);
    }
  };
  webViews.push(view);
  return view;
};

/**
 * Stands in for react-native-webview. An injected script really runs, and the
 * message events that it dispatches are handed to the view's `onPageMessage`.
 * As on both phones, nothing crosses in either direction once it is unmounted.
 */
export const WebView = ({ref, ...props}) => {
  const [view] = useState(createView);
  view.props = props;
  view.renders += 1;
  useImperativeHandle(ref, () => view, [view]);
  useEffect(
    () => () => {
      view.isMounted = false;
    },
    [view],
  );
  return createElement('RNCWebView');
};
