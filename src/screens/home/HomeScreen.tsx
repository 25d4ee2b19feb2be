import type { ReactElement } from 'react';
import { QueryView } from '../../components/molecules/QueryView';
import { OfflineBanner } from '../../components/organisms/OfflineBanner';
import { Screen } from '../../components/organisms/Screen';
import { useMyGroups } from '../../hooks/useGroups';
import { ActiveGroups } from './ActiveGroups';
import { Greeting } from './Greeting';
import { MyParts } from './MyParts';

export function HomeScreen(): ReactElement {
  const myGroups = useMyGroups();
  return (
    <Screen>
      <Greeting />
      <OfflineBanner />
      <QueryView query={myGroups} skeletonHeights={[104, 104, 104]}>
        {groups => (
          <>
            <MyParts groups={groups} />
            <ActiveGroups groups={groups} />
          </>
        )}
      </QueryView>
    </Screen>
  );
}
