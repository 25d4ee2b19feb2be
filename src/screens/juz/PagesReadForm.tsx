import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/atoms/Button';
import { TextField } from '../../components/molecules/TextField';
import { parseTypedInteger } from '../../features/text/normalizeDigits';

type Props = { pagesRead: number; pageCount: number; onSubmit: (pagesRead: number) => void };

export function PagesReadForm({ pagesRead, pageCount, onSubmit }: Props): ReactElement {
  const { t } = useTranslation(['groups', 'common']);
  const [text, setText] = useState(String(pagesRead));
  const [isInvalid, setIsInvalid] = useState(false);
  const rangeText = t('pagesReadRange', { max: pageCount });

  // A larger number is refused, not clamped: it is usually the page number, not a count of pages.
  function submit(): void {
    const typedCount = parseTypedInteger(text);
    if (typedCount !== null && typedCount <= pageCount) onSubmit(typedCount);
    else setIsInvalid(true);
  }

  return (
    <>
      <TextField
        label={t('pagesRead')}
        isLabelHidden
        hint={rangeText}
        error={isInvalid ? rangeText : undefined}
        value={text}
        onChangeText={setText}
        onSubmitEditing={submit}
        inputMode="numeric"
        autoFocus
        selectTextOnFocus
      />
      <Button label={t('common:save')} onPress={submit} />
    </>
  );
}
