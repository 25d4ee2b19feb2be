import type { StaticScreenProps } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { Deferred } from '../../components/atoms/Deferred';
import { QueryView } from '../../components/molecules/QueryView';
import { Screen } from '../../components/organisms/Screen';
import { useSelectedUnits } from '../../hooks/useGroups';
import { JuzParts } from './JuzParts';
import { JuzTitle } from './JuzTitle';

/** One juz of a Quran group, or one section of a Jawshan group. */
export function JuzScreen({
  route,
}: StaticScreenProps<{ groupId: string; index: number }>): ReactElement {
  const { groupId, index } = route.params;
  const query = useSelectedUnits(groupId, unit => unit.index === index);
  return (
    <Screen header={{ title: query.data?.group.title }}>
      <QueryView query={query} skeletonHeights={[64, 320, 84]}>
        {data => (
          <>
            <JuzTitle type={data.group.type} index={index} />
            <Deferred>
              <JuzParts {...data} index={index} />
            </Deferred>
          </>
        )}
      </QueryView>
    </Screen>
  );
}
