import {render} from '@testing-library/react-native';
import {createRef} from 'react';
import {webViews} from '../../test/fakes/webView';
import {EDITOR_PAGE} from './editorPage.generated';
import EditorWebView from './EditorWebView';

jest.mock('react-native-webview', () => require('../../test/fakes/webView'));
jest.useFakeTimers();

const mount = () => {
  const props = {
    ref: createRef(),
    backgroundColor: '#FFFFFF',
    isDark: false,
    onMessage: jest.fn(),
    onKilled: jest.fn(),
    onLoadError: jest.fn(),
  };
  const {rerender} = render(<EditorWebView {...props} />);
  return {props, rerender, view: webViews.at(-1)};
};

test('any text reaches the page as it is, and never runs', () => {
  const {props, view} = mount();
  const json = JSON.stringify({
    text: '"\'`${x}\\\n\u2028</script>"}));throw 1;// 😀 \ud83d',
  });
  props.ref.current.post(json);
  view.postFromPage(json);
  jest.runOnlyPendingTimers();
  expect(view.received).toEqual([json]);
  expect(props.onMessage).toHaveBeenCalledWith(json);
});

test('a change of theme repaints the ground, and leaves the page and status bar alone', () => {
  const {props, rerender, view} = mount();
  const {source} = view.props;
  rerender(<EditorWebView {...props} isDark backgroundColor="#1E2124" />);
  expect(view.props.style.backgroundColor).toBe('#1E2124');
  expect(view.props.autoManageStatusBarEnabled).toBe(false);
  expect(view.props.source).toBe(source);
  expect(source).toEqual({html: EDITOR_PAGE});
});

test('it goes to no address, and hands none to the browser', () => {
  const {originWhitelist, onShouldStartLoadWithRequest} = mount().view.props;
  expect(originWhitelist).toEqual(['*']);
  expect(onShouldStartLoadWithRequest({url: 'about:blank'})).toBe(true);
  for (const url of ['https://example.com', 'file:///a', 'tel:1']) {
    expect(onShouldStartLoadWithRequest({url})).toBe(false);
  }
});

test('a death and a failed load are reported', () => {
  const {props, view} = mount();
  view.kill();
  expect(props.onKilled).toHaveBeenCalledTimes(1);

  const preventDefault = jest.fn();
  view.props.onError({preventDefault});
  expect(props.onLoadError).toHaveBeenCalledTimes(1);
  expect(preventDefault).toHaveBeenCalled();
});
