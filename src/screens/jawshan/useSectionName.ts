import { useTranslation } from 'react-i18next';
import { FINAL_PRAYER_SECTION } from '../../features/jawshan/jawshanText';
import { useGroupText } from '../../hooks/useGroupText';

/** Returns a function that names a section: "Section 12", or "Final prayer". */
export function useSectionName(): (section: number) => string {
  const { t } = useTranslation('jawshan');
  const { getIndexName } = useGroupText();
  return section =>
    section === FINAL_PRAYER_SECTION ? t('finalPrayer') : getIndexName('jawshan', section);
}
