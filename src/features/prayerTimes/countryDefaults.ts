import type { MethodId } from './methods';
import type { AsrSchool } from './prayerSettings';

const COUNTRY_METHODS: Record<string, MethodId> = {
  AE: 'dubai',
  AF: 'karachi',
  AT: 'diyanetEurope',
  BA: 'bosnia',
  BD: 'karachi',
  BN: 'brunei',
  CA: 'northAmerica',
  DE: 'diyanetEurope',
  DZ: 'algeria',
  EG: 'egypt',
  GB: 'moonsighting',
  ID: 'indonesia',
  IN: 'karachi',
  IQ: 'iraq',
  IR: 'tehran',
  JO: 'jordan',
  KG: 'kyrgyzstanYemen',
  KW: 'kuwait',
  KZ: 'kazakhstan',
  LY: 'libya',
  MA: 'morocco',
  MY: 'malaysia',
  OM: 'oman',
  PK: 'karachi',
  QA: 'qatar',
  RU: 'russia',
  SA: 'ummAlQura',
  SG: 'singapore',
  TN: 'tunisia',
  TR: 'diyanet',
  US: 'northAmerica',
  YE: 'kyrgyzstanYemen',
};

const HANAFI_COUNTRIES = ['AF', 'BD', 'IN', 'KG', 'KZ', 'PK', 'RU', 'TJ', 'TM', 'UZ'];
const EARLY_IMSAK_COUNTRIES = ['BN', 'ID', 'MY'];
const EARLY_IMSAK_MINUTES = 10;

/** The countries whose default method `npm run accuracy` compares with the authority's tables. */
const MEASURED_COUNTRIES = ['DE', 'EG', 'ID', 'JO', 'MY', 'SA', 'SG', 'TR'];

export function getDefaultMethod(countryCode: string): MethodId {
  return COUNTRY_METHODS[countryCode] ?? 'muslimWorldLeague';
}

export function getDefaultAsrSchool(countryCode: string): AsrSchool {
  return HANAFI_COUNTRIES.includes(countryCode) ? 'hanafi' : 'standard';
}

export function getImsakMinutesBeforeFajr(countryCode: string): number {
  return EARLY_IMSAK_COUNTRIES.includes(countryCode) ? EARLY_IMSAK_MINUTES : 0;
}

export function isMeasuredMethod(method: MethodId, countryCode: string): boolean {
  return MEASURED_COUNTRIES.includes(countryCode) && method === getDefaultMethod(countryCode);
}
