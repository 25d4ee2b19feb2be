import type { ReactElement } from 'react';
import { PageTitle } from '../../components/molecules/PageTitle';
import { FinishGroupSheet } from '../../components/organisms/FinishGroupSheet';
import { OfflineBanner } from '../../components/organisms/OfflineBanner';
import { getJuzPages } from '../../features/quran/juzPages';
import type { GroupWithUnits } from '../../hooks/useGroups';
import { useGroupText } from '../../hooks/useGroupText';
import { usePageLogger } from '../../hooks/usePageLogger';
import { useSession } from '../../hooks/useSession';
import { FreePartCard } from './FreePartCard';
import { HeldPartCard } from './HeldPartCard';
import { MyPartCard } from './MyPartCard';

/** `units` are those of the juz or section `index`. The user's own come first. */
export function JuzParts({
  group,
  units,
  index,
}: GroupWithUnits & { index: number }): ReactElement {
  const { userId } = useSession();
  const { getIndexName, getPagesName, getVersesName } = useGroupText();
  const { logChange, confirmation } = usePageLogger();
  const myUnits = units.filter(unit => unit.holderId === userId && group.status === 'active');
  const otherUnits = units.filter(unit => !myUnits.includes(unit));
  const pages = group.type === 'quran' ? getJuzPages(index) : undefined;

  return (
    <>
      <PageTitle
        title={getIndexName(group.type, index)}
        subtitle={pages && `${getVersesName(pages)} · ${getPagesName(pages)}`}
      />
      {myUnits.map(unit => (
        <MyPartCard
          key={unit.id}
          group={group}
          unit={unit}
          onChange={change => logChange(group, unit, change)}
        />
      ))}
      {otherUnits.map(unit =>
        unit.status === 'free' ? (
          <FreePartCard key={unit.id} group={group} unit={unit} isOnlyPart={units.length === 1} />
        ) : (
          <HeldPartCard key={unit.id} group={group} unit={unit} />
        ),
      )}
      <OfflineBanner />
      <FinishGroupSheet {...confirmation} />
    </>
  );
}
