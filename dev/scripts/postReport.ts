/**
 * Posts a counterfeit report to the running dev server, as the consumer service would:
 * npm run dev:report -- [--lat 12.97 --lng 77.59] [--sku KH-HO-200] [--photo fake.jpg]
 */
import { randomUUID } from "node:crypto";
import { readFileSync } from "node:fs";
import { parseArgs } from "node:util";
import { API_KEY_PATH, LOCAL_API_URL } from "./environment";

async function postReport(): Promise<void> {
  const { values } = parseArgs({
    options: {
      lat: { type: "string", default: "12.9716" },
      lng: { type: "string", default: "77.5946" },
      sku: { type: "string", default: "KH-HO-200" },
      batch: { type: "string" },
      shop: { type: "string" },
      description: { type: "string", default: "The cap has no seal and the label is faded." },
      photo: { type: "string" },
      consumer: { type: "string" },
      key: { type: "string" },
    },
  });

  const apiKey = values.key ?? readFileSync(API_KEY_PATH, "utf8");
  const body = JSON.stringify({
    externalId: randomUUID(),
    lat: Number(values.lat),
    lng: Number(values.lng),
    description: values.description,
    productSku: values.sku,
    batch: values.batch,
    shopName: values.shop,
    consumerExternalId: values.consumer,
    photoBase64: values.photo && readFileSync(values.photo, "base64"),
  });
  const response = await fetch(`${LOCAL_API_URL}/consumer-api/reports`, {
    method: "POST",
    headers: { "Content-Type": "application/json", "X-API-Key": apiKey },
    body,
  }).catch(() => {
    throw new Error(`The API does not answer at ${LOCAL_API_URL}. Start it with npm run dev.`);
  });

  const result = `${response.status} ${await response.text()}`;
  if (!response.ok) throw new Error(result);
  console.log(result);
}

postReport().catch((error: Error) => {
  console.error(error.message);
  process.exitCode = 1;
});
