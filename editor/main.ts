import {readToEditor} from '../common/protocol';
import type {ToApp} from '../common/protocol';
import {createPageSync} from './sync/pageSync';
import type {PageSync} from './sync/pageSync';
import {PageEditor} from './view/PageEditor';

declare const ReactNativeWebView: {postMessage(json: string): void};

const post = (message: ToApp) =>
  ReactNativeWebView.postMessage(JSON.stringify(message));

const editor = new PageEditor(post, () => sync);

window.addEventListener('message', ({data}) => {
  const message = readToEditor(data);
  if (message && 'loadId' in message) {
    sync.receive(message);
  } else if (message) {
    editor.receive(message);
  }
});

const sync: PageSync = createPageSync(editor, post);
