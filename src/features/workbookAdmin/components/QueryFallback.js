import { ErrorState, ListSkeleton } from "../../../components";

/** Stands where the data of `query` will be, while it loads or after it has failed. */
const QueryFallback = ({ query }) =>
  query.error ? (
    <ErrorState error={query.error} isRetrying={query.isFetching} onRetry={query.refetch} />
  ) : (
    <ListSkeleton rowCounts={[4]} />
  );

export default QueryFallback;
