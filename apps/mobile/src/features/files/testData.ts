import type { ProductFileResponse, ProductResponse } from "@/api/generated";
import type { PickedFile } from "@/services";

export function buildFile(overrides: Partial<ProductFileResponse> = {}): ProductFileResponse {
  return {
    id: "f1",
    brandId: "b1",
    fileName: "April.xlsx",
    sizeBytes: 2048,
    status: "ready",
    rowCount: 97,
    errorCount: 0,
    salesTotal: "549816.0000",
    firstSaleDate: "2026-04-01",
    lastSaleDate: "2026-04-30",
    failureReason: null,
    uploadedBy: "m1",
    uploaderEmail: "meera@example.com",
    uploadedAt: "2025-05-02T06:00:00Z",
    replacesFileId: null,
    hasMonthFirstDates: false,
    skippedSheets: [],
    duplicateRowCount: 0,
    isIncludedInReports: true,
    overlaps: [],
    ...overrides,
  };
}

export function buildLeftOutFile(): ProductFileResponse {
  const earlierFile = buildFile({ id: "f0", fileName: "Early April.xlsx", rowCount: 60 });
  return buildFile({
    isIncludedInReports: false,
    duplicateRowCount: 60,
    overlaps: [{ earlierFile, repeatedRowCount: 60 }],
  });
}

export function buildProduct(): ProductResponse {
  return {
    id: "p1",
    brandId: "b1",
    fileId: "f1",
    sku: "HO-200",
    name: "Amla Hair Oil",
    category: "Hair care",
    batch: "AH-2204",
    price: "185.0000",
    unitsSold: 120,
    saleDate: "2026-04-15",
    state: null,
    zone: null,
  };
}

export function buildPickedFile(overrides: Partial<PickedFile> = {}): PickedFile {
  const uri = "file:///cache/picked";
  return { name: "April.xlsx", sizeBytes: 2048, uri, formPart: new Blob(["x"]), ...overrides };
}
