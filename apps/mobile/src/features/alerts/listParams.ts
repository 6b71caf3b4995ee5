import { z } from "zod";
import { ZONES } from "@/lib/zones";

// A route can come from a deep link, so a malformed parameter is dropped.
const text = z.string().optional().catch(undefined);
const date = z.iso.date().optional().catch(undefined);
const flag = z.stringbool().optional().catch(undefined);
const coordinate = z.coerce.number().optional().catch(undefined);

/** The parameters of /alerts/list: a title, and filters of GET /alerts. */
export const listParamsSchema = z.object({
  title: text,
  zone: z.enum(ZONES).optional().catch(undefined),
  outsideIndia: flag,
  from: date,
  to: date,
  hideDismissed: flag,
  consumerId: text,
  south: coordinate,
  west: coordinate,
  north: coordinate,
  east: coordinate,
});
