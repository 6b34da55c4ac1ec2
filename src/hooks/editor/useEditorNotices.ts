import {useEffect, useEffectEvent, useRef} from 'react';
import {PAGE_TOO_LARGE_MESSAGE} from '../../../common/pageLines';
import {dismissToast, showToast} from '../../store/toastsSlice';
import {useStoreDispatch} from '../useStore';
import {useEditor, useEditorMessage} from './useEditor';

const SIMPLIFIED = {
  images: 'Images were left out.',
  tables: 'Tables became lines.',
};

/** Tells the user what became of a paste on this page. */
export const useEditorNotices = (pageId: string) => {
  const dispatch = useStoreDispatch();
  const editor = useEditor();
  const offerId = useRef<string>(undefined);
  const withdrawOffer = () => {
    if (offerId.current) {
      dispatch(dismissToast(offerId.current));
      offerId.current = undefined;
    }
  };

  useEditorMessage('tooLarge', () =>
    dispatch(showToast({message: PAGE_TOO_LARGE_MESSAGE})),
  );

  useEditorMessage('simplified', ({parts}) => {
    const losses = parts.flatMap(part =>
      part === 'links' ? [] : SIMPLIFIED[part],
    );
    if (losses.length > 0) {
      const message = ['Paste simplified.', ...losses].join(' ');
      dispatch(showToast({message}));
    }
    withdrawOffer();
    if (parts.includes('links')) {
      const offer = showToast({
        message: 'Links kept their addresses.',
        action: {
          label: 'Remove addresses',
          onPress: () => editor.send({type: 'removeAddresses'}),
        },
      });
      offerId.current = dispatch(offer).payload.id;
    }
  });

  // The offer is about the last paste on this page, so it goes with the page.
  const handleLeft = useEffectEvent(withdrawOffer);
  useEffect(() => () => handleLeft(), [pageId]);
};
