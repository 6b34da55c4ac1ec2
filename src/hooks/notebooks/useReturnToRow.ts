import {useNavigation} from '@react-navigation/native';
import {useCallback, useEffect, useRef, useState} from 'react';
import type {LayoutChangeEvent, LayoutRectangle} from 'react-native';
import type {FlatList} from 'react-native-gesture-handler';
import type {PageSummary} from '../../types/notebooks';

/** A row's height at the usual text size, which serves until one is measured. */
const USUAL_ROW_HEIGHT = 74;

/**
 * Scrolls a notebook's list to the page that the editor was last on, when the
 * editor closes. That may not be the page that was tapped, nor one whose row has
 * been drawn, so the list is told that all its rows are as high as one.
 */
export const useReturnToRow = (pages: readonly PageSummary[], top: number) => {
  const navigation = useNavigation();
  const list = useRef<FlatList<PageSummary>>(null);
  const view = useRef({offset: 0, height: 0});
  const [rowHeight, setRowHeight] = useState(USUAL_ROW_HEIGHT);
  const [leftId, setLeftId] = useState<string>();
  const leftIndex = pages.findIndex(({id}) => id === leftId);

  useEffect(() => {
    let editedId: string | undefined;
    const noteEditedPage = () => {
      const {name, params} = navigation.getState()?.routes.at(-1) ?? {};
      if (name === 'PageEditor' && params && 'pageId' in params) {
        editedId = String(params.pageId);
      }
    };
    // The list of a new notebook first appears under the editor.
    noteEditedPage();
    const stops = [
      navigation.addListener('state', noteEditedPage),
      navigation.addListener('focus', () => {
        setLeftId(editedId);
        editedId = undefined;
      }),
    ];
    return () => stops.forEach(stop => stop());
  }, [navigation]);

  useEffect(() => {
    if (leftIndex < 0) {
      return;
    }
    const {offset, height} = view.current;
    const fromEdge = top + leftIndex * rowHeight - offset;
    if (fromEdge < 0 || fromEdge + rowHeight > height) {
      list.current?.scrollToOffset({
        offset: Math.max(0, offset + fromEdge - (height - rowHeight) / 2),
        animated: false,
      });
    }
    setLeftId(undefined);
  }, [leftIndex, rowHeight, top]);

  return {
    listProps: {
      ref: list,
      getItemLayout: (_: unknown, index: number) => ({
        index,
        length: rowHeight,
        offset: top + index * rowHeight,
      }),
      onScrollOffsetChange: (offset: number) => {
        view.current.offset = offset;
      },
      // A covered screen may measure as empty, which says nothing of its size.
      onContainerLayout: ({layout}: {layout: LayoutRectangle}) => {
        view.current.height = layout.height || view.current.height;
      },
    },
    measureRow: useCallback(
      ({nativeEvent: {layout}}: LayoutChangeEvent) =>
        setRowHeight(known => layout.height || known),
      [],
    ),
  };
};
