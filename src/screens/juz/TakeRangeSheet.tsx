import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '../../components/atoms/AppText';
import { Button } from '../../components/atoms/Button';
import { Stepper } from '../../components/molecules/Stepper';
import { Sheet } from '../../components/organisms/Sheet';
import type { Group } from '../../features/groups/group';
import { countPages, type PageRange } from '../../features/groups/unitProgress';
import type { Disclosure } from '../../hooks/useDisclosure';
import { useErrorToast } from '../../hooks/useErrorToast';
import { useGroupText } from '../../hooks/useGroupText';
import { useServices } from '../../hooks/useServices';
import { useUnitAction } from '../../hooks/useUnitAction';

const SUGGESTED_PAGE_COUNT = 5;

type Props = { group: Group; freeRange: PageRange; sheet: Disclosure };

/** Takes some pages of a free unit, or a run of Jawshan sections, out of `freeRange`. */
export function TakeRangeSheet({ group, freeRange, sheet }: Props): ReactElement {
  const { t } = useTranslation('groupTools');
  const { groups } = useServices();
  const { getVersesName } = useGroupText();
  const showError = useErrorToast();
  const [chosen, setChosen] = useState({
    startPage: freeRange.startPage,
    endPage: freeRange.startPage + SUGGESTED_PAGE_COUNT - 1,
  });
  // A toast, because the winner's snapshot unmounts this sheet before the refusal arrives.
  const take = useUnitAction(groups.takeRange, {
    onSuccess: sheet.close,
    onError: error => {
      sheet.close();
      showError(error);
    },
  });
  // Others can shorten freeRange while the sheet is open.
  const endPage = Math.min(chosen.endPage, freeRange.endPage);
  const range = { startPage: Math.min(chosen.startPage, endPage), endPage };
  const isQuran = group.type === 'quran';

  return (
    <Sheet
      title={t(isQuran ? 'takeSomePages' : 'takeRun')}
      isOpen={sheet.isOpen}
      onClose={sheet.close}
    >
      {isQuran ? (
        <>
          <Stepper
            label={t('firstPage')}
            value={range.startPage}
            min={freeRange.startPage}
            max={freeRange.endPage}
            onChange={startPage => setChosen({ startPage, endPage: Math.max(startPage, endPage) })}
          />
          <Stepper
            label={t('lastPage')}
            value={endPage}
            min={range.startPage}
            max={freeRange.endPage}
            onChange={page => setChosen({ ...range, endPage: page })}
          />
          <AppText variant="caption" color="textMuted">
            {getVersesName(range)}
          </AppText>
        </>
      ) : (
        <Stepper
          label={t('sectionCount')}
          value={countPages(range)}
          min={2}
          max={countPages(freeRange)}
          onChange={count => setChosen({ ...range, endPage: range.startPage + count - 1 })}
        />
      )}
      <Button
        variant="accent"
        label={isQuran ? t('takePages', { count: countPages(range) }) : t('takeSections', range)}
        isBusy={take.isPending}
        onPress={() => take.mutate({ groupId: group.id, ...range })}
      />
    </Sheet>
  );
}
