import {useMemo} from 'react';
import {FlatList} from 'react-native';
import {nestLines} from '../../../common/pageLines';
import type {Line} from '../../../common/pageLines';
import Typography from '../Typography';
import ReadingLine from './ReadingLine';

type Row = {line: Line; number?: number};

const numberLines = (lines: readonly Line[]) =>
  nestLines<Line, Row[]>(lines, {
    line: line => [{line}],
    item: (_item, children) => children.flat(),
    list: ({start = 1}, items) =>
      items.flatMap(([first, ...nested], index) => [
        {...first, number: start + index},
        ...nested,
      ]),
    quote: children => children.flat(),
  }).flat();

interface PageReaderProps {
  title: string;
  lines: readonly Line[];
}

const PageReader = ({title, lines}: PageReaderProps) => {
  const rows = useMemo(() => numberLines(lines), [lines]);
  return (
    <FlatList
      data={rows}
      initialNumToRender={30}
      contentContainerClassName="px-5 py-4"
      ListHeaderComponent={
        title ? (
          <Typography
            selectable
            role="heading"
            variant="title"
            className="pb-2">
            {title}
          </Typography>
        ) : null
      }
      renderItem={({item}) => <ReadingLine {...item} />}
    />
  );
};

export default PageReader;
