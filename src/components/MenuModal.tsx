import {View} from 'react-native';
import {usePalette} from '../hooks/usePalette';
import {toggleState} from '../native/screenReader';
import type {ColorName} from '../types/colors';
import Icon from './Icon';
import type {IconName} from './Icon';
import SheetModal from './SheetModal';
import Tappable from './Tappable';
import Typography from './Typography';

export interface MenuAction {
  label: string;
  icon: IconName;
  detail?: string;
  color?: ColorName;
  isDestructive?: boolean;
  isDisabled?: boolean;
  /** Marks the present choice, in a menu that picks one. */
  isChosen?: boolean;
  onPress(): unknown;
}

/** A false entry is left out, so that one can be conditional. */
type Entries = readonly (MenuAction | false)[];

interface MenuModalProps {
  title: string;
  /** Shown above the rows. */
  note?: string;
  /** The rows, or groups of them with a line between. */
  actions: Entries | readonly Entries[];
  /** Called just before the chosen action. */
  onClose(): void;
}

const isGrouped = (
  actions: MenuModalProps['actions'],
): actions is readonly Entries[] => actions.some(Array.isArray);

const MenuModal = ({title, note, actions, onClose}: MenuModalProps) => {
  const {swatches} = usePalette().palette;
  const groups = (isGrouped(actions) ? actions : [actions])
    .map(group => group.filter(action => action !== false))
    .filter(group => group.length > 0);

  const renderAction = (action: MenuAction, index: number) => (
    <Tappable
      key={index}
      disabled={action.isDisabled}
      {...(action.isChosen && toggleState(true))}
      className="flex-row items-center gap-4 px-5 py-3.5"
      onPress={() => {
        onClose();
        action.onPress();
      }}>
      <Icon
        name={action.icon}
        tone={action.isDestructive ? 'danger' : 'softInk'}
        color={action.color && swatches[action.color].ink}
      />
      <View className="flex-1">
        <Typography tone={action.isDestructive ? 'danger' : 'ink'}>
          {action.label}
        </Typography>
        {!!action.detail && (
          <Typography variant="caption" tone="softInk">
            {action.detail}
          </Typography>
        )}
      </View>
      {action.isChosen && <Icon name="check" tone="accent" />}
    </Tappable>
  );

  return (
    <SheetModal title={title} onClose={onClose}>
      {!!note && (
        <Typography tone="softInk" className="px-5 py-4">
          {note}
        </Typography>
      )}
      {groups.map((group, index) => (
        <View key={index}>
          {index > 0 && <View className="my-1 h-px bg-line" />}
          {group.map(renderAction)}
        </View>
      ))}
    </SheetModal>
  );
};

export default MenuModal;
