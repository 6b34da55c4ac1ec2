import {createRef} from 'react';
import type {ControlToApp, PagePart} from '../../../common/controlMessages';
import type {EditorWebViewHandle} from '../../native/EditorWebView';
import {dismissKeyboard} from '../../native/keyboard';
import type {
  EditorSession,
  EditorSnapshot,
} from '../../services/editor/EditorSession';

/** The reports that describe the editor until the next of their type. */
const LASTING_REPORTS = ['toolbar', 'focusChanged', 'found', 'link'] as const;

type Reports = {
  [Type in (typeof LASTING_REPORTS)[number]]?: Extract<
    ControlToApp,
    {type: Type}
  >;
};

export interface EditorState extends EditorSnapshot, Reports {
  /** The height of the bars under the web view. */
  footHeight: number;
}

export type EditorHandle = ReturnType<typeof createEditorHandle>;

/**
 * The one way that the writing screen's parts reach the editor: the session,
 * the web view's focus, and what the editor last said about its controls. The
 * page's text never passes through here.
 */
export const createEditorHandle = (session: EditorSession) => {
  const view = createRef<EditorWebViewHandle>();
  const listeners = new Set<() => void>();
  let reports: Reports = {};
  let footHeight = 0;
  const notify = () => listeners.forEach(listener => listener());

  const placeCaret = (part?: PagePart) => {
    view.current?.takeFocus();
    session.send({type: 'focus', part});
    // Android may keep its keyboard down until a field has the caret, so ask again then.
    if (!reports.focusChanged?.isFocused) {
      const stop = session.on('focusChanged', ({isFocused}) => {
        stop();
        if (isFocused) {
          view.current?.takeFocus();
        }
      });
    }
  };

  return {
    ...session,
    view,
    /** What the find bar opens with. */
    lastQuery: '',

    getState: (): EditorState => ({
      ...session.getSnapshot(),
      ...reports,
      footHeight,
    }),

    subscribe: (listener: () => void) => {
      listeners.add(listener);
      const unsubscribe = session.subscribe(listener);
      return () => {
        listeners.delete(listener);
        unsubscribe();
      };
    },

    /** Keeps one web view's reports, and forgets them when the result is called. */
    followReports: () => {
      const stops = LASTING_REPORTS.map(type =>
        session.on(type, report => {
          reports = {...reports, [type]: report};
          notify();
        }),
      );
      return () => {
        stops.forEach(stop => stop());
        reports = {};
        notify();
      };
    },

    setFootHeight: (height: number) => {
      footHeight = height;
      notify();
    },

    /** Raises the keyboard once the page has loaded, unless it is closed first. */
    focus: (part?: PagePart) => {
      const focusIfLoaded = () => {
        const {phase} = session.getSnapshot();
        if (phase !== 'loading') {
          stopWaiting();
        }
        if (phase === 'ready') {
          placeCaret(part);
        }
      };
      const stopWaiting = session.subscribe(focusIfLoaded);
      focusIfLoaded();
    },

    /** For when a field takes the keyboard, which a phone's web view doesn't notice. */
    yieldFocus: () => session.send({type: 'blur'}),

    blur: () => {
      session.send({type: 'blur'});
      dismissKeyboard();
    },
  };
};
