import '../../../dev/testing/mockNativeLibraries';
import { NavigationContext } from '@react-navigation/native';
import { fireEvent, render, screen } from '@testing-library/react-native';
import { ServicesContext } from '../../hooks/useServices';
import { SessionContext } from '../../hooks/useSession';
import { ClosingPrayerCard } from './ClosingPrayerCard';

test("a Jawshan group opens the final prayer with its id, which keeps the user's own position", () => {
  const navigate = jest.fn();
  render(
    <ServicesContext value={{ haptics: { trigger: jest.fn() } }}>
      <SessionContext value={{ userId: 'reader' }}>
        <NavigationContext value={{ navigate }}>
          <ClosingPrayerCard group={{ id: 'family', type: 'jawshan', closingHolderName: 'Elif' }} />
        </NavigationContext>
      </SessionContext>
    </ServicesContext>,
  );

  fireEvent.press(screen.getByRole('button'));

  expect(navigate).toHaveBeenCalledWith('JawshanSection', { section: 101, groupId: 'family' });
});
