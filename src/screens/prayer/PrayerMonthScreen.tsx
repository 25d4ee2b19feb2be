import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions } from 'react-native';
import { Column } from '../../components/atoms/Column';
import { Deferred } from '../../components/atoms/Deferred';
import { QueryView } from '../../components/molecules/QueryView';
import { ItemList } from '../../components/organisms/ItemList';
import { Screen } from '../../components/organisms/Screen';
import type { Timetable } from '../../features/prayerTimes/timetable';
import { useLocationToday } from '../../hooks/useLocationToday';
import { useTimeFormat } from '../../hooks/useTimeFormat';
import { useTimetable } from '../../hooks/useTimetable';
import { TIMETABLE_DAY_COUNT } from '../../services/prayerTimetable';
import { SCREEN_PADDING, spacing } from '../../theme/spacing';
import { useTheme } from '../../theme/useTheme';
import { MonthColumnHeadings, MonthRow } from './MonthRow';
import { OtherClockBanner } from './OtherClockBanner';
import { TimetableChips } from './TimetableChips';

/** In points at the normal text size. */
const MIN_SIX_COLUMN_WIDTH = 360;

function MonthList({ timetable }: { timetable: Timetable }): ReactElement | null {
  const { fontScale, isLargeText } = useTheme();
  const { width } = useWindowDimensions();
  const timeFormat = useTimeFormat(timetable.location.timeZone);
  const [today] = timetable.days;
  if (!today) return null;

  const wrappedColumnCount = isLargeText ? 2 : 3;
  const columnCount = width / fontScale >= MIN_SIX_COLUMN_WIDTH ? 6 : wrappedColumnCount;
  const summary = (
    <>
      <TimetableChips input={timetable} source={today.source} />
      <OtherClockBanner location={timetable.location} timestamp={today.dhuhr} />
    </>
  );
  return (
    <>
      {columnCount === 6 && (
        <>
          <Column style={styles.summary}>{summary}</Column>
          <MonthColumnHeadings />
        </>
      )}
      <Deferred>
        <ItemList
          data={timetable.days}
          keyExtractor={day => day.date}
          ListHeaderComponent={columnCount === 6 ? null : summary}
          renderItem={({ item }) => (
            <MonthRow
              day={item}
              listSource={today.source}
              isToday={item === today}
              timeFormat={timeFormat}
              columnCount={columnCount}
            />
          )}
        />
      </Deferred>
    </>
  );
}

export function PrayerMonthScreen(): ReactElement {
  const { t } = useTranslation('prayer');
  const query = useTimetable({ startDate: useLocationToday(), dayCount: TIMETABLE_DAY_COUNT });
  return (
    <Screen header={{ title: t('nextThirtyDays') }} hasOwnScroll={query.isSuccess}>
      <QueryView query={query} skeletonHeights={[72, 72, 72, 72, 72, 72]}>
        {timetable => <MonthList timetable={timetable} />}
      </QueryView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  summary: { paddingHorizontal: SCREEN_PADDING, paddingBottom: spacing.xs },
});
