import Repeat from 'lucide-react-native/icons/repeat';
import type { ReactElement } from 'react';
import { Button } from '../../components/atoms/Button';
import type { Group } from '../../features/groups/group';
import { useNextRound } from '../group/useNextRound';
import { useTakeNext } from '../group/useTakeNext';

/** How the user reads on after a completed round, if they can. */
export function NextRoundButton({ group }: { group: Group }): ReactElement | null {
  const nextRound = useNextRound(group);
  const takeNext = useTakeNext(group);
  const action = nextRound ?? takeNext;
  return action && <Button {...action} variant="plainOnHero" icon={Repeat} />;
}
