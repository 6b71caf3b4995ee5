import { z } from "zod";
import type { OfferResponse } from "@/api/generated";
import { addDays, DAY_MS, getIndiaToday, MINUTE_MS, toInstant } from "@/lib/indiaTime";
import { countCharacters } from "@/lib/text";
import { ZONES } from "@/lib/zones";

export const CHARACTER_LIMITS = { title: 60, description: 500, discountText: 30 } as const;

const DEFAULT_DURATION_DAYS = 7;

function createTextSchema(limit: number, missingMessage: string) {
  return z
    .string()
    .trim()
    .min(1, missingMessage)
    .refine((text) => countCharacters(text) <= limit, `Keep this to ${limit} characters or fewer.`);
}

export const offerFormSchema = z
  .object({
    title: createTextSchema(CHARACTER_LIMITS.title, "Give the offer a title."),
    discountText: createTextSchema(CHARACTER_LIMITS.discountText, "Say what the discount is."),
    description: createTextSchema(CHARACTER_LIMITS.description, "Describe the offer."),
    imageId: z.string().nullable(),
    startsAt: z.string(),
    endsAt: z.string(),
    zones: z.array(z.enum(ZONES)),
  })
  .refine(({ startsAt, endsAt }) => Date.parse(endsAt) > Date.parse(startsAt), {
    path: ["endsAt"],
    message: "The end must be later than the start.",
  });

export type OfferFormValues = z.infer<typeof offerFormSchema>;

function floorToMinute(now: number): number {
  return now - (now % MINUTE_MS);
}

export function getBlankValues(now = Date.now()): OfferFormValues {
  return {
    title: "",
    discountText: "",
    description: "",
    imageId: null,
    startsAt: new Date(floorToMinute(now)).toISOString(),
    endsAt: toInstant(addDays(getIndiaToday(now), DEFAULT_DURATION_DAYS), "23:59"),
    zones: [],
  };
}

export function getOfferValues(offer: OfferResponse): OfferFormValues {
  const { title, discountText, description, imageId, startsAt, endsAt, zones } = offer;
  return { title, discountText, description, imageId, startsAt, endsAt, zones };
}

/** Copies `offer`. If its start has passed, the copy starts `now` and ends whole days later. */
export function getDuplicateValues(offer: OfferResponse, now = Date.now()): OfferFormValues {
  const start = Math.max(floorToMinute(now), Date.parse(offer.startsAt));
  const shiftDayCount = Math.ceil((start - Date.parse(offer.startsAt)) / DAY_MS);
  return {
    ...getOfferValues(offer),
    startsAt: new Date(start).toISOString(),
    endsAt: new Date(Date.parse(offer.endsAt) + shiftDayCount * DAY_MS).toISOString(),
  };
}
