import {useCallback, useState} from 'react';
import {StyleSheet, View} from 'react-native';
import DraggableFlatList from 'react-native-draggable-flatlist';
import type {RenderItemParams} from 'react-native-draggable-flatlist';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {useOpenPage} from '../../hooks/editor/useOpenPage';
import {useReturnToRow} from '../../hooks/notebooks/useReturnToRow';
import {useIsReadOnly} from '../../hooks/useStore';
import {MEASURES_FROM_CONTENT} from '../../native/browserProps';
import {useReorderPageMutation} from '../../store/pagesApi';
import type {PageSummary} from '../../types/notebooks';
import PageMenu from './PageMenu';
import type {PageDialog} from './PageMenu';
import PageRow from './PageRow';

// Until a finger has moved this far, the list's scrolling and the swipe back
// come before its drag gesture.
const DRAG_SLOP = 12;
const PADDING = 16;

// The library's own spring takes over a second to rest, and the drop waits for it.
const QUICK_SPRING = {
  mass: 0.4,
  damping: 30,
  stiffness: 500,
  energyThreshold: 1e-4,
};

const styles = StyleSheet.create({fill: {flex: 1}});

interface PageListProps {
  pages: PageSummary[];
}

const PageList = ({pages}: PageListProps) => {
  const openPage = useOpenPage();
  const {bottom} = useSafeAreaInsets();
  const isReadOnly = useIsReadOnly();
  const [reorder] = useReorderPageMutation();
  const [dialog, setDialog] = useState<PageDialog>();
  const {listProps, measureRow} = useReturnToRow(pages, PADDING);

  const handleOpen = useCallback(
    ({id}: PageSummary) => openPage({pageId: id}),
    [openPage],
  );
  const handleOptions = useCallback(
    (page: PageSummary) => setDialog({page, step: 'menu'}),
    [],
  );
  const handleMove = ({id, notebookId}: PageSummary, to: number) =>
    reorder({pageId: id, notebookId, to});

  const renderRow = useCallback(
    ({item, drag, isActive}: RenderItemParams<PageSummary>) => (
      <View onLayout={measureRow}>
        <PageRow
          page={item}
          isLifted={isActive}
          onPress={handleOpen}
          onOptions={isReadOnly ? undefined : handleOptions}
          onDrag={isReadOnly ? undefined : drag}
        />
      </View>
    ),
    [handleOpen, handleOptions, isReadOnly, measureRow],
  );

  return (
    <>
      <DraggableFlatList
        data={pages}
        keyExtractor={page => page.id}
        renderItem={renderRow}
        windowSize={7}
        activationDistance={DRAG_SLOP}
        animationConfig={QUICK_SPRING}
        containerStyle={styles.fill}
        contentContainerStyle={{
          padding: PADDING,
          paddingBottom: PADDING + bottom,
        }}
        onDragEnd={({from, to}) => from !== to && handleMove(pages[from], to)}
        {...listProps}
        {...MEASURES_FROM_CONTENT}
      />
      {dialog && (
        <PageMenu
          dialog={dialog}
          pages={pages}
          onMove={handleMove}
          onChange={setDialog}
        />
      )}
    </>
  );
};

export default PageList;
