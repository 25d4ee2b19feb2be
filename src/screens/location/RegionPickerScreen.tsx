import { useNavigation, type StaticScreenProps } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Screen } from '../../components/organisms/Screen';
import { filterByName } from '../../features/location/filterByName';
import { useCountries, useTownSearch } from '../../hooks/useTowns';
import { useTheme } from '../../theme/useTheme';
import { PickerList, type PickerOption } from './PickerList';
import { useTownOptions } from './useTownOptions';

type Props = StaticScreenProps<{ countryCode: string }>;

export function RegionPickerScreen({ route }: Props): ReactElement {
  const { countryCode } = route.params;
  const { t } = useTranslation('prayer');
  const navigation = useNavigation();
  const { language } = useTheme();
  const [searchText, setSearchText] = useState('');
  const countriesQuery = useCountries();
  const search = useTownSearch(searchText, countryCode);
  const countries = countriesQuery.data ?? [];
  const country = countries.find(({ code }) => code === countryCode);
  const countryName = country?.names[language] ?? '';

  const townOptions = useTownOptions(search.data ?? [], countries, 'region');
  const regions = [...(country?.regionNames ?? []).entries()];
  const regionOptions = filterByName(regions, ([, names]) => names, searchText).map(
    ([regionIndex, [name]]): PickerOption => ({
      key: String(regionIndex),
      title: name || t('otherRegion'),
      isTown: false,
      onPress: () => navigation.navigate('TownPicker', { countryCode, regionIndex }),
    }),
  );

  return (
    <Screen header={{ title: countryName, subtitle: t('chooseRegion') }} hasOwnScroll>
      <PickerList
        searchLabel={t('searchWithin', { name: countryName })}
        searchText={searchText}
        onSearch={setSearchText}
        queries={[countriesQuery, search]}
        options={[...regionOptions, ...townOptions]}
      />
    </Screen>
  );
}
