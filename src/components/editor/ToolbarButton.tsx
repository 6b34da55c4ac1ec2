import {memo} from 'react';
import {View} from 'react-native';

import type {CommandName} from '../../../common/controlMessages';
import {useEditor, useEditorState} from '../../hooks/editor/useEditor';
import {usePalette} from '../../hooks/usePalette';
import {toggleState} from '../../native/screenReader';
import Icon from '../Icon';
import type {IconName} from '../Icon';
import Tappable from '../Tappable';
import type {TappableProps} from '../Tappable';
import {COMMAND_FACES} from './toolbarCommands';

interface ToolbarButtonProps extends TappableProps {
  label: string;
  icon: IconName;
  /** A button that is on is filled. One that is partly on is outlined. */
  isOn?: boolean | 'mixed';
}

const ToolbarButton = ({label, icon, isOn, ...props}: ToolbarButtonProps) => {
  const {palette} = usePalette();
  const well = {
    backgroundColor:
      isOn === true ? palette.swatches.slate.tint : 'transparent',
    borderColor: isOn ? palette.accent : 'transparent',
    borderStyle: isOn === 'mixed' ? 'dashed' : 'solid',
  } as const;

  return (
    <Tappable
      isRepeatable
      aria-label={label}
      className="flex-1 items-center justify-center"
      {...props}>
      {/* In a browser, a click inside a disabled button would take the focus. */}
      <View
        pointerEvents="none"
        className="h-9 w-9 items-center justify-center rounded-lg border"
        style={well}>
        <Icon name={icon} size={22} tone={isOn ? 'accent' : 'ink'} />
      </View>
    </Tappable>
  );
};

export default ToolbarButton;

interface CommandButtonProps {
  name: CommandName;
}

/** Runs a command at the caret, and shows what the editor reports of it. */
export const CommandButton = memo(({name}: CommandButtonProps) => {
  const {label, icon, isToggle} = COMMAND_FACES[name];
  const editor = useEditor();
  const isOn = useEditorState(({toolbar}) =>
    toolbar?.mixed.includes(name) ? 'mixed' : !!toolbar?.active.includes(name),
  );
  const isDisabled = useEditorState(
    ({toolbar}) => toolbar?.disabled.includes(name) ?? true,
  );

  return (
    <ToolbarButton
      label={label}
      icon={icon}
      isOn={isOn}
      disabled={isDisabled}
      onPress={() => editor.send({type: 'command', name})}
      {...(isToggle && toggleState(isOn))}
    />
  );
});
