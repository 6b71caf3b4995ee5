import type { FilePicker, FileSharing, PickedFile } from "@/services";

function pickFile(accept: string): Promise<PickedFile | null> {
  const input = Object.assign(document.createElement("input"), {
    type: "file",
    accept,
    hidden: true,
  });
  document.body.append(input);
  return new Promise((resolve) => {
    input.onchange = input.oncancel = () => {
      const file = input.files?.[0];
      input.remove();
      if (!file) return resolve(null);
      const uri = URL.createObjectURL(file);
      resolve({ name: file.name, sizeBytes: file.size, uri, formPart: file });
    };
    input.click();
  });
}

function saveBlob(blob: Blob, fileName: string): void {
  const href = URL.createObjectURL(blob);
  Object.assign(document.createElement("a"), { href, download: fileName }).click();
}

export const filePicker: FilePicker = {
  pickDocument: () => pickFile(""),
  pickImage: () => pickFile("image/*"),
};

export const fileSharing: FileSharing = {
  async shareDownload({ url, headers, fileName }) {
    const response = await fetch(url, { headers });
    if (!response.ok) throw new Error(`GET ${url} answered ${response.status}`);
    saveBlob(await response.blob(), fileName);
  },
  // A page cannot write a PDF, so this saves the HTML that a phone would print.
  async sharePdf({ html, fileName }) {
    saveBlob(new Blob([html], { type: "text/html" }), `${fileName}.html`);
  },
  async clearFiles() {},
};
