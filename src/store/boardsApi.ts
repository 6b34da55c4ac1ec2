import * as boards from '../services/boards/BoardService';
import * as cards from '../services/boards/CardService';
import * as columns from '../services/boards/ColumnService';
import {addComment, deleteComment} from '../services/boards/CommentService';
import * as tags from '../services/boards/TagService';
import type {Board, BoardSummary, Card, CardPlace, Tag} from '../types/boards';
import {api} from './api';
import {reading, writing} from './serviceCalls';

const TAGS = ['Boards'] as const;
// A card's text is saved even in read-only mode, since it was typed before its fields locked.
const ALREADY_TYPED = {isAllowedReadOnly: true};

const boardsApi = api.enhanceEndpoints({addTagTypes: TAGS}).injectEndpoints({
  endpoints: build => ({
    boards: build.query<BoardSummary[], void>({
      queryFn: reading(boards.listBoards),
      providesTags: TAGS,
    }),
    board: build.query<Board | null, string>({
      queryFn: reading(boards.readBoard),
      providesTags: TAGS,
    }),
    // A card's fields start from what is read, so it is never a cached copy.
    card: build.query<Card | null, string>({
      queryFn: reading(cards.readCard),
      providesTags: TAGS,
      keepUnusedDataFor: 0,
    }),
    createBoard: build.mutation<string, string>({
      queryFn: writing(boards.createBoard),
      invalidatesTags: TAGS,
    }),
    renameBoard: build.mutation<void, {id: string; name: string}>({
      queryFn: writing((context, {id, name}) =>
        boards.renameBoard(context, id, name),
      ),
      invalidatesTags: TAGS,
    }),
    deleteBoard: build.mutation<void, string>({
      queryFn: writing(boards.deleteBoard),
      invalidatesTags: TAGS,
    }),
    addColumn: build.mutation<string, {boardId: string; name: string}>({
      queryFn: writing((context, {boardId, name}) =>
        columns.addColumn(context, boardId, name),
      ),
      invalidatesTags: TAGS,
    }),
    renameColumn: build.mutation<void, {id: string; name: string}>({
      queryFn: writing((context, {id, name}) =>
        columns.renameColumn(context, id, name),
      ),
      invalidatesTags: TAGS,
    }),
    moveColumn: build.mutation<void, {id: string; index: number}>({
      queryFn: writing((context, {id, index}) =>
        columns.moveColumn(context, id, index),
      ),
      invalidatesTags: TAGS,
    }),
    deleteColumn: build.mutation<void, string>({
      queryFn: writing(columns.deleteColumn),
      invalidatesTags: TAGS,
    }),
    addCard: build.mutation<string, {columnId: string; title: string}>({
      queryFn: writing((context, {columnId, title}) =>
        cards.addCard(context, columnId, title),
      ),
      invalidatesTags: TAGS,
    }),
    setCardTitle: build.mutation<void, {id: string; text: string}>({
      queryFn: writing((context, {id, text}) =>
        cards.setCardTitle(context, id, text, ALREADY_TYPED),
      ),
      invalidatesTags: TAGS,
    }),
    setCardDescription: build.mutation<void, {id: string; text: string}>({
      queryFn: writing((context, {id, text}) =>
        cards.setCardDescription(context, id, text, ALREADY_TYPED),
      ),
      invalidatesTags: TAGS,
    }),
    setCardDueDate: build.mutation<void, {id: string; day: string | null}>({
      queryFn: writing((context, {id, day}) =>
        cards.setCardDueDate(context, id, day),
      ),
      invalidatesTags: TAGS,
    }),
    deleteCard: build.mutation<void, string>({
      queryFn: writing(cards.deleteCard),
      invalidatesTags: TAGS,
    }),
    addTag: build.mutation<void, {cardId: string} & Omit<Tag, 'id'>>({
      queryFn: writing((context, {cardId, ...tag}) =>
        tags.addTag(context, cardId, tag),
      ),
      invalidatesTags: TAGS,
    }),
    editTag: build.mutation<void, Tag>({
      queryFn: writing(tags.editTag),
      invalidatesTags: TAGS,
    }),
    deleteTag: build.mutation<void, string>({
      queryFn: writing(tags.deleteTag),
      invalidatesTags: TAGS,
    }),
    setCardTag: build.mutation<
      void,
      {cardId: string; tagId: string; isChosen: boolean}
    >({
      queryFn: writing((context, {cardId, tagId, isChosen}) =>
        tags.setCardTag(context, cardId, tagId, isChosen),
      ),
      invalidatesTags: TAGS,
    }),
    addComment: build.mutation<string, {cardId: string; body: string}>({
      queryFn: writing((context, {cardId, body}) =>
        addComment(context, cardId, body),
      ),
      invalidatesTags: TAGS,
    }),
    deleteComment: build.mutation<void, {cardId: string; id: string}>({
      queryFn: writing((context, {cardId, id}) =>
        deleteComment(context, cardId, id),
      ),
      invalidatesTags: TAGS,
    }),
    moveCard: build.mutation<
      void,
      {boardId: string; cardId: string; place: CardPlace}
    >({
      queryFn: writing((context, {cardId, place}) =>
        cards.moveCard(context, cardId, place),
      ),
      invalidatesTags: TAGS,
      // The card lands at once, and goes back if the write fails.
      onQueryStarted: (
        {boardId, cardId, place},
        {dispatch, queryFulfilled},
      ) => {
        const {undo} = dispatch(
          boardsApi.util.updateQueryData('board', boardId, board => {
            const isMoved = ({id}: {id: string}) => id === cardId;
            const from = board?.columns.find(column =>
              column.cards.some(isMoved),
            );
            const to = board?.columns.find(({id}) => id === place.columnId);
            if (from && to) {
              const [card] = from.cards.splice(
                from.cards.findIndex(isMoved),
                1,
              );
              to.cards.splice(place.index, 0, card);
            }
          }),
        );
        queryFulfilled.catch(undo);
      },
    }),
  }),
});

export const {
  useBoardsQuery,
  useBoardQuery,
  useCardQuery,
  useCreateBoardMutation,
  useRenameBoardMutation,
  useDeleteBoardMutation,
  useAddColumnMutation,
  useRenameColumnMutation,
  useMoveColumnMutation,
  useDeleteColumnMutation,
  useAddCardMutation,
  useSetCardTitleMutation,
  useSetCardDescriptionMutation,
  useSetCardDueDateMutation,
  useDeleteCardMutation,
  useAddTagMutation,
  useEditTagMutation,
  useDeleteTagMutation,
  useSetCardTagMutation,
  useAddCommentMutation,
  useDeleteCommentMutation,
  useMoveCardMutation,
} = boardsApi;
