import type { StaticScreenProps } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Screen } from '../../components/organisms/Screen';
import { filterByName } from '../../features/location/filterByName';
import { toLocation, type RegionKey } from '../../features/location/towns';
import { useRegion } from '../../hooks/useTowns';
import { PickerList, type PickerOption } from './PickerList';
import { useChooseLocation } from './useChooseLocation';

type Props = StaticScreenProps<RegionKey>;

export function TownPickerScreen({ route }: Props): ReactElement {
  const { countryCode } = route.params;
  const { t } = useTranslation('prayer');
  const [searchText, setSearchText] = useState('');
  const chooseLocation = useChooseLocation('town');
  const regionQuery = useRegion(route.params);
  const region = regionQuery.data;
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
        queries={[regionQuery]}
        options={options}
      />
    </Screen>
  );
}
