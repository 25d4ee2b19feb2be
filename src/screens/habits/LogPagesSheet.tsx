import Minus from 'lucide-react-native/icons/minus';
import Plus from 'lucide-react-native/icons/plus';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/atoms/Button';
import { IconButton } from '../../components/atoms/IconButton';
import { ListSection } from '../../components/molecules/ListSection';
import { SwitchRow } from '../../components/molecules/SwitchRow';
import { TextField } from '../../components/molecules/TextField';
import { Sheet } from '../../components/organisms/Sheet';
import { parsePageNumber } from '../../features/habits/parsePageNumber';
import { advancePlan, isPlanFinished } from '../../features/habits/readingPlan';
import { createSoloLog } from '../../features/pageLog/pageLogEntries';
import { PAGE_COUNT } from '../../features/quran/juzPages';
import type { Disclosure } from '../../hooks/useDisclosure';
import { useGroupText } from '../../hooks/useGroupText';
import { useServices } from '../../hooks/useServices';
import { useSession } from '../../hooks/useSession';
import { useToday } from '../../hooks/useToday';
import { savePlan, selectPlan, usePlanStore } from '../../store/planStore';
import { showToast } from '../../store/toastStore';

type Props = { sheet: Disclosure; suggestedPageCount?: number };

/** Logs pages read outside a group and outside the app's reader. */
export function LogPagesSheet({ sheet, suggestedPageCount = 1 }: Props): ReactElement {
  const { t } = useTranslation(['habits', 'groups', 'groupTools', 'common']);
  const { clock } = useServices();
  const { pageLogQueue } = useSession();
  const { getPagesName } = useGroupText();
  const today = useToday();
  const plan = usePlanStore(selectPlan);
  const [typedText, setTypedText] = useState<string | null>(null);
  const [isInvalid, setIsInvalid] = useState(false);
  const [isForPlan, setIsForPlan] = useState(true);
  const text = typedText ?? String(suggestedPageCount);
  const pageCount = parsePageNumber(text);
  const label = t('groups:pagesRead');
  const advancedPlan =
    plan && !isPlanFinished(plan) ? advancePlan(plan, pageCount ?? 1, today) : null;

  function changeText(nextText: string | null): void {
    setTypedText(nextText);
    setIsInvalid(false);
  }

  function close(): void {
    sheet.close();
    changeText(null);
    setIsForPlan(true);
  }

  function submit(): void {
    // The sheet can take a second tap while it slides out.
    if (!sheet.isOpen) return;
    if (pageCount === null) return setIsInvalid(true);
    pageLogQueue.enqueue(createSoloLog(pageCount));
    if (advancedPlan && isForPlan) savePlan(advancedPlan, clock.now());
    showToast(t('logged', { pages: t('groupTools:pageCount', { count: pageCount }) }));
    close();
  }

  return (
    <Sheet title={t('logTitle')} isOpen={sheet.isOpen} onClose={close}>
      <TextField
        label={label}
        isLabelHidden
        hint={t('logHint')}
        error={isInvalid ? t('pageRangeError', { max: PAGE_COUNT }) : undefined}
        value={text}
        onChangeText={changeText}
        onSubmitEditing={submit}
        inputMode="numeric"
        selectTextOnFocus
        trailing={
          <>
            <IconButton
              icon={Minus}
              label={t('common:decrease', { label })}
              isDisabled={pageCount === null || pageCount === 1}
              onPress={() => changeText(String((pageCount ?? 0) - 1))}
            />
            <IconButton
              icon={Plus}
              label={t('common:increase', { label })}
              isDisabled={pageCount === PAGE_COUNT}
              onPress={() => changeText(String((pageCount ?? 0) + 1))}
            />
          </>
        }
      />
      {plan && advancedPlan && (
        <ListSection>
          <SwitchRow
            title={t('countForPlan')}
            subtitle={getPagesName({
              startPage: plan.nextPage,
              endPage: advancedPlan.nextPage - 1,
            })}
            isOn={isForPlan}
            onChange={setIsForPlan}
          />
        </ListSection>
      )}
      <Button label={t('common:save')} onPress={submit} />
    </Sheet>
  );
}
