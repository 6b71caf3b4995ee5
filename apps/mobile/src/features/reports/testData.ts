import type {
  CounterfeitSummary,
  ReportExportResponse,
  SalesSlice,
  SalesSummary,
  ZoneFigures,
} from "@/api/generated";

export const Q1 = { from: "2026-04-01", to: "2026-06-30" };
export const SALES_Q1 = { type: "sales", ...Q1 } as const;
export const COUNTERFEIT_Q1 = { type: "counterfeit", ...Q1 } as const;

export function buildSlice(label: string, overrides?: Partial<SalesSlice>): SalesSlice {
  return { label, value: "100.00", share: 0.1, recordCount: 1, isGrouped: false, ...overrides };
}

export function buildSalesReport(overrides?: Partial<SalesSummary>): SalesSummary {
  return {
    ...SALES_Q1,
    total: "48200000.50",
    unitsSold: 1000,
    slices: [
      buildSlice("Hair care", { value: "36150000.50", share: 0.75 }),
      buildSlice("Skin care", { value: "12050000.00", share: 0.25 }),
    ],
    comparison: null,
    latestDataDate: null,
    leftOutFiles: [],
    ...overrides,
  };
}

export function buildCounterfeitReport(
  overrides?: Partial<CounterfeitSummary>,
): CounterfeitSummary {
  const zones: ZoneFigures[] = [
    {
      zone: "West",
      reportCount: 6,
      share: 0.75,
      riskLevel: "medium",
      unitsSold: 48000,
      rate: 12.5,
    },
    { zone: "NorthEast", reportCount: 2, share: 0.25, riskLevel: "low", unitsSold: 90, rate: null },
  ];
  return {
    ...COUNTERFEIT_Q1,
    total: 8,
    outsideIndiaCount: 0,
    slices: zones.map(({ zone, reportCount }) => ({ label: zone, value: reportCount })),
    zones,
    products: [
      { sku: "HO-200", name: "Amla Hair Oil", reportCount: 4, unitsSold: 20000, rate: 20 },
    ],
    stateCoverage: 0.82,
    partialSalesDates: null,
    minimumUnits: 10000,
    comparison: null,
    latestDataDate: null,
    ...overrides,
  };
}

export function buildExport(overrides?: Partial<ReportExportResponse>): ReportExportResponse {
  return {
    ...SALES_Q1,
    id: "e1",
    brandId: "b1",
    format: "pdf",
    exportScope: "summary",
    hideDismissed: false,
    status: "ready",
    fileName: "sales-report.pdf",
    sentTo: [],
    unsentTo: [],
    createdAt: "2026-07-01T10:00:00+05:30",
    ...overrides,
  };
}
