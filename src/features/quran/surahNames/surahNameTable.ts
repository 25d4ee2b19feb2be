/** One entry a surah, in order. `meaning` is absent where it would repeat `name`. */
export type SurahNameTable = readonly (readonly [name: string, meaning?: string])[];
