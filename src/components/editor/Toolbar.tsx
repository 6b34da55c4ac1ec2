import {memo, useState} from 'react';
import {View, useWindowDimensions} from 'react-native';
import {useEditor, useHasCaret} from '../../hooks/editor/useEditor';
import {KEEPS_FOCUS} from '../../native/browserProps';
import ToolbarButton, {CommandButton} from './ToolbarButton';
import {FULL_ROW_WIDTH, layOutToolbar} from './toolbarCommands';

/** One fixed row, shown while the page has the caret, and a panel with the rest. */
const Toolbar = () => {
  const editor = useEditor();
  const hasCaret = useHasCaret();
  const isWide = useWindowDimensions().width >= FULL_ROW_WIDTH;
  const {row, panel} = layOutToolbar(isWide);
  const [isPanelOpen, setIsPanelOpen] = useState(false);

  return (
    hasCaret && (
      <View
        role="toolbar"
        aria-label="Formatting"
        className="border-t border-line"
        {...KEEPS_FOCUS}>
        {/* The panel opens above the row, so no button moves under the thumb. */}
        {isPanelOpen && (
          <View
            className={`gap-1 bg-ground py-1.5 ${isWide ? 'px-1.5' : 'px-0.5'}`}>
            {panel.map((groups, index) => (
              <View
                key={index}
                className={`flex-row ${isWide ? 'gap-1.5' : 'gap-1'}`}>
                {groups.map(group => (
                  <View
                    key={group[0]}
                    className="flex-row rounded-lg bg-surface"
                    style={{flex: group.length}}>
                    {group.map(name => (
                      <CommandButton key={name} name={name} />
                    ))}
                  </View>
                ))}
              </View>
            ))}
          </View>
        )}
        <View className="h-12 flex-row">
          <CommandButton name="undo" />
          <ToolbarButton
            label="More formats"
            icon="format-letter-case"
            isOn={isPanelOpen}
            aria-expanded={isPanelOpen}
            onPress={() => setIsPanelOpen(!isPanelOpen)}
          />
          {row.map(name => (
            <CommandButton key={name} name={name} />
          ))}
          <ToolbarButton
            isRepeatable={false}
            label="Hide keyboard"
            icon="keyboard-close-outline"
            onPress={editor.blur}
          />
        </View>
      </View>
    )
  );
};

export default memo(Toolbar);
