import {useMemo} from 'react';
import {FlatList} from 'react-native';
import {numberLines, spellNumber} from '../../../common/numberLines';
import type {Line} from '../../../common/pageLines';
import Typography from '../Typography';
import ReadingLine from './ReadingLine';

interface PageReaderProps {
  title: string;
  lines: readonly Line[];
}

const PageReader = ({title, lines}: PageReaderProps) => {
  const numbers = useMemo(() => numberLines(lines), [lines]);
  return (
    <FlatList
      data={lines}
      // It holds no control, so a keyboard needs this to scroll it.
      tabIndex={0}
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
      renderItem={({item, index}) => (
        <ReadingLine line={item} number={spellNumber(numbers[index])} />
      )}
    />
  );
};

export default PageReader;
