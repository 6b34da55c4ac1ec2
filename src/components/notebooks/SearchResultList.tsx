import {useEffect, useState} from 'react';
import {FlatList} from 'react-native';
import {useSearchPagesQuery} from '../../store/pagesApi';
import EmptyState from '../EmptyState';
import {LIST_WINDOW} from '../listWindow';
import ReadState from '../ReadState';
import Typography from '../Typography';
import SearchResultRow from './SearchResultRow';

// A phone searches on the thread that handles typing, so it waits for a gap.
const TYPING_GAP_MS = 120;

interface SearchResultListProps {
  typed: string;
}

const SearchResultList = ({typed}: SearchResultListProps) => {
  const [query, setQuery] = useState(typed);
  const search = useSearchPagesQuery(query);

  useEffect(() => {
    const timer = setTimeout(() => setQuery(typed), TYPING_GAP_MS);
    return () => clearTimeout(timer);
  }, [typed]);

  return (
    <ReadState query={search}>
      {({results, hasMore}) =>
        results.length === 0 ? (
          <EmptyState
            icon="text-search"
            title="No pages found"
            message="Try a shorter word or another spelling."
          />
        ) : (
          <FlatList
            data={results}
            windowSize={LIST_WINDOW}
            keyExtractor={result => result.pageId}
            keyboardShouldPersistTaps="handled"
            contentContainerClassName="px-4 py-3"
            renderItem={({item}) => (
              <SearchResultRow result={item} query={query} />
            )}
            ListFooterComponent={
              hasMore ? (
                <Typography
                  variant="caption"
                  tone="softInk"
                  className="text-center">
                  {`These are the first ${results.length}. Type more to narrow them down.`}
                </Typography>
              ) : null
            }
          />
        )
      }
    </ReadState>
  );
};

export default SearchResultList;
