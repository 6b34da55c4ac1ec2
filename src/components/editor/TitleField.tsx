import {View} from 'react-native';
import {useSessionField} from '../../hooks/editor/useEditorSession';
import {useFieldFocus} from '../../hooks/editor/useFieldFocus';
import {useIsReadOnly} from '../../hooks/useIsReadOnly';
import type {EditorSession} from '../../services/editor/EditorSession';
import TextField from '../TextField';
import Typography from '../Typography';

const TYPE = 'font-bold text-[24px] leading-[30px]';

const onOneLine = (text: string) =>
  text.replace(/[ \t]*[\r\n\u2028\u2029]\s*/g, ' ');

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
    return <View className="h-14" />;
  }
  return (
    <View className="px-5 pt-3">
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
        className={`max-h-[104px] px-0 py-[7px] web:[field-sizing:content] ${TYPE}`}
        onChangeText={text => session.setTitle(onOneLine(text))}
        onSubmitEditing={onSubmit}
        {...focusProps}
      />
      {!!error && (
        <Typography role="alert" variant="caption" tone="danger">
          {error}
        </Typography>
      )}
    </View>
  );
};

export default TitleField;
