import { z } from 'zod';

export const PUB_FEATURES = [
  'beerGarden',
  'dogFriendly',
  'outdoorSeating',
  'realAle',
  'food',
  'wheelchair',
] as const;
export type PubFeature = (typeof PUB_FEATURES)[number];

export const WEEKDAYS = [
  'Mon',
  'Tue',
  'Wed',
  'Thu',
  'Fri',
  'Sat',
  'Sun',
] as const;
export type Weekday = (typeof WEEKDAYS)[number];

export const WEEKDAY_NAMES: Record<Weekday, string> = {
  Mon: 'Monday',
  Tue: 'Tuesday',
  Wed: 'Wednesday',
  Thu: 'Thursday',
  Fri: 'Friday',
  Sat: 'Saturday',
  Sun: 'Sunday',
};

const MIN_QUIZ_REPORT_COUNT = 2;

/** UK wall-clock minutes from Monday 00:00. `endMinute` may pass the week's end. */
const openingPeriodSchema = z.object({
  startMinute: z.int().nonnegative(),
  endMinute: z.int().positive(),
});
export type OpeningPeriod = z.infer<typeof openingPeriodSchema>;

/** Compiled, because a response holds up to 500 pubs and Hermes has no JIT. */
export const pubSchema = z.compile(
  z.object({
    id: z.string().min(1),
    name: z.string().min(1),
    kind: z.enum(['pub', 'bar']),
    lat: z.number().min(-90).max(90),
    lon: z.number().min(-180).max(180),
    address: z.string().nullable(),
    openingHours: z.string().nullable(),
    /** Sorted and merged; null when the hours are unknown. */
    openingPeriods: z.array(openingPeriodSchema).nullable(),
    beerGarden: z.boolean(),
    dogFriendly: z.boolean(),
    outdoorSeating: z.boolean(),
    realAle: z.boolean(),
    food: z.boolean(),
    wheelchair: z.boolean(),
    /** Features whose flag is false only because nobody has recorded a value. */
    unknownFeatures: z.array(z.enum(PUB_FEATURES)),
    phone: z.string().nullable(),
    website: z.string().nullable(),
    /** The number of reports in the last 60 days. */
    quizReports: z.int().nonnegative(),
    quizDay: z.enum(WEEKDAYS).nullable(),
    /** True when the pub has closed down. */
    isClosed: z.boolean(),
  }),
);
export type Pub = z.infer<typeof pubSchema>;

export const placeSchema = z.object({
  name: z.string(),
  label: z.string(),
  lat: z.number(),
  lon: z.number(),
});
export type Place = z.infer<typeof placeSchema>;

export function hasQuiz(pub: Pub): boolean {
  return pub.quizReports >= MIN_QUIZ_REPORT_COUNT;
}
