import type {ReactNode} from 'react';
import EmptyState from './EmptyState';

interface ReadStateProps<Data> {
  query: {data?: Data; error?: {message?: string}; refetch(): unknown};
  children(data: Data): ReactNode;
}

/** A query's data, or its failure with Retry. Reads are too quick for a spinner. */
const ReadState = <Data,>({query, children}: ReadStateProps<Data>) => {
  if (query.error) {
    return (
      <EmptyState
        icon="alert-circle-outline"
        title="Something went wrong"
        message={query.error.message ?? ''}
        action={{label: 'Retry', onPress: query.refetch}}
      />
    );
  }
  return query.data === undefined ? null : children(query.data);
};

export default ReadState;
