import type { StaticScreenProps } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Screen } from '../../components/organisms/Screen';
import { filterByName } from '../../features/location/filterByName';
import { toLocation } from '../../features/location/towns';
import { useRegions } from '../../hooks/useTowns';
import { PickerList, type PickerOption } from './PickerList';
import { useChooseLocation } from './useChooseLocation';

type Props = StaticScreenProps<{ countryCode: string; regionIndex: number }>;

export function TownPickerScreen({ route }: Props): ReactElement {
  const { countryCode, regionIndex } = route.params;
  const { t } = useTranslation('prayer');
  const [searchText, setSearchText] = useState('');
  const chooseLocation = useChooseLocation('town');
  const regionsQuery = useRegions(countryCode);
  const region = regionsQuery.data?.[regionIndex];
  const regionName = region ? region.name || t('otherRegion') : '';

  const options = region
    ? filterByName(region.towns, ([name]) => [name], searchText).map((town): PickerOption => ({
        key: town[0],
        title: town[0],
        isTown: true,
        onPress: () => chooseLocation(toLocation(countryCode, region, town)),
      }))
    : [];

  return (
    <Screen header={{ title: regionName, subtitle: t('chooseTown') }} hasOwnScroll>
      <PickerList
        searchLabel={t('searchWithin', { name: regionName })}
        searchText={searchText}
        onSearch={setSearchText}
        queries={[regionsQuery]}
        options={options}
      />
    </Screen>
  );
}
