import {useMemo} from 'react';
import {FlatList} from 'react-native';
import type {Line} from '../../../common/pageLines';
import {numberLines} from '../../utils/numberLines';
import Typography from '../Typography';
import ReadingLine from './ReadingLine';

interface PageReaderProps {
  title: string;
  lines: readonly Line[];
}

const PageReader = ({title, lines}: PageReaderProps) => {
  const rows = useMemo(() => numberLines(lines), [lines]);
  return (
    <FlatList
      data={rows}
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
      renderItem={({item}) => <ReadingLine {...item} />}
    />
  );
};

export default PageReader;
