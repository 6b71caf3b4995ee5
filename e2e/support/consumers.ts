import type {
  ConsumerInput,
  ConsumerResponse,
} from "../../apps/mobile/src/api/generated/types.gen";
import { type Account, readJson } from "./accounts";

export const CONSUMER = {
  name: "Asha Verma",
  email: "asha@example.com",
  phone: "9876543210",
  city: "Pune",
  state: "Maharashtra",
  consent: true,
};

export function createConsumer({ api }: Account, fields: Partial<ConsumerInput> = {}) {
  return readJson<ConsumerResponse>(api.post("/consumers", { data: { ...CONSUMER, ...fields } }));
}

/** The date of birth of someone who turns 28 in `dayCount` days. Leap years recur in 28 years. */
export function getBirthdayIn(dayCount: number): string {
  const date = new Date(Date.now() + dayCount * 86_400_000);
  date.setUTCFullYear(date.getUTCFullYear() - 28);
  return date.toLocaleDateString("en-CA", { timeZone: "Asia/Kolkata" });
}
