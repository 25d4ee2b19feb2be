import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { countDaysBetween, type CalendarDate } from '../features/dates/calendarDate';
import type { Group, GroupType } from '../features/groups/group';
import {
  hasWholeJuzUnits,
  isWholeJuz,
  type GroupShape,
  type UnitRange,
} from '../features/groups/planUnits';
import type { PageRange } from '../features/groups/unitProgress';
import { getSurahName } from '../features/quran/surahs';
import { getPageVerseRange, type VerseKey } from '../features/quran/verses';
import { formatDate } from '../i18n/formatDate';
import { useTheme } from '../theme/useTheme';

export type GroupText = {
  /** "Juz 5" or "Section 5". */
  getIndexName: (type: GroupType, index: number) => string;
  /** "Pages 82–86". */
  getPagesName: (range: PageRange) => string;
  /** "An-Nisa 24–147" or "Yusuf 53 to Ibrahim 52". */
  getVersesName: (range: PageRange) => string;
  /** The index name, followed by the pages if the part is less than a juz. */
  getPartName: (type: GroupType, range: UnitRange) => string;
  getFreeText: (group: GroupShape & Pick<Group, 'freeUnitCount'>) => string;
  getDueText: (dueDate: CalendarDate, today: CalendarDate) => string;
};

const DAYS_NAMED_BY_WEEKDAY = 6;

/** The words for groups and their parts that several screens share. */
export function useGroupText(): GroupText {
  const { t } = useTranslation('groups');
  const { language } = useTheme();

  return useMemo(() => {
    const getVerseName = ({ surah, verse }: VerseKey): string =>
      `${getSurahName(surah, language)}\u00a0${verse}`;
    const text: GroupText = {
      getIndexName: (type, index) => t(`${type}Name`, { index }),

      getPagesName: ({ startPage, endPage }) =>
        startPage === endPage
          ? t('singlePage', { page: startPage })
          : t('pageRange', { startPage, endPage }),

      getVersesName: ({ startPage, endPage }) => {
        const { first, last } = getPageVerseRange(startPage, endPage);
        if (first.surah === last.surah) return `${getVerseName(first)}\u2060–\u2060${last.verse}`;
        return t('verseRange', { first: getVerseName(first), last: getVerseName(last) });
      },

      getPartName: (type, range) => {
        const indexName = text.getIndexName(type, range.index);
        const isWhole = type === 'jawshan' || isWholeJuz(range);
        return isWhole ? indexName : `${indexName} · ${text.getPagesName(range)}`;
      },

      getFreeText: ({ freeUnitCount: count, ...shape }) => {
        if (count === 0) return t('allTaken');
        return t(hasWholeJuzUnits(shape) ? 'freeJuz' : 'freeParts', { count });
      },

      getDueText: (dueDate, today) => {
        const dayCount = countDaysBetween(today, dueDate);
        if (dayCount === 0) return t('dueToday');
        const style = dayCount > 0 && dayCount <= DAYS_NAMED_BY_WEEKDAY ? 'weekday' : 'dayMonth';
        return t(dayCount < 0 ? 'overdue' : 'dueOn', {
          date: formatDate(dueDate, style, language),
        });
      },
    };
    return text;
  }, [t, language]);
}
