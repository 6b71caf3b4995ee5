import { File } from "expo-file-system";
import * as Print from "expo-print";
import * as Sharing from "expo-sharing";
import { fileSharing } from "./fileSharing";

jest.mock("expo-sharing", () => ({ shareAsync: jest.fn() }));
jest.mock("expo-print", () => ({
  printToFileAsync: jest.fn(async () => ({ uri: "file:///cache/Print/1.pdf" })),
}));
jest.mock("expo-file-system", () => {
  class Entry {
    static downloadFileAsync = jest.fn(async (_url, destination) => destination);
    uri: string;
    constructor(...parts: (string | Entry)[]) {
      this.uri = parts.map((part) => (typeof part === "string" ? part : part.uri)).join("/");
    }
    create() {}
    move() {}
  }
  return { File: Entry, Directory: Entry, Paths: { cache: "file:///cache" } };
});

const DOWNLOAD = {
  url: "https://api.example.com/file",
  headers: { Authorization: "Bearer t1" },
  fileName: "sales.csv",
  mimeType: "text/csv",
};

beforeEach(() => jest.clearAllMocks());

test("downloads with the headers, over an earlier copy", async () => {
  await fileSharing.shareDownload(DOWNLOAD);

  expect(File.downloadFileAsync).toHaveBeenCalledWith(DOWNLOAD.url, expect.anything(), {
    headers: DOWNLOAD.headers,
    idempotent: true,
  });
});

test("keeps a name with path separators inside the share directory", async () => {
  await fileSharing.shareDownload({ ...DOWNLOAD, fileName: "../Q1/Q2 #1.csv" });

  expect(jest.mocked(Sharing.shareAsync).mock.calls[0]?.[0]).toBe(
    "file:///cache/shared/.._Q1_Q2 _1.csv",
  );
});

test("prints on A4 with margins", async () => {
  await fileSharing.sharePdf({ html: "<p>Sales</p>", fileName: "sales.pdf" });

  expect(Print.printToFileAsync).toHaveBeenCalledWith({
    html: "<p>Sales</p>",
    width: 595,
    height: 842,
    margins: { top: 45, right: 45, bottom: 57, left: 45 },
  });
});

test("shares a PDF under its own name and type", async () => {
  await fileSharing.sharePdf({ html: "", fileName: "sales.pdf" });

  expect(Sharing.shareAsync).toHaveBeenCalledWith(
    "file:///cache/shared/sales.pdf",
    expect.objectContaining({ mimeType: "application/pdf" }),
  );
});
