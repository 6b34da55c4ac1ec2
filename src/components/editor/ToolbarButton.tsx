import {memo} from 'react';
import {View} from 'react-native';
import type {CommandName} from '../../../common/controlMessages';
import {usePalette} from '../../hooks/usePalette';
import {useStoreSelector} from '../../hooks/useStore';
import {toggleState} from '../../native/screenReader';
import Icon from '../Icon';
import Tappable from '../Tappable';
import type {ToolbarCommand} from './toolbarCommands';

interface ToolbarButtonProps {
  command: ToolbarCommand;
  width: number;
  onPress(name: CommandName): void;
}

const ToolbarButton = ({command, width, onPress}: ToolbarButtonProps) => {
  const {name, label, icon, isToggle} = command;
  const {palette} = usePalette();
  const isPressed = useStoreSelector(({editor: {toolbar}}) =>
    toolbar.mixed.includes(name) ? 'mixed' : toolbar.active.includes(name),
  );
  const isDisabled = useStoreSelector(({editor}) =>
    editor.toolbar.disabled.includes(name),
  );

  // A format that the whole selection has is filled; that of a part is outlined.
  const well = {
    backgroundColor:
      isPressed === true ? palette.swatches.slate.tint : 'transparent',
    borderColor: isPressed ? palette.accent : 'transparent',
    borderStyle: isPressed === 'mixed' ? 'dashed' : 'solid',
  } as const;

  return (
    <Tappable
      aria-label={label}
      {...(isToggle && toggleState(isPressed))}
      disabled={isDisabled}
      className="h-12 items-center justify-center"
      style={{width}}
      onPress={() => onPress(name)}>
      {/* In a browser, a click inside a disabled button would take the focus. */}
      <View
        pointerEvents="none"
        className="h-9 w-9 items-center justify-center rounded-lg border"
        style={well}>
        <Icon name={icon} size={22} tone={isPressed ? 'accent' : 'ink'} />
      </View>
    </Tappable>
  );
};

export default memo(ToolbarButton);
