import { formatCount } from "./text";

const BYTES_PER_KB = 1024;
export const BYTES_PER_MB = 1024 * BYTES_PER_KB;

/** "512 bytes", "48 KB" or "2.3 MB", in the binary units that the upload limits use. */
export function formatFileSize(sizeBytes: number): string {
  if (sizeBytes < BYTES_PER_KB) return formatCount(sizeBytes, "byte");
  const sizeKb = Math.round(sizeBytes / BYTES_PER_KB);
  if (sizeKb < 1000) return `${sizeKb} KB`;
  return `${Number((sizeBytes / BYTES_PER_MB).toFixed(1))} MB`;
}
