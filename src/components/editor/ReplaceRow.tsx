import {useRef, useState} from 'react';
import {View} from 'react-native';
import type {TextInputProps} from 'react-native';
import {useEditor, useEditorMessage} from '../../hooks/editor/useEditor';
import {useStoreDispatch} from '../../hooks/useStore';
import {KEEPS_FOCUS} from '../../native/browserProps';
import {showToast} from '../../store/toastsSlice';
import Tappable from '../Tappable';
import TextField from '../TextField';
import Typography from '../Typography';

/** For a field that takes text exactly as typed, and keeps the keyboard on Return. */
export const LITERAL_FIELD = {
  autoCapitalize: 'none',
  autoCorrect: false,
  submitBehavior: 'submit',
  // react-native-web knows only this older prop.
  blurOnSubmit: false,
} satisfies TextInputProps;

const BUTTONS = [
  {text: 'One', label: 'Replace one', isAll: false},
  {text: 'All', label: 'Replace all', isAll: true},
];

const describeReplaced = (count: number) => {
  if (count === 0) {
    return 'Nothing replaced. Replace changes only text that is spelled as you typed it.';
  }
  return count === 1
    ? 'Replaced 1 match.'
    : `Replaced ${count.toLocaleString('en-US')} matches.`;
};

interface ReplaceRowProps {
  hasMatches: boolean;
}

/** The find bar's second row. */
const ReplaceRow = ({hasMatches}: ReplaceRowProps) => {
  const dispatch = useStoreDispatch();
  const editor = useEditor();
  const [text, setText] = useState('');
  const wasAll = useRef(false);

  // One replacement shows in the count of matches, and needs no toast.
  useEditorMessage('replaced', ({count}) => {
    if (wasAll.current || count === 0) {
      dispatch(showToast({message: describeReplaced(count)}));
    }
  });

  const replace = (isAll: boolean) => {
    wasAll.current = isAll;
    editor.send({type: 'replace', text, isAll});
  };

  return (
    <View className="flex-row pl-11">
      <TextField
        autoFocus={hasMatches}
        label="Replace with"
        placeholder="Replace with"
        value={text}
        className="min-w-0 flex-1"
        onFocus={editor.yieldFocus}
        onChangeText={setText}
        onSubmitEditing={() => hasMatches && replace(false)}
        {...LITERAL_FIELD}
      />
      <View className="w-[132px] flex-row" {...KEEPS_FOCUS}>
        {BUTTONS.map(button => (
          <Tappable
            key={button.label}
            aria-label={button.label}
            isRepeatable={!button.isAll}
            disabled={!hasMatches}
            className="flex-1 items-center justify-center"
            onPress={() => replace(button.isAll)}>
            <Typography
              variant="label"
              tone="accent"
              maxFontSizeMultiplier={1.5}>
              {button.text}
            </Typography>
          </Tappable>
        ))}
      </View>
    </View>
  );
};

export default ReplaceRow;
