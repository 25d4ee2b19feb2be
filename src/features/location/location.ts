import { z } from 'zod';

const coordinatesSchema = z.object({
  latitude: z.number().min(-90).max(90),
  longitude: z.number().min(-180).max(180),
});

export type Coordinates = z.infer<typeof coordinatesSchema>;

const diyanetTableKeySchema = z.object({ province: z.string(), id: z.string() });

/** Names one table within one province's content file. */
export type DiyanetTableKey = z.infer<typeof diyanetTableKeySchema>;

export const locationSchema = coordinatesSchema.extend({
  /** The town, or in Turkey the district. */
  name: z.string(),
  /** The province or state; empty if the source names none. */
  region: z.string(),
  /** ISO 3166-1 alpha-2. */
  countryCode: z.string(),
  timeZone: z.string(),
  diyanetTable: diyanetTableKeySchema.nullable(),
});

/** Where prayer times are shown for. It is stored only on the phone. */
export type PrayerLocation = z.infer<typeof locationSchema>;
