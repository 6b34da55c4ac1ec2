import {memo, useCallback, useState} from 'react';
import {ScrollView, View} from 'react-native';
import type {CommandName} from '../../../common/controlMessages';
import type {EditorRemote} from '../../hooks/editor/useEditorRemote';
import {useStoreSelector} from '../../hooks/useStore';
import {KEEPS_FOCUS, SCROLLS_SIDEWAYS} from '../../native/browserProps';
import {dismissKeyboard} from '../../native/keyboard';
import IconButton from '../IconButton';
import ToolbarButton from './ToolbarButton';
import {TOOLBAR_GROUPS} from './toolbarCommands';

const SMALLEST_BUTTON = 44;

/** Ends the row in the middle of a button, which shows that it scrolls. */
const buttonWidthFor = (rowWidth: number) =>
  rowWidth / (Math.floor(rowWidth / SMALLEST_BUTTON - 0.5) + 0.5);

interface ToolbarProps {
  remote: EditorRemote;
}

const Toolbar = ({remote}: ToolbarProps) => {
  const [buttonWidth, setButtonWidth] = useState(SMALLEST_BUTTON);
  const isTextFocused = useStoreSelector(({editor}) => editor.isTextFocused);
  const isFieldFocused = useStoreSelector(({editor}) => editor.isFieldFocused);

  const handleCommand = useCallback(
    (name: CommandName) => {
      // A command acts at the caret, so the keyboard must be there too.
      if (!isTextFocused) {
        remote.focusText();
      }
      remote.send({type: 'command', name});
    },
    [isTextFocused, remote],
  );

  const handleHideKeyboard = () => {
    remote.send({type: 'blur'});
    dismissKeyboard();
  };

  return (
    <View
      role="toolbar"
      aria-label="Formatting"
      className="flex-row border-t border-line"
      {...KEEPS_FOCUS}>
      <ScrollView
        horizontal
        keyboardShouldPersistTaps="always"
        showsHorizontalScrollIndicator={false}
        onLayout={({nativeEvent: {layout}}) =>
          setButtonWidth(
            Math.max(SMALLEST_BUTTON, buttonWidthFor(layout.width)),
          )
        }
        {...SCROLLS_SIDEWAYS}>
        {TOOLBAR_GROUPS.map((group, index) => (
          <View key={index} className="flex-row">
            {index > 0 && (
              <View className="absolute bottom-3.5 left-0 top-3.5 w-px bg-line" />
            )}
            {group.map(command => (
              <ToolbarButton
                key={command.name}
                command={command}
                width={buttonWidth}
                onPress={handleCommand}
              />
            ))}
          </View>
        ))}
      </ScrollView>
      <View className="border-l border-line">
        <IconButton
          icon="keyboard-close-outline"
          label="Hide keyboard"
          disabled={!isTextFocused && !isFieldFocused}
          className="h-12 w-12"
          onPress={handleHideKeyboard}
        />
      </View>
    </View>
  );
};

export default memo(Toolbar);
