import type {Line, Splice} from '../../common/pageLines';
import type {Place, SyncToApp, SyncToEditor} from '../../common/syncMessages';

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
  post({type: 'ready'});
  return {
    receive: message => {
      const load = {pageId: message.pageId, loadId: message.loadId};
      if (message.type === 'load') {
        surface.settle();
        current = load;
        revision = message.revision;
        post({type: 'loaded', ...load, lines: surface.open(message)});
      } else if (message.type === 'finish') {
        surface.settle();
        post({type: 'finished', ...load, revision});
      }
    },
    reportChange: (splice, place) => {
      if (current) {
        revision += 1;
        post({type: 'patch', ...current, revision, ...splice, place});
      }
    },
    reportPlace: place => current && post({type: 'place', ...current, place}),
  };
};
