/** An id is the reciter's directory in the word timings, on the host and on the phone. */
export const RECITER_IDS = [
  'Alafasy_128kbps',
  'Husary_128kbps',
  'Minshawy_Murattal_128kbps',
  'Abdul_Basit_Murattal_192kbps',
  'Abu_Bakr_Ash-Shaatree_128kbps',
  'Saood_ash-Shuraym_128kbps',
] as const;

export type ReciterId = (typeof RECITER_IDS)[number];

export function isReciterId(value: unknown): value is ReciterId {
  return RECITER_IDS.some(reciterId => reciterId === value);
}
