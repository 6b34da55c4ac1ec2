import {useDrafts} from '../../hooks/editor/useDrafts';
import {useRenamePageMutation} from '../../store/pagesApi';
import {pageTitleSchema} from '../../types/notebooks';
import type {PageSummary} from '../../types/notebooks';
import MenuModal from '../MenuModal';
import NameModal from '../NameModal';
import {NotebookPicker, useMoveAndDelete} from './usePageActions';

/** Which of a page's dialogs is open. */
export interface PageDialog {
  page: PageSummary;
  step: 'menu' | 'rename' | 'move';
}

interface PageMenuProps {
  dialog: PageDialog;
  /** The notebook's pages, in order. */
  pages: readonly PageSummary[];
  onMove(page: PageSummary, to: number): void;
  onChange(dialog: PageDialog | undefined): void;
}

/** A page row's menu, and the dialogs that it leads to. */
const PageMenu = ({dialog, pages, onMove, onChange}: PageMenuProps) => {
  const {page, step} = dialog;
  const drafts = useDrafts();
  const [rename] = useRenamePageMutation();
  const moveAndDelete = useMoveAndDelete(page, {
    onMove: () => onChange({page, step: 'move'}),
  });
  const index = pages.findIndex(({id}) => id === page.id);
  const handleClose = () => onChange(undefined);

  switch (step) {
    case 'rename': {
      const draft = drafts.readUnsaved().find(({pageId}) => pageId === page.id);
      return (
        <NameModal
          title="Rename page"
          actionLabel="Rename"
          fieldLabel="Title"
          schema={pageTitleSchema}
          initialName={(draft ?? page).title}
          onSubmit={title => rename({pageId: page.id, title})}
          onClose={handleClose}
        />
      );
    }
    case 'move':
      return <NotebookPicker page={page} onClose={handleClose} />;
    case 'menu':
      return (
        <MenuModal
          title={page.label}
          onClose={handleClose}
          actions={[
            {
              label: 'Rename',
              icon: 'pencil-outline',
              onPress: () => onChange({page, step: 'rename'}),
            },
            {
              label: 'Move to top',
              icon: 'arrow-collapse-up',
              isDisabled: index === 0,
              onPress: () => onMove(page, 0),
            },
            {
              label: 'Move up',
              icon: 'arrow-up',
              isDisabled: index === 0,
              onPress: () => onMove(page, index - 1),
            },
            {
              label: 'Move down',
              icon: 'arrow-down',
              isDisabled: index === pages.length - 1,
              onPress: () => onMove(page, index + 1),
            },
            ...moveAndDelete,
          ]}
        />
      );
  }
};

export default PageMenu;
