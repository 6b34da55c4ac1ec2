import {useDrafts} from '../../hooks/editor/useDrafts';
import {
  useDeleteNotebookMutation,
  useNotebookContentsQuery,
} from '../../store/notebooksApi';
import type {Notebook, NotebookContents} from '../../types/notebooks';
import {countOf} from '../../utils/countOf';
import ConfirmModal from '../ConfirmModal';

const describeLoss = (contents?: NotebookContents) => {
  if (!contents) {
    return "All its pages go with it. This can't be undone.";
  }
  const {pages, deletedPages, unsavedPages} = contents;
  if (pages + deletedPages === 0) {
    return 'It has no pages.';
  }
  const deleted = deletedPages
    ? ` and ${countOf(deletedPages, 'deleted page')}`
    : '';
  const unsaved = unsavedPages
    ? `, with changes to ${countOf(unsavedPages, 'page')} not yet saved`
    : '';
  return `It holds ${countOf(pages, 'page')}${deleted}${unsaved}. This can't be undone.`;
};

interface DeleteNotebookModalProps {
  notebook: Notebook;
  onDeleted?(): void;
  onClose(): void;
}

const DeleteNotebookModal = ({
  notebook: {id, name},
  onDeleted,
  onClose,
}: DeleteNotebookModalProps) => {
  const {unsavedPageIds} = useDrafts().getSnapshot();
  const contents = useNotebookContentsQuery({id, unsavedPageIds});
  const [deleteNotebook] = useDeleteNotebookMutation();

  const handleConfirm = async () => {
    const outcome = await deleteNotebook(id);
    if (!outcome.error) {
      onDeleted?.();
    }
    return outcome;
  };

  return (
    !contents.isLoading && (
      <ConfirmModal
        title={`Delete “${name}”?`}
        message={describeLoss(contents.data)}
        actionLabel="Delete"
        onConfirm={handleConfirm}
        onClose={onClose}
      />
    )
  );
};

export default DeleteNotebookModal;
