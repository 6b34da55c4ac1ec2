import type {Line} from '../../../common/pageLines';
import {useStoreDispatch} from '../../hooks/useStore';
import {
  SHARE_FAILED_MESSAGE,
  sharePage,
} from '../../services/sharing/shareFiles';
import type {ShareFormat} from '../../services/sharing/shareFiles';
import {explainFailure} from '../../services/write';
import {showToast} from '../../store/toastsSlice';
import MenuModal from '../MenuModal';

interface SharePageMenuProps {
  title: string;
  lines: readonly Line[];
  onClose(): void;
}

const SharePageMenu = ({title, lines, onClose}: SharePageMenuProps) => {
  const dispatch = useStoreDispatch();
  const shareAs = (format: ShareFormat) => () =>
    sharePage({title, lines}, format).catch(error => {
      const message = explainFailure(
        'Sharing a page',
        error,
        SHARE_FAILED_MESSAGE,
      );
      dispatch(showToast({message}));
    });

  return (
    <MenuModal
      title="Share page"
      onClose={onClose}
      actions={[
        {
          label: 'Markdown',
          icon: 'language-markdown-outline',
          onPress: shareAs('markdown'),
        },
        {label: 'Web page', icon: 'web', onPress: shareAs('webPage')},
        {label: 'Plain text', icon: 'text', onPress: shareAs('plainText')},
      ]}
    />
  );
};

export default SharePageMenu;
