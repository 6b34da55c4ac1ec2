import * as boards from '../services/BoardService';
import * as cards from '../services/CardService';
import * as columns from '../services/ColumnService';
import {addComment, deleteComment} from '../services/CommentService';
import {addTag, setCardTag} from '../services/TagService';
import type {Board, BoardSummary, Card, CardPlace} from '../types/boards';
import {api} from './api';
import {mutationsOf} from './mutationsOf';
import {reading, writing} from './serviceCalls';

const TAGS = ['Boards'] as const;
const changing = mutationsOf(TAGS);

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
    createBoard: build.mutation(changing(boards.createBoard)),
    renameBoard: build.mutation(changing(boards.renameBoard)),
    deleteBoard: build.mutation(changing(boards.deleteBoard)),
    addColumn: build.mutation(changing(columns.addColumn)),
    renameColumn: build.mutation(changing(columns.renameColumn)),
    moveColumn: build.mutation(changing(columns.moveColumn)),
    deleteColumn: build.mutation(changing(columns.deleteColumn)),
    addCard: build.mutation(changing(cards.addCard)),
    setCardTitle: build.mutation(changing(cards.setCardTitle)),
    setCardDescription: build.mutation(changing(cards.setCardDescription)),
    setCardDueDate: build.mutation(changing(cards.setCardDueDate)),
    deleteCard: build.mutation(changing(cards.deleteCard)),
    addTag: build.mutation(changing(addTag)),
    setCardTag: build.mutation(changing(setCardTag)),
    addComment: build.mutation(changing(addComment)),
    deleteComment: build.mutation(changing(deleteComment)),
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
  useSetCardTagMutation,
  useAddCommentMutation,
  useDeleteCommentMutation,
  useMoveCardMutation,
} = boardsApi;
