import type { ReactElement } from 'react';
import { AppText } from '../../components/atoms/AppText';
import type { Group } from '../../features/groups/group';
import { RoundChip } from './RoundChip';

/** Isolates text, so that it keeps its own direction inside an interface of the other direction. */
function isolateDirection(text: string): string {
  return `\u2068${text}\u2069`;
}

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
