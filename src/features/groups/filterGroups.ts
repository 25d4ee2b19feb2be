import type { Group } from './group';

export type GroupFilter = 'active' | 'completed' | 'created';

export function filterGroups(groups: Group[], filter: GroupFilter, userId: string): Group[] {
  return groups.filter(group =>
    filter === 'created' ? group.creatorId === userId : group.status === filter,
  );
}
