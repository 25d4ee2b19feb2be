import { formatTownKey, type Country } from '../../features/location/towns';
import type { TownResult } from '../../features/location/townSearch';
import { useErrorToast } from '../../hooks/useErrorToast';
import { useServices } from '../../hooks/useServices';
import { loadTown } from '../../services/towns';
import { useTheme } from '../../theme/useTheme';
import type { PickerOption } from './PickerList';
import { useChooseLocation, type PickerStep } from './useChooseLocation';

/** Turns search results into rows that store their town when pressed. */
export function useTownOptions(
  results: TownResult[],
  countries: Country[],
  step: PickerStep,
): PickerOption[] {
  const { content } = useServices();
  const { language } = useTheme();
  const chooseLocation = useChooseLocation(step);
  const showError = useErrorToast();

  return results.map(result => {
    const { displayName, label, townName, countryCode, regionIndex } = result;
    const country = countries.find(({ code }) => code === countryCode);
    const names = new Set([
      label,
      townName,
      country?.regionNames[regionIndex]?.[0],
      country?.names[language],
    ]);
    return {
      key: formatTownKey(result),
      title: displayName,
      subtitle: [...names].filter(name => name && name !== displayName).join(' · '),
      isTown: true,
      onPress: () =>
        loadTown(content, result).then(
          location => chooseLocation({ ...location, name: displayName }),
          showError,
        ),
    };
  });
}
