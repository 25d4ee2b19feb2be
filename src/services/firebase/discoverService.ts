import {
  collection,
  FieldPath,
  getDocsFromServer,
  limit,
  orderBy,
  query,
  startAfter,
  where,
  type Query,
  type QueryConstraint,
} from 'firebase/firestore';
import { listQueryTerms } from '../../features/discover/searchTerms';
import type { Group } from '../../features/groups/group';
import { DISCOVER_PAGE_SIZE, type DiscoverPage, type DiscoverService } from '../discover';
import type { FirebaseClient } from './client';
import { awaitRequest } from './errors';
import { readDocument } from './snapshots';

/** Firestore allows 100 filters in a query. */
const MAX_TERM_COUNT = 40;

/** Firestore merges single-field indexes for equality filters, but then cannot sort by a field. */
function listSearchConstraints(searchText: string): QueryConstraint[] {
  const terms = listQueryTerms(searchText).slice(0, MAX_TERM_COUNT);
  if (terms.length === 0) return [orderBy('createdAt', 'desc')];
  return terms.map(term => where(new FieldPath('searchTerms', term), '==', true));
}

async function loadPage(pageQuery: Query): Promise<DiscoverPage> {
  const { docs } = await awaitRequest(getDocsFromServer(pageQuery));
  const cursor = docs[DISCOVER_PAGE_SIZE - 1];
  return {
    groups: docs.map(snapshot => readDocument<Group>(snapshot)),
    loadNextPage: cursor ? () => loadPage(query(pageQuery, startAfter(cursor))) : null,
  };
}

export function createDiscoverService({
  firestore,
  callFunction,
}: FirebaseClient): DiscoverService {
  return {
    searchGroups: searchText =>
      loadPage(
        query(
          collection(firestore, 'groups'),
          where('visibility', '==', 'public'),
          where('status', '==', 'active'),
          where('isLatestRound', '==', true),
          where('isUnderReview', '==', false),
          ...listSearchConstraints(searchText),
          limit(DISCOVER_PAGE_SIZE),
        ),
      ),
    createReport: input => callFunction('createReport', input),
  };
}
