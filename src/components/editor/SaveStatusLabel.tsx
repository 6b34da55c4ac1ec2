import {useEffect, useState} from 'react';
import {useEditorState, useHasCaret} from '../../hooks/editor/useEditor';
import Typography from '../Typography';

const LABELS = {saved: 'Saved', saving: 'Saving', unsaved: 'Not saved'};

/** While one is typing, a save must stand this long before it is shown. */
const SETTLE_MS = 1000;

/**
 * "Saving" stays through the pauses and saves of a spell of typing, so that the
 * label doesn't flicker. "Saved" is only ever shown late, never early.
 */
const SaveStatusLabel = () => {
  const status = useEditorState(state => state.status);
  const hasCaret = useHasCaret();
  const [shown, setShown] = useState(status);
  const isSettling = status === 'saved' && shown === 'saving' && hasCaret;
  if (shown !== status && !isSettling) {
    setShown(status);
  }

  useEffect(() => {
    if (isSettling) {
      const timer = setTimeout(() => setShown('saved'), SETTLE_MS);
      return () => clearTimeout(timer);
    }
  }, [isSettling]);

  return (
    // It is not a live region: it changes often, and a failure has its toast.
    <Typography
      role="status"
      aria-live="off"
      variant="caption"
      tone={shown === 'unsaved' ? 'danger' : 'softInk'}
      maxFontSizeMultiplier={1.3}>
      {LABELS[shown]}
    </Typography>
  );
};

export default SaveStatusLabel;
