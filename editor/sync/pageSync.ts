import type {Line, Splice} from '../../common/pageLines';
import {createRepeater} from '../../common/repeat';
import type {
  Place,
  Revised,
  SyncToApp,
  SyncToEditor,
} from '../../common/syncMessages';

const RESEND_MS = 300;

export interface PageToOpen {
  pageId: string;
  html: string;
  place: Place;
}

/** What the sync needs of whatever shows the page. */
export interface Surface {
  /** Shows a page. Returns its lines only if its HTML was not in our format. */
  open(page: PageToOpen): Line[] | undefined;
  /** Ends any composition; its changes are reported before this returns. */
  settle(): void;
}

export interface PageSync {
  receive(message: SyncToEditor): void;
  reportChange(splice: Splice, place: Place): void;
  reportPlace(place: Place): void;
}

/** The editor's end of the bridge. It needs no DOM. */
export const createPageSync = (
  surface: Surface,
  post: (message: SyncToApp) => void,
): PageSync => {
  let current: {pageId: string; loadId: number} | undefined;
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

  const load = (message: Extract<SyncToEditor, {type: 'load'}>) => {
    const {pageId, loadId} = message;
    if (current && loadId <= current.loadId) {
      return;
    }
    announcer.stop();
    surface.settle();
    // It lacks an edit made here. The app loads again once it has that edit.
    if ((lastEdits.get(pageId) ?? 0) > message.revision) {
      return;
    }
    // Whatever the surface reports as it swaps pages belongs to neither.
    current = undefined;
    const lines = surface.open(message);
    current = {pageId, loadId};
    send({type: 'loaded', ...current, revision: ++revision, lines});
  };

  announcer.start();
  announce();
  return {
    receive: message => {
      if (message.type === 'load') {
        load(message);
      } else if (message.type === 'ack') {
        acknowledge(message.revision);
      } else {
        resend();
        surface.settle();
        post({...message, type: 'finished', revision});
      }
    },
    reportChange: (splice, place) => {
      if (current) {
        lastEdits.set(current.pageId, ++revision);
        send({type: 'patch', ...current, revision, ...splice, place});
      }
    },
    reportPlace: place => current && post({type: 'place', ...current, place}),
  };
};
