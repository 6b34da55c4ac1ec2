import type {NavigatorScreenParams} from '@react-navigation/native';
import type {NativeStackScreenProps} from '@react-navigation/native-stack';
import type {Place} from '../../common/syncMessages';

export type TabRoutes = {
  Boards: undefined;
  Lists: undefined;
  Notebooks: undefined;
  Focus: undefined;
  Settings: undefined;
};

/** Routes name records by id, so a screen always shows what is stored. */
export type StackRoutes = {
  Home: NavigatorScreenParams<TabRoutes> | undefined;
  Board: {boardId: string};
  Card: {cardId: string};
  Checklist: {checklistId: string};
  History: undefined;
  Subscription: undefined;
  Notebook: {notebookId: string};
  DeletedPages: {notebookId: string};
  DeletedNotebooks: undefined;
  NotebookSearch: {notebookId: string};
  PageEditor: {
    pageId: string;
    /** A search result opens at its match, with its query in the find bar. */
    place?: Place;
    find?: string;
    /** The caret starts in the title. */
    isNew?: boolean;
    /** The caret starts in the text, and the page is dropped if left blank. */
    isQuick?: boolean;
  };
  DeletedPage: {pageId: string};
  PageVersion: {pageId: string; versionId: number};
};

const EDITOR_ROUTES: readonly string[] = [
  'PageEditor',
  'PageVersion',
  'DeletedPage',
] satisfies (keyof StackRoutes)[];

/** Whether the route's screen shows a page in the web view. */
export const isEditorRoute = ({name}: {name: string}) =>
  EDITOR_ROUTES.includes(name);

export type ScreenProps<Name extends keyof StackRoutes> =
  NativeStackScreenProps<StackRoutes, Name>;

declare global {
  namespace ReactNavigation {
    interface RootParamList extends StackRoutes {}
  }
}
