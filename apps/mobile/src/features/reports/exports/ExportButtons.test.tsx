import { fireEvent, screen, waitFor } from "@testing-library/react-native";
import { API_URL, apiError, fakeApi, pressButton, renderScreen } from "@/testing";
import { buildExport, COUNTERFEIT_Q1 } from "../testData";
import { ExportButtons } from "./ExportButtons";

const QUERY = { ...COUNTERFEIT_Q1, hideDismissed: true };
const BOARD = "board@example.com";
const AUDITOR = "auditor@example.com";

const getEmailBodies = () => fakeApi.getBodies("POST /reports/email");

function renderButtons() {
  fakeApi.on("GET /reports/recipients", { items: [AUDITOR] });
  return renderScreen(<ExportButtons query={QUERY} isDisabled={false} />);
}

async function downloadExport(kind: RegExp) {
  const { services } = await renderButtons();
  await pressButton("Download");
  await pressButton(kind);
  return services.fileSharing;
}

async function sendEmail(text: string) {
  await renderButtons();
  await pressButton("Email");
  fireEvent.changeText(await screen.findByLabelText("Send to"), text);
  await pressButton("Send");
}

describe("Download", () => {
  it("prints the server's HTML for a PDF of the filtered report", async () => {
    fakeApi.on("POST /reports/exports", buildExport());
    fakeApi.on("GET /reports/exports/e1/html", "<h1>Report</h1>");

    const { sharePdf } = await downloadExport(/^PDF/);

    const expected = { html: "<h1>Report</h1>", fileName: "sales-report.pdf" };
    await waitFor(() => expect(sharePdf).toHaveBeenCalledWith(expected));
    expect(fakeApi.getRequests("POST /reports/exports")[0]?.body).toMatchObject(QUERY);
  });

  it("shares a large CSV once the worker has written it", async () => {
    fakeApi.on("POST /reports/exports", buildExport({ format: "csv", status: "pending" }));
    fakeApi.on("GET /reports/exports/e1", buildExport({ format: "csv" }));

    const { shareDownload } = await downloadExport(/^Records CSV/);

    const expected = expect.objectContaining({ url: `${API_URL}/reports/exports/e1/file` });
    await waitFor(() => expect(shareDownload).toHaveBeenCalledWith(expected));
    expect(fakeApi.getRequests("GET /reports/exports/e1")).toHaveLength(1);
  });

  it("reports an export that the worker could not write", async () => {
    fakeApi.on("POST /reports/exports", buildExport({ format: "csv", status: "failed" }));

    await downloadExport(/^Records CSV/);

    expect(await screen.findByText(/couldn’t be prepared/)).toBeOnTheScreen();
  });
});

describe("Email", () => {
  it("sends a PDF to a recent address and to one that is still being typed", async () => {
    fakeApi.on("POST /reports/email", buildExport({ sentTo: [AUDITOR, BOARD] }));
    await renderButtons();
    await pressButton("Email");

    await pressButton(AUDITOR);
    fireEvent.changeText(screen.getByLabelText("Send to"), BOARD);
    await pressButton("Send");

    expect(await screen.findByText("Sent to 2 addresses")).toBeOnTheScreen();
    expect(getEmailBodies()).toMatchObject([
      { ...QUERY, format: "pdf", recipients: [AUDITOR, BOARD] },
    ]);
  });

  it.each([
    ["", "Add at least one address."],
    ["board@", /isn’t an email/],
  ])("sends nothing for the text '%s'", async (text, message) => {
    await sendEmail(text);

    expect(await screen.findByText(message)).toBeOnTheScreen();
    expect(getEmailBodies()).toEqual([]);
  });

  it("retries a failure with the kept export and the same addresses", async () => {
    fakeApi.on("POST /reports/email", apiError(502, "email_failed", { exportId: "e1" }));
    await sendEmail(BOARD);
    await screen.findByText("Not sent, try again");

    await pressButton("Try again");

    await waitFor(() =>
      expect(getEmailBodies()[1]).toMatchObject({ exportId: "e1", recipients: [BOARD] }),
    );
  });

  it("makes a new export when the attachment changes after a failure", async () => {
    fakeApi.on("POST /reports/email", apiError(502, "email_failed", { exportId: "e1" }));
    await sendEmail(BOARD);
    await screen.findByText("Not sent, try again");

    await pressButton("Summary CSV");
    await pressButton("Send");

    await waitFor(() => expect(getEmailBodies()[1]).toMatchObject({ format: "csv" }));
    expect(getEmailBodies()[1]).not.toHaveProperty("exportId");
  });

  it("names a refused address and keeps only that one", async () => {
    fakeApi.on("POST /reports/email", buildExport({ sentTo: [AUDITOR], unsentTo: [BOARD] }));

    await sendEmail(`${AUDITOR}, ${BOARD}`);

    expect(await screen.findByText(/refused board@example.com/)).toBeOnTheScreen();
    expect(screen.getAllByRole("button", { name: /^Remove/ })).toHaveLength(1);
  });

  it.each([
    [apiError(422, "attachment_too_large"), /too large to email: the limit is 10 MB/],
    [apiError(429, "report_email_limit"), /60 report emails an hour/],
    [
      apiError(422, "validation_failed", { fieldErrors: { "recipients.0": "reserved name" } }),
      /can’t be sent to board@example.com/,
    ],
  ])("explains refusal %#", async (error, message) => {
    fakeApi.on("POST /reports/email", error);

    await sendEmail(BOARD);

    expect(await screen.findByText(message)).toBeOnTheScreen();
  });
});
