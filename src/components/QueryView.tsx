import type {ReactNode} from 'react';
import {hasErrorCode} from '../services/api';
import {ErrorView, UnavailableView} from './StateView';

interface QueryState<Data> {
  currentData?: Data;
  error?: unknown;
  refetch(): unknown;
}

interface QueryViewProps<Data> {
  query: QueryState<Data>;
  skeleton: ReactNode;
  children(data: Data): ReactNode;
}

/** An id that is not a UUID, as from a damaged link, is refused as invalid. */
export const isUnavailable = (error: unknown) =>
  hasErrorCode(error, 'not_found') || hasErrorCode(error, 'invalid_request');

/** The query's data, unless the viewer has lost access to it. */
export const getAvailableData = <Data,>({
  currentData,
  error,
}: QueryState<Data>) => (isUnavailable(error) ? undefined : currentData);

/** The body of a `Screen` in each state of its query. Cached data outranks an error. */
export const QueryView = <Data,>({
  query,
  skeleton,
  children,
}: QueryViewProps<Data>) => {
  if (isUnavailable(query.error)) {
    return <UnavailableView />;
  }
  if (query.currentData !== undefined) {
    return children(query.currentData);
  }
  return query.error ? (
    <ErrorView error={query.error} onRetry={query.refetch} />
  ) : (
    skeleton
  );
};
