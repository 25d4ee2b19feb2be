import { useNavigation } from '@react-navigation/native';
import { useMemo, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '../../components/atoms/AppText';
import { Column } from '../../components/atoms/Column';
import { Screen } from '../../components/organisms/Screen';
import { filterByName } from '../../features/location/filterByName';
import { sortCountries } from '../../features/location/sortCountries';
import { useServices } from '../../hooks/useServices';
import { useCountries, useTownSearch } from '../../hooks/useTowns';
import { usePrayerStore } from '../../store/prayerStore';
import { useTheme } from '../../theme/useTheme';
import { MyLocationButton } from './MyLocationButton';
import { PickerList, type PickerOption } from './PickerList';
import { useTownOptions } from './useTownOptions';

/** A search shows only this many countries, so that its towns stay in view. */
const MAX_COUNTRY_RESULT_COUNT = 2;

export function LocationPickerScreen(): ReactElement {
  const { t } = useTranslation('prayer');
  const navigation = useNavigation();
  const { language } = useTheme();
  const { clock } = useServices();
  const currentName = usePrayerStore(state => state.location?.name);
  const [searchText, setSearchText] = useState('');
  const countriesQuery = useCountries();
  const search = useTownSearch(searchText);

  const countries = useMemo(
    () => sortCountries(countriesQuery.data ?? [], language, clock.getTimeZone()),
    [countriesQuery.data, language, clock],
  );

  const townOptions = useTownOptions(search.data ?? [], countries, 'country');
  const countryOptions = filterByName(countries, country => country.searchNames, searchText).map(
    ({ code, names }): PickerOption => ({
      key: code,
      title: names[language],
      isTown: false,
      onPress: () => navigation.navigate('RegionPicker', { countryCode: code }),
    }),
  );
  const isSearching = searchText.trim() !== '';

  return (
    <Screen header={{ title: t('locationTitle'), subtitle: currentName }} hasOwnScroll>
      <PickerList
        searchLabel={t('searchTowns')}
        searchText={searchText}
        onSearch={setSearchText}
        queries={[countriesQuery, search]}
        options={
          isSearching
            ? [...countryOptions.slice(0, MAX_COUNTRY_RESULT_COUNT), ...townOptions]
            : countryOptions
        }
        header={
          isSearching ? undefined : (
            <Column gap="lg">
              <MyLocationButton />
              <AppText role="heading" variant="label" color="accent">
                {t('chooseCountry')}
              </AppText>
            </Column>
          )
        }
      />
    </Screen>
  );
}
