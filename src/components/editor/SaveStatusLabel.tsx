import {useSessionField} from '../../hooks/editor/useEditorSession';
import type {EditorSession} from '../../services/editor/EditorSession';
import Typography from '../Typography';

const LABELS = {saved: 'Saved', saving: 'Saving', unsaved: 'Not saved'};

interface SaveStatusLabelProps {
  session: EditorSession;
}

/** Not a live region: it changes every few seconds, and a failure has its toast. */
const SaveStatusLabel = ({session}: SaveStatusLabelProps) => {
  const status = useSessionField(session, 'status');
  return (
    <Typography
      role="status"
      aria-live="off"
      variant="caption"
      tone={status === 'unsaved' ? 'danger' : 'softInk'}
      maxFontSizeMultiplier={1.3}>
      {LABELS[status]}
    </Typography>
  );
};

export default SaveStatusLabel;
