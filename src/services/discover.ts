import type { CreateReportInput } from '../features/discover/report';
import type { Group } from '../features/groups/group';

export const DISCOVER_PAGE_SIZE = 20;

export type DiscoverPage = {
  groups: Group[];
  /** Null on the last page. */
  loadNextPage: (() => Promise<DiscoverPage>) | null;
};

/** Every method rejects with an AppError. */
export type DiscoverService = {
  /** Active public groups whose title contains each word of `searchText`; without one, the newest. */
  searchGroups: (searchText: string) => Promise<DiscoverPage>;
  createReport: (input: CreateReportInput) => Promise<void>;
};
