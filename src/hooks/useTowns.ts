import { keepPreviousData, skipToken, useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useMemo } from 'react';
import type { Country, Region, RegionKey } from '../features/location/towns';
import type { TownResult } from '../features/location/townSearch';
import { createTownSearch, loadCountries, loadRegion } from '../services/towns';
import { useServices } from './useServices';

export function useCountries(): UseQueryResult<Country[]> {
  const { content } = useServices();
  return useQuery({
    queryKey: ['countries'],
    queryFn: () => loadCountries(content),
    staleTime: Infinity,
  });
}

export function useRegion(key: RegionKey): UseQueryResult<Region> {
  const { content } = useServices();
  return useQuery({
    queryKey: ['region', key],
    queryFn: () => loadRegion(content, key),
    staleTime: Infinity,
  });
}

/** Keeps the previous results while a search runs. `countryCode` limits it to one country. */
export function useTownSearch(text: string, countryCode?: string): UseQueryResult<TownResult[]> {
  const { content } = useServices();
  const countries = useCountries().data;
  const searchTowns = useMemo(
    () => countries && createTownSearch(content, countries),
    [content, countries],
  );
  return useQuery({
    queryKey: ['townSearch', text, countryCode],
    queryFn: searchTowns ? () => searchTowns(text, countryCode) : skipToken,
    placeholderData: keepPreviousData,
    staleTime: Infinity,
  });
}
