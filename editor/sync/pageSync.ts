/**
 * The editor's end of the bridge. Every change is sent as it happens, numbered,
 * and sent again until the app acknowledges it, so the app never has to ask for
 * the text. A load that lacks a change made here is ignored, so a page never
 * reopens with older text than the user last saw. It needs no DOM.
 */
import {htmlToLines} from '../../common/pageHtml';
import type {Line, Splice} from '../../common/pageLines';
import {createRepeater} from '../../common/repeat';
import type {
  Place,
  Revised,
  SyncToApp,
  SyncToEditor,
} from '../../common/syncMessages';

const RESEND_MS = 300;

const NO_SPLICE: Splice = {from: 0, removed: 0, lines: []};

export interface PageToOpen {
  pageId: string;
  title: string;
  html: string;
  lines: Line[];
  place: Place;
  /** An earlier version or a deleted page, whatever access the user has. */
  isReadOnly: boolean;
}

/** What the sync needs of whatever shows the page. */
export interface Surface {
  open(page: PageToOpen): void;
  /** Shows no page. */
  close(): void;
  /** Ends any composition; its changes are reported before this returns. */
  settle(): void;
}

export interface PageSync {
  receive(message: SyncToEditor): void;
  /** `splice` is null when only the title changed. */
  reportChange(splice: Splice | null, place: Place, title: string): void;
  reportPlace(place: Place): void;
}

type Load = Extract<SyncToEditor, {type: 'load' | 'close'}>;

export const createPageSync = (
  surface: Surface,
  post: (message: SyncToApp) => void,
): PageSync => {
  let current: {pageId: string; title: string} | undefined;
  let loadId = -1;
  let revision = 0;
  let unacknowledged: Revised[] = [];
  const lastEdits = new Map<string, number>();

  const instance = String(Math.random());
  const announce = () => post({type: 'ready', instance});
  const announcer = createRepeater(RESEND_MS, announce);
  const resend = () => unacknowledged.forEach(message => post(message));
  const resender = createRepeater(RESEND_MS, resend);

  const send = (message: Revised) => {
    unacknowledged.push(message);
    resender.start();
    post(message);
  };

  const acknowledge = (upTo: number) => {
    const rest = unacknowledged.filter(message => message.revision > upTo);
    if (rest.length === 0) {
      resender.stop();
    } else if (rest.length < unacknowledged.length) {
      resender.restart();
    }
    unacknowledged = rest;
  };

  const load = (message: Load) => {
    if (message.loadId <= loadId) {
      return;
    }
    surface.settle();
    // The app loads again once it has the edit that this load lacks.
    if (
      message.type === 'load' &&
      (lastEdits.get(message.pageId) ?? 0) > message.revision
    ) {
      return;
    }
    // Whatever the surface reports as it swaps pages belongs to neither.
    current = undefined;
    loadId = message.loadId;
    const lines = message.type === 'load' && htmlToLines(message.html);
    if (message.type === 'load' && lines) {
      const {pageId, title = '', html, place, isReadOnly = false} = message;
      surface.open({pageId, title, html, lines, place, isReadOnly});
      current = {pageId, title};
    } else {
      surface.close();
    }
    send({
      type: 'loaded',
      loadId,
      revision: ++revision,
      ...(lines === null && {isUnreadable: true}),
    });
  };

  announcer.start();
  announce();
  return {
    receive: message => {
      announcer.stop();
      if (message.type === 'ack') {
        acknowledge(message.revision);
      } else if (message.type === 'finish') {
        resend();
        surface.settle();
        post({type: 'finished', request: message.request, revision});
      } else {
        load(message);
      }
    },
    reportChange: (splice, place, title) => {
      if (!current) {
        return;
      }
      const isRetitled = title !== current.title;
      if (splice || isRetitled) {
        current.title = title;
        lastEdits.set(current.pageId, ++revision);
        send({
          type: 'patch',
          loadId,
          revision,
          ...(isRetitled && {title}),
          ...(splice ?? NO_SPLICE),
          place,
        });
      }
    },
    reportPlace: place => current && post({type: 'place', loadId, place}),
  };
};
