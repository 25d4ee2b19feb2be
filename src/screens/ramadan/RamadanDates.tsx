import MoonStar from 'lucide-react-native/icons/moon-star';
import Gift from 'lucide-react-native/icons/gift';
import Sparkles from 'lucide-react-native/icons/sparkles';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ListRow } from '../../components/molecules/ListRow';
import { ListSection } from '../../components/molecules/ListSection';
import type { CalendarDate } from '../../features/dates/calendarDate';
import type { Ramadan } from '../../features/ramadan/ramadan';
import { formatDate } from '../../i18n/formatDate';
import { useTheme } from '../../theme/useTheme';

export function RamadanDates({ ramadan }: { ramadan: Ramadan }): ReactElement {
  const { t } = useTranslation('ramadan');
  const { language } = useTheme();
  const formatDay = (date: CalendarDate): string => formatDate(date, 'weekdayDayMonth', language);
  return (
    <ListSection>
      <ListRow icon={MoonStar} title={t('firstFast')} subtitle={formatDay(ramadan.startDate)} />
      <ListRow
        icon={Sparkles}
        title={t('laylatAlQadr')}
        subtitle={t('laylatAlQadrDate', { date: formatDay(ramadan.laylatAlQadrEve) })}
      />
      <ListRow icon={Gift} title={t('eid')} subtitle={formatDay(ramadan.eidDate)} />
    </ListSection>
  );
}
