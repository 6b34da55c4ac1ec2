import BottomSheet, {BottomSheetFlatList} from '@gorhom/bottom-sheet';
import {useEffect} from 'react';
import {View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {dismissKeyboard} from '../../native/keyboard';
import {useSetCardTagMutation} from '../../store/boardsApi';
import type {Card, Tag} from '../../types/boards';
import Backdrop from '../Backdrop';
import Button from '../Button';
import Icon from '../Icon';
import Overlay from '../Overlay';
import SheetHeader from '../SheetHeader';
import Tappable from '../Tappable';
import Typography from '../Typography';
import TagChip from './TagChip';

const SNAP_POINTS = ['55%'];

interface TagSheetProps {
  card: Card;
  onCreate(): void;
  onClose(): void;
}

const TagSheet = ({card, onCreate, onClose}: TagSheetProps) => {
  const {bottom} = useSafeAreaInsets();
  const [setCardTag] = useSetCardTagMutation();

  useEffect(dismissKeyboard, []);

  const renderTag = ({item: tag}: {item: Tag}) => {
    const isChosen = card.tagIds.includes(tag.id);
    return (
      <Tappable
        role="checkbox"
        aria-checked={isChosen}
        className="flex-row items-center gap-4 px-5 py-3"
        onPress={() => setCardTag([card.id, tag.id, !isChosen])}>
        <Icon
          name={isChosen ? 'checkbox-marked' : 'checkbox-blank-outline'}
          tone={isChosen ? 'accent' : 'softInk'}
        />
        <TagChip tag={tag} />
      </Tappable>
    );
  };

  return (
    <Overlay>
      <Backdrop onClose={onClose} onPress={onClose}>
        <BottomSheet
          accessible={false}
          snapPoints={SNAP_POINTS}
          enableDynamicSizing={false}
          enablePanDownToClose
          enableOverDrag={false}
          // The library's own parts announce themselves as sliders.
          accessibilityRole="none"
          accessibilityLabel={null}
          backgroundComponent={null}
          handleComponent={null}
          onClose={onClose}>
          <View
            role="dialog"
            aria-label="Tags"
            className="flex-1 rounded-t-[20px] bg-surface">
            <SheetHeader title="Tags" onClose={onClose}>
              <Button label="New tag" kind="plain" onPress={onCreate} />
            </SheetHeader>
            <BottomSheetFlatList
              data={card.boardTags}
              renderItem={renderTag}
              contentContainerStyle={{paddingBottom: bottom}}
              ListEmptyComponent={
                <Typography tone="softInk" className="p-5">
                  This board has no tags yet. Choose New tag to make one.
                </Typography>
              }
            />
          </View>
        </BottomSheet>
      </Backdrop>
    </Overlay>
  );
};

export default TagSheet;
