import { useTranslation } from 'react-i18next';
import { toFileSize } from '../features/recitation/formatMeasures';
import type { ReciterId } from '../features/recitation/reciters';
import { useTheme } from '../theme/useTheme';

type RecitationText = {
  getReciterName: (reciterId: ReciterId) => string;
  formatSize: (bytes: number) => string;
  formatRate: (rate: number) => string;
};

export function useRecitationText(): RecitationText {
  const { t } = useTranslation('recitation');
  const { language } = useTheme();
  // Values have at most two decimals and no thousands, and digits are Latin in every language.
  const formatDecimal = (value: number): string =>
    ['tr', 'de', 'es'].includes(language) ? String(value).replace('.', ',') : String(value);
  return {
    getReciterName: reciterId => t(reciterId),
    formatSize: bytes => {
      const { value, unit } = toFileSize(bytes);
      return t(unit, { value: formatDecimal(value) });
    },
    formatRate: rate => t('rate', { value: formatDecimal(rate) }),
  };
}
