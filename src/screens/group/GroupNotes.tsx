import type { ReactElement } from 'react';
import { AppText } from '../../components/atoms/AppText';
import type { Group } from '../../features/groups/group';
import { isolateDirection } from '../../features/text/isolateDirection';
import { RoundChip } from './RoundChip';

/** The group's dedication and the record of its series. */
export function GroupNotes({ group }: { group: Group }): ReactElement {
  return (
    <>
      {!!group.description && (
        <AppText color="textMuted" isCentered>
          {isolateDirection(group.description)}
        </AppText>
      )}
      {(group.roundNumber > 1 || group.autoStartNextRound) && <RoundChip group={group} />}
    </>
  );
}
