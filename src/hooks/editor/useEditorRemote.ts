import {useState} from 'react';
import type {RefObject} from 'react';
import type {ToEditor} from '../../../common/protocol';
import type {EditorWebViewHandle} from '../../native/EditorWebView';
import type {EditorSession} from '../../services/editor/EditorSession';

/** How the screen's controls reach whichever web view is mounted. */
export interface EditorRemote {
  view: RefObject<EditorWebViewHandle | null>;
  send(message: ToEditor): void;
  /** Gives the text the keyboard, as soon as the page has loaded. */
  focusText(): void;
}

const createRemote = (session: EditorSession): EditorRemote => {
  const view: EditorRemote['view'] = {current: null};
  const send = (message: ToEditor) => {
    view.current?.post(JSON.stringify(message));
  };

  const focusText = () => {
    const focusIfReady = () => {
      if (session.getSnapshot().phase === 'ready') {
        stopWaiting();
        view.current?.takeFocus();
        send({type: 'focus'});
      }
    };
    const stopWaiting = session.subscribe(focusIfReady);
    focusIfReady();
  };

  return {view, send, focusText};
};

export const useEditorRemote = (session: EditorSession) =>
  useState(() => createRemote(session))[0];
