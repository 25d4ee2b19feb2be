import type { ReactNode } from 'react';
import { Skeleton } from '../atoms/Skeleton';
import { ErrorState } from './ErrorState';

type Props<Data> = {
  /** The result of useLiveQuery or useQuery. */
  query: { data: Data | undefined; error: unknown; refetch: () => unknown };
  skeletonHeights: number[];
  children: (data: Data) => ReactNode;
};

/** Renders the query's data if there is any, else its error, else a skeleton. */
export function QueryView<Data>({ query, skeletonHeights, children }: Props<Data>): ReactNode {
  if (query.data !== undefined) return children(query.data);
  if (query.error) return <ErrorState error={query.error} onRetry={query.refetch} />;
  return <Skeleton heights={skeletonHeights} />;
}
