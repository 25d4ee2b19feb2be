import { toLocalDate } from '../../features/dates/calendarDate';
import { addCountedPage } from '../../features/reader/countedPages';
import { useOnPageRead } from '../../hooks/useOnPageRead';
import { useServices } from '../../hooks/useServices';
import { useCountedPagesStore } from '../../store/countedPagesStore';

/** Returns a function that records a page as read today. It returns false if it already was. */
export function useCountPage(): (page: number) => boolean {
  const { clock } = useServices();
  const onPageRead = useOnPageRead();
  return page => {
    // A page counted earlier today may have become the plan's next page since.
    onPageRead(page);
    const counted = addCountedPage(useCountedPagesStore.getState(), page, toLocalDate(clock.now()));
    if (!counted) return false;
    useCountedPagesStore.setState(counted);
    return true;
  };
}
