import '../../../dev/testing/mockNativeLibraries';
import { act, renderHook } from '@testing-library/react-native';
import { ServicesContext } from '../../hooks/useServices';
import { usePositionStore } from '../../store/positionStore';
import { OwnReader } from './OwnReader';

const services = { clock: { now: () => 1 } };
const wrapper = ({ children }) => <ServicesContext value={services}>{children}</ServicesContext>;

test('a return to the mode that the reader opened in is saved', () => {
  const { result } = renderHook(() => OwnReader({ requestedVerse: null }).props, { wrapper });

  act(() => result.current.onModeChange('mushaf'));
  act(() => result.current.onModeChange('text'));

  expect(usePositionStore.getState().mode).toBe('text');
});
