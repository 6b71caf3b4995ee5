import * as DocumentPicker from "expo-document-picker";
import { File } from "expo-file-system";
import * as ImagePicker from "expo-image-picker";
import type { FilePicker, PickedFile } from "../types";

type Asset = { uri: string; name: string; size?: number; mimeType?: string };

function toPickedFile({ uri, name, size, mimeType }: Asset): PickedFile {
  // React Native's FormData takes this descriptor where the DOM takes a Blob, and Android
  // rejects one that has no type.
  const descriptor = { uri, name, type: mimeType ?? "application/octet-stream" };
  return {
    uri,
    name,
    sizeBytes: size ?? new File(uri).size,
    formPart: descriptor as unknown as Blob,
  };
}

export const filePicker: FilePicker = {
  async pickDocument() {
    // Android filters on the MIME type that the provider reports, which is often wrong.
    const { assets } = await DocumentPicker.getDocumentAsync({ type: "*/*" });
    return assets?.[0] ? toPickedFile(assets[0]) : null;
  },
  async pickImage() {
    const { assets } = await ImagePicker.launchImageLibraryAsync({
      mediaTypes: "images",
      quality: 0.85,
      // Makes iOS convert HEIC, which the server does not decode.
      preferredAssetRepresentationMode:
        ImagePicker.UIImagePickerPreferredAssetRepresentationMode.Compatible,
    });
    if (!assets?.[0]) return null;
    const { uri, fileName, mimeType } = assets[0];
    return toPickedFile({ uri, name: fileName ?? "image.jpg", mimeType });
  },
};
