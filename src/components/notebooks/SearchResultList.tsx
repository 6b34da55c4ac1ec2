import {skipToken} from '@reduxjs/toolkit/query';
import {memo, useEffect, useState} from 'react';
import {FlatList} from 'react-native';
import {useSearchPagesInfiniteQuery} from '../../store/pagesApi';
import {searchSchema} from '../../types/notebooks';
import type {PageSearch} from '../../types/notebooks';
import EmptyState from '../EmptyState';
import {LIST_WINDOW} from '../listWindow';
import ReadState from '../ReadState';
import SearchResultRow from './SearchResultRow';

// A phone searches on the thread that handles typing, so it waits for a gap.
const TYPING_GAP_MS = 120;

const Results = memo(({query, notebookId}: PageSearch) => {
  const problem = searchSchema.safeParse(query).error?.issues[0].message;
  const search = useSearchPagesInfiniteQuery(
    query && !problem ? {query, notebookId} : skipToken,
  );
  // The last query's results stay in sight until those of the new one are ready.
  const [shownQuery, setShownQuery] = useState(query);
  if (search.currentData && shownQuery !== query) {
    setShownQuery(query);
  }

  if (problem) {
    return (
      <EmptyState
        icon="text-search"
        title="Too long to search for"
        message={problem}
      />
    );
  }
  return (
    <ReadState query={search}>
      {({pages}) =>
        pages[0].results.length === 0 ? (
          <EmptyState
            icon="text-search"
            title="No pages found"
            message="Try fewer words or another spelling."
          />
        ) : (
          <FlatList
            // A new list starts at the top.
            key={shownQuery}
            data={pages.flatMap(page => page.results)}
            windowSize={LIST_WINDOW}
            keyExtractor={result => result.pageId}
            keyboardShouldPersistTaps="handled"
            contentContainerClassName="px-4 py-3"
            renderItem={({item}) => <SearchResultRow result={item} />}
            onEndReached={() => search.hasNextPage && search.fetchNextPage()}
          />
        )
      }
    </ReadState>
  );
});

interface SearchResultListProps {
  typed: string;
  /** Searches that notebook alone. */
  notebookId?: string;
}

const SearchResultList = ({typed, notebookId}: SearchResultListProps) => {
  const [query, setQuery] = useState('');

  useEffect(() => {
    const timer = setTimeout(() => setQuery(typed), TYPING_GAP_MS);
    return () => clearTimeout(timer);
  }, [typed]);

  return <Results query={query} notebookId={notebookId} />;
};

export default SearchResultList;
