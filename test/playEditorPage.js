import {act} from '@testing-library/react-native';
import {createPageSync} from '../editor/sync/pageSync';
import {webViews} from './fakes/webView';

export const pass = ms => act(() => jest.advanceTimersByTimeAsync(ms));

/** Plays the editor page in the newest web view, over a bridge that takes 20 ms. */
export const startPage = async () => {
  const view = webViews.at(-1);
  const opened = [];
  let shown;
  const post = message =>
    setTimeout(() => view.postFromPage(JSON.stringify(message)), 20);
  const sync = createPageSync(
    {
      open: page => {
        shown = page;
        opened.push(page.html);
      },
      close: () => (shown = undefined),
      settle: () => {},
    },
    post,
  );
  view.onPageMessage = json => {
    const message = JSON.parse(json);
    if ('loadId' in message) {
      sync.receive(message);
    }
  };
  await pass(100);
  return {
    view,
    opened,
    /** The load on show, or undefined while the page is blank. */
    shown: () => shown,
    report: message => post(message) && pass(20),
    write: html =>
      sync.reportChange(
        {from: 0, removed: 1, lines: [{kind: 'p', html}]},
        {line: 0, offset: html.length},
        shown.title,
      ),
    retitle: title => {
      shown = {...shown, title};
      sync.reportChange(null, {line: 0, offset: 0}, title);
    },
    received: type =>
      view.received.map(JSON.parse).filter(message => message.type === type),
  };
};
