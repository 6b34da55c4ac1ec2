import {View} from 'react-native';
import {usePalette} from '../hooks/usePalette';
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
  onPress(): unknown;
}

interface MenuModalProps {
  title: string;
  /** A false entry is left out, so that one can be conditional. */
  actions: readonly (MenuAction | false)[];
  /** Called just before the chosen action. */
  onClose(): void;
}

const MenuModal = ({title, actions, onClose}: MenuModalProps) => {
  const {swatches} = usePalette().palette;
  return (
    <SheetModal title={title} onClose={onClose}>
      {actions.map(
        (action, index) =>
          action && (
            <Tappable
              key={index}
              disabled={action.isDisabled}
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
            </Tappable>
          ),
      )}
    </SheetModal>
  );
};

export default MenuModal;
