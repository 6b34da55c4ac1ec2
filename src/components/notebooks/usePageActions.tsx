import {skipToken} from '@reduxjs/toolkit/query';
import {useState} from 'react';
import {useIsReadOnly, useStoreDispatch} from '../../hooks/useStore';
import {
  deletePageWithUndo,
  sendPageToNotebook,
} from '../../store/notebookEdits';
import {useNotebooksQuery} from '../../store/notebooksApi';
import {useAddPageMutation, usePageSummaryQuery} from '../../store/pagesApi';
import type {PageSummary} from '../../types/notebooks';
import {countOf} from '../../utils/countOf';
import MenuModal from '../MenuModal';
import type {MenuAction} from '../MenuModal';

const useOtherNotebooks = (page?: PageSummary | null) => {
  const {data: notebooks = []} = useNotebooksQuery();
  return notebooks.filter(({id}) => id !== page?.notebookId);
};

interface NotebookPickerProps {
  page: PageSummary;
  onClose(): void;
}

export const NotebookPicker = ({page, onClose}: NotebookPickerProps) => {
  const dispatch = useStoreDispatch();
  return (
    <MenuModal
      title="Move to notebook"
      onClose={onClose}
      actions={useOtherNotebooks(page).map(notebook => ({
        label: notebook.name,
        detail: countOf(notebook.pageCount, 'page'),
        icon: 'notebook-outline',
        color: notebook.color,
        onPress: () => dispatch(sendPageToNotebook(page.id, notebook)),
      }))}
    />
  );
};

/** The rows that a page's two menus share. `onMove` shows a NotebookPicker. */
export const useMoveAndDelete = (
  page: PageSummary | null | undefined,
  {onMove, onDeleted}: {onMove(): void; onDeleted?(): void},
): MenuAction[] => {
  const dispatch = useStoreDispatch();
  const others = useOtherNotebooks(page);
  return [
    {
      label: 'Move to notebook',
      icon: 'file-move-outline',
      isDisabled: others.length === 0,
      onPress: onMove,
    },
    {
      label: 'Delete',
      icon: 'trash-can-outline',
      isDestructive: true,
      onPress: async () => {
        if (page && !(await dispatch(deletePageWithUndo(page.id))).error) {
          onDeleted?.();
        }
      },
    },
  ];
};

interface OpenPage {
  pageId: string | null;
  onOpenNew(pageId: string): void;
  onDeleted(): void;
}

/** New page, Move to notebook and Delete, for the editor's menu. Render `dialog` beside it. */
export const usePageActions = ({pageId, onOpenNew, onDeleted}: OpenPage) => {
  const isReadOnly = useIsReadOnly();
  const {currentData: page} = usePageSummaryQuery(pageId ?? skipToken);
  const [addPage] = useAddPageMutation();
  const [isMoving, setIsMoving] = useState(false);
  const moveAndDelete = useMoveAndDelete(page, {
    onMove: () => setIsMoving(true),
    onDeleted,
  });
  if (!page || isReadOnly) {
    return {actions: [], dialog: null};
  }

  const newPage: MenuAction = {
    label: 'New page',
    icon: 'square-edit-outline',
    onPress: async () => {
      const {data: newId} = await addPage(page.notebookId);
      if (newId) {
        onOpenNew(newId);
      }
    },
  };
  return {
    actions: [newPage, ...moveAndDelete],
    dialog: isMoving && (
      <NotebookPicker page={page} onClose={() => setIsMoving(false)} />
    ),
  };
};
