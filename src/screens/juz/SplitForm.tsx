import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '../../components/atoms/AppText';
import { Button } from '../../components/atoms/Button';
import { Card } from '../../components/atoms/Card';
import { ErrorBanner } from '../../components/molecules/ErrorBanner';
import { Stepper } from '../../components/molecules/Stepper';
import type { Unit } from '../../features/groups/group';
import { moveBoundary, splitEvenly } from '../../features/groups/pageRanges';
import { countPages, type PageRange } from '../../features/groups/unitProgress';
import { useGroupText } from '../../hooks/useGroupText';
import { useServices } from '../../hooks/useServices';
import { useUnitAction } from '../../hooks/useUnitAction';

const MIN_PART_COUNT = 2;

/** Starts from equal ranges. A change to one range moves its boundary with the next. */
export function SplitForm({ unit, onDone }: { unit: Unit; onDone: () => void }): ReactElement {
  const { t } = useTranslation('groupTools');
  const { groups } = useServices();
  const { getPagesName } = useGroupText();
  const [ranges, setRanges] = useState(() => splitEvenly(unit, MIN_PART_COUNT));
  const split = useUnitAction(groups.splitUnit, { onSuccess: onDone });

  function renderRange(range: PageRange, index: number): ReactElement {
    const nextRange = ranges[index + 1];
    const count = countPages(range);
    return nextRange ? (
      <Stepper
        key={index}
        label={getPagesName(range)}
        value={range.endPage}
        valueText={String(count)}
        min={range.startPage}
        max={nextRange.endPage - 1}
        onChange={endPage => setRanges(moveBoundary(ranges, index, endPage))}
      />
    ) : (
      <AppText key={index} variant="bodyStrong">
        {`${getPagesName(range)} · ${t('pageCount', { count })}`}
      </AppText>
    );
  }

  return (
    <>
      <Stepper
        label={t('splitCount')}
        value={ranges.length}
        min={MIN_PART_COUNT}
        max={countPages(unit)}
        onChange={partCount => setRanges(splitEvenly(unit, partCount))}
      />
      <Card fill="section">{ranges.map(renderRange)}</Card>
      <ErrorBanner error={split.error} />
      <Button
        label={t('splitConfirm')}
        isBusy={split.isPending}
        onPress={() => split.mutate({ groupId: unit.groupId, unitId: unit.id, ranges })}
      />
    </>
  );
}
