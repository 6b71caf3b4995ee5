import { z } from "zod";
import type { ConsumerResponse } from "@/api/generated";
import { getIndiaToday } from "@/lib/indiaTime";
import { countCharacters } from "@/lib/text";
import { formatPhone } from "../consumerText";

export const EARLIEST_DATE = "1900-01-01";
const MAX_TEXT_LENGTH = 100;
const PHONE_PATTERN = /^(\+91|0)?[1-9]\d{9}$/;
// The server has the full rules, and accepts addresses in any script.
const EMAIL_PATTERN = /^[^\s@]+@[^\s@]+\.[^\s@]+$/;

/** Also shown when the server refuses the field. */
export const INVALID_FIELD_MESSAGES = {
  name: "Enter their name.",
  email: "Enter an email like name@example.com.",
  phone: "Enter a 10-digit number, with or without +91.",
  city: "Check the city’s name.",
  state: "Choose a state from the list.",
  birthday: "A birthday can’t be in the future.",
  anniversary: "An anniversary can’t be in the future.",
};

const shortText = z
  .string()
  .trim()
  .refine(
    (text) => countCharacters(text) <= MAX_TEXT_LENGTH,
    `Use at most ${MAX_TEXT_LENGTH} characters.`,
  );

const isEmail = (text: string) => !text || EMAIL_PATTERN.test(text);
const isPhone = (text: string) => !text || PHONE_PATTERN.test(text.replace(/[\s-]/g, ""));
const isPastDate = (date: string | null) => !date || date <= getIndiaToday();

export const consumerSchema = z.object({
  name: shortText.min(1, INVALID_FIELD_MESSAGES.name),
  email: z.string().trim().refine(isEmail, INVALID_FIELD_MESSAGES.email),
  phone: z.string().trim().refine(isPhone, INVALID_FIELD_MESSAGES.phone),
  city: shortText,
  state: z.string().nullable(),
  birthday: z.string().nullable().refine(isPastDate, INVALID_FIELD_MESSAGES.birthday),
  anniversary: z.string().nullable().refine(isPastDate, INVALID_FIELD_MESSAGES.anniversary),
  consent: z.boolean(),
});

export type ConsumerValues = z.infer<typeof consumerSchema>;

export function toConsumerValues(consumer?: ConsumerResponse): ConsumerValues {
  return {
    name: consumer?.name ?? "",
    email: consumer?.email ?? "",
    phone: formatPhone(consumer?.phone ?? ""),
    city: consumer?.city ?? "",
    state: consumer?.state ?? null,
    birthday: consumer?.birthday ?? null,
    anniversary: consumer?.anniversary ?? null,
    consent: consumer?.consent ?? false,
  };
}
