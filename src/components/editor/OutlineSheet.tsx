import {useEffect, useState} from 'react';
import {FlatList, View} from 'react-native';
import type {Heading} from '../../../common/controlMessages';
import {useEditor, useEditorMessage} from '../../hooks/editor/useEditor';
import {toggleState} from '../../native/screenReader';
import {LIST_WINDOW} from '../listWindow';
import SheetModal from '../SheetModal';
import Tappable from '../Tappable';
import Typography from '../Typography';

// Rows have one height, so that a long outline can open at any of them.
const ROW_HEIGHT = 48;
const INDENT = 20;
/** The present heading opens with this many rows above it. */
const ROWS_ABOVE = 3;
/** An outline of this many rows fits the sheet on the smallest phone. */
const ROWS_THAT_FIT = 8;

const layOutRow = (_: unknown, index: number) => ({
  index,
  length: ROW_HEIGHT,
  offset: ROW_HEIGHT * index,
});

interface Outline {
  headings: Heading[];
  current: number;
}

interface HeadingListProps extends Outline {
  onChoose(heading: Heading): void;
}

const HeadingList = ({headings, current, onChoose}: HeadingListProps) => {
  const topLevel = headings.reduce((top, {level}) => Math.min(top, level), 3);
  const firstRow = Math.min(
    current - ROWS_ABOVE,
    headings.length - ROWS_THAT_FIT,
  );

  const renderRow = ({item, index}: {item: Heading; index: number}) => {
    const isCurrent = index === current;
    return (
      <Tappable
        {...(isCurrent && toggleState(true))}
        className={`justify-center px-5 ${isCurrent ? 'bg-ground' : ''}`}
        style={{height: ROW_HEIGHT}}
        onPress={() => onChoose(item)}>
        {isCurrent && (
          <View className="absolute bottom-2.5 left-0 top-2.5 w-1 rounded-r bg-accent" />
        )}
        <Typography
          variant={item.level === topLevel ? 'label' : 'body'}
          tone={isCurrent ? 'accent' : 'ink'}
          numberOfLines={1}
          style={{marginLeft: (item.level - topLevel) * INDENT}}>
          {item.text}
        </Typography>
      </Tappable>
    );
  };

  return (
    <FlatList
      data={headings}
      renderItem={renderRow}
      getItemLayout={layOutRow}
      initialScrollIndex={Math.max(0, firstRow)}
      initialNumToRender={2 * ROWS_THAT_FIT}
      windowSize={LIST_WINDOW}
      className="my-2 shrink grow-0"
    />
  );
};

interface OutlineSheetProps {
  onClose(): void;
}

/** The page's headings, with the one that the reader is under marked. */
const OutlineSheet = ({onClose}: OutlineSheetProps) => {
  const editor = useEditor();
  const [outline, setOutline] = useState<Outline>();

  useEditorMessage('outline', setOutline);
  useEffect(() => editor.send({type: 'askOutline'}), [editor]);

  const handleChoose = ({line}: Heading) => {
    onClose();
    editor.send({type: 'goToLine', line});
  };

  return (
    outline && (
      <SheetModal title="Outline" hasOwnList onClose={onClose}>
        {outline.headings.length > 0 ? (
          <HeadingList {...outline} onChoose={handleChoose} />
        ) : (
          <Typography tone="softInk" className="px-5 py-6">
            This page has no headings. Make one with More formats, or type # and
            a space at the start of a line.
          </Typography>
        )}
      </SheetModal>
    )
  );
};

export default OutlineSheet;
