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

/** Routes carry ids, never records, so a screen always shows what is stored. */
export type StackRoutes = {
  Home: NavigatorScreenParams<TabRoutes> | undefined;
  Board: {boardId: string};
  Card: {cardId: string};
  Checklist: {checklistId: string};
  History: undefined;
  Subscription: undefined;
  Notebook: {notebookId: string};
  DeletedPages: {notebookId: string};
  PageEditor: {pageId: string; place?: Place; find?: string; isNew?: boolean};
  PageVersion: {pageId: string; versionId: number};
};

export type ScreenProps<Name extends keyof StackRoutes> =
  NativeStackScreenProps<StackRoutes, Name>;

declare global {
  namespace ReactNavigation {
    interface RootParamList extends StackRoutes {}
  }
}
