import {View} from 'react-native';
import {useSessionField} from '../../hooks/editor/useEditorSession';
import {useFieldFocus} from '../../hooks/editor/useFieldFocus';
import {useIsReadOnly} from '../../hooks/useIsReadOnly';
import type {EditorSession} from '../../services/editor/EditorSession';
import {onOneLine} from '../../types/text';
import TextField from '../TextField';
import Typography from '../Typography';

// The title stays in view, so a long one must leave room for the text. It shows
// three whole lines: padding would let part of a fourth through.
const typeFor = (title: string) =>
  title.length > 36
    ? 'my-2.5 max-h-[75px] py-0 text-[20px] leading-[25px]'
    : 'max-h-[95px] py-2.5 text-[27px] leading-[33px]';

interface TitleFieldProps {
  session: EditorSession;
  isNew?: boolean;
  onSubmit(): void;
}

const TitleField = ({session, isNew, onSubmit}: TitleFieldProps) => {
  const title = useSessionField(session, 'title');
  const error = useSessionField(session, 'titleError');
  const isRead = useSessionField(session, 'pageId') !== null;
  const isReadOnly = useIsReadOnly();
  const focusProps = useFieldFocus();

  // Until the page has been read, typing would have nowhere to go.
  if (!isRead) {
    return <View className="h-[58px]" />;
  }
  return (
    <View className="mx-5 border-b border-line pt-1">
      {/* Multiline only to wrap. react-native-web submits such a field by blurOnSubmit. */}
      <TextField
        isBare
        multiline
        label="Page title"
        placeholder={isReadOnly ? 'Untitled' : 'Title'}
        value={title}
        readOnly={isReadOnly}
        autoFocus={isNew}
        returnKeyType="next"
        submitBehavior="submit"
        blurOnSubmit
        maxFontSizeMultiplier={1.6}
        className={`px-0 font-bold web:[field-sizing:content] ${typeFor(title)}`}
        onChangeText={text => session.setTitle(onOneLine(text))}
        onSubmitEditing={onSubmit}
        {...focusProps}
      />
      {!!error && (
        <Typography
          role="alert"
          variant="caption"
          tone="danger"
          className="pb-2">
          {error}
        </Typography>
      )}
    </View>
  );
};

export default TitleField;
