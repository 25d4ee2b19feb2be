import { CalculationMethod, CalculationParameters, Rounding } from 'adhan';
import type { DailyTimes } from './prayerDay';

/** In the order of the settings screen. */
export const METHOD_IDS = [
  'diyanet',
  'diyanetEurope',
  'muslimWorldLeague',
  'ummAlQura',
  'egypt',
  'karachi',
  'northAmerica',
  'moonsighting',
  'algeria',
  'bosnia',
  'brunei',
  'dubai',
  'indonesia',
  'iraq',
  'jordan',
  'kazakhstan',
  'kuwait',
  'kyrgyzstanYemen',
  'libya',
  'malaysia',
  'morocco',
  'oman',
  'qatar',
  'russia',
  'singapore',
  'tehran',
  'tunisia',
] as const;

export type MethodId = (typeof METHOD_IDS)[number];
export type DiyanetMethodId = 'diyanet' | 'diyanetEurope';
export type AdhanMethodId = Exclude<MethodId, DiyanetMethodId>;

export const DIYANET_FAJR_ANGLE = 18;
export const DIYANET_ISHA_ANGLES: Record<DiyanetMethodId, number> = {
  diyanet: 17,
  diyanetEurope: 16,
};

export function isDiyanetMethod(method: MethodId): method is DiyanetMethodId {
  return method in DIYANET_ISHA_ANGLES;
}

type MethodDefinition = {
  fajrAngle: number;
  ishaAngle?: number;
  /** Minutes after Maghrib, in place of `ishaAngle`. */
  ishaInterval?: number;
  /** Minutes that the authority adds to the astronomical times. */
  margins?: Partial<DailyTimes>;
  roundsUp?: boolean;
};

function defineMethod(definition: MethodDefinition): () => CalculationParameters {
  const { fajrAngle, ishaAngle, ishaInterval, margins, roundsUp } = definition;
  return () => {
    const parameters = new CalculationParameters('Other', fajrAngle, ishaAngle, ishaInterval);
    Object.assign(parameters.methodAdjustments, margins);
    parameters.rounding = roundsUp ? Rounding.Up : Rounding.Nearest;
    return parameters;
  };
}

/** Each function returns new `adhan` parameters, which the caller may change. */
export const ADHAN_METHODS: Record<AdhanMethodId, () => CalculationParameters> = {
  muslimWorldLeague: CalculationMethod.MuslimWorldLeague,
  ummAlQura: defineMethod({
    fajrAngle: 18.5,
    ishaInterval: 90,
    margins: { sunrise: -1 },
    roundsUp: true,
  }),
  egypt: defineMethod({ fajrAngle: 19.5, ishaAngle: 17.5 }),
  karachi: CalculationMethod.Karachi,
  northAmerica: CalculationMethod.NorthAmerica,
  moonsighting: CalculationMethod.MoonsightingCommittee,
  algeria: defineMethod({ fajrAngle: 18, ishaAngle: 17, margins: { maghrib: 4 } }),
  bosnia: defineMethod({ fajrAngle: 18, ishaAngle: 16, margins: { maghrib: 7 } }),
  brunei: defineMethod({ fajrAngle: 20, ishaAngle: 18 }),
  dubai: CalculationMethod.Dubai,
  indonesia: defineMethod({
    fajrAngle: 20,
    ishaAngle: 18,
    margins: { fajr: 2, sunrise: -4, dhuhr: 3, asr: 2, maghrib: 3, isha: 2 },
    roundsUp: true,
  }),
  iraq: defineMethod({ fajrAngle: 18, ishaAngle: 17, margins: { maghrib: 3 } }),
  jordan: defineMethod({ fajrAngle: 18, ishaAngle: 18, margins: { sunrise: -7, maghrib: 7 } }),
  kazakhstan: defineMethod({ fajrAngle: 15, ishaAngle: 15, margins: { maghrib: 3 } }),
  kuwait: CalculationMethod.Kuwait,
  kyrgyzstanYemen: defineMethod({ fajrAngle: 18, ishaAngle: 16 }),
  libya: defineMethod({ fajrAngle: 18, ishaAngle: 17.5, margins: { maghrib: 5 } }),
  malaysia: defineMethod({
    fajrAngle: 18,
    ishaAngle: 18,
    margins: { fajr: 2, sunrise: -1, dhuhr: 3, asr: 2, maghrib: 2, isha: 2 },
  }),
  morocco: defineMethod({
    fajrAngle: 19,
    ishaAngle: 17,
    margins: { sunrise: -3, dhuhr: 5, maghrib: 4 },
  }),
  oman: defineMethod({ fajrAngle: 18, ishaAngle: 18, margins: { maghrib: 6 } }),
  qatar: CalculationMethod.Qatar,
  russia: defineMethod({ fajrAngle: 18, ishaAngle: 15 }),
  singapore: CalculationMethod.Singapore,
  tehran: CalculationMethod.Tehran,
  tunisia: defineMethod({ fajrAngle: 18, ishaAngle: 18, margins: { maghrib: 5 } }),
};

/** Degrees below the horizon; Isha has either an angle or an interval in minutes. */
export type MethodAngles = { fajrAngle: number; ishaAngle: number; ishaInterval: number };

export function getMethodAngles(method: MethodId): MethodAngles {
  return isDiyanetMethod(method)
    ? { fajrAngle: DIYANET_FAJR_ANGLE, ishaAngle: DIYANET_ISHA_ANGLES[method], ishaInterval: 0 }
    : ADHAN_METHODS[method]();
}
