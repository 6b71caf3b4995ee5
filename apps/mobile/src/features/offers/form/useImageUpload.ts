import { useMutation } from "@tanstack/react-query";
import { useEffect, useRef, useState } from "react";
import { isCancellation, sendUpload } from "@/api";
import { uploadOfferImage } from "@/api/generated";
import { BYTES_PER_MB } from "@/lib/fileSizes";
import { type PickedFile, useServices } from "@/services";
import { getOfferErrorMessage, IMAGE_TOO_LARGE_MESSAGE } from "../offerErrors";

const MAX_IMAGE_BYTES = 8 * BYTES_PER_MB;

export type ImageUpload = ReturnType<typeof useImageUpload>;

/** Uploads an image as soon as it is picked, so that a bad file is reported before the save. */
export function useImageUpload(onUploaded: (imageId: string) => void) {
  const { filePicker } = useServices();
  const [progress, setProgress] = useState(0);
  const [errorMessage, setErrorMessage] = useState<string | null>(null);
  const abortController = useRef<AbortController>(null);

  useEffect(() => () => abortController.current?.abort(), []);

  const mutation = useMutation({
    mutationFn(file: PickedFile) {
      setProgress(0);
      abortController.current = new AbortController();
      const { signal } = abortController.current;
      return sendUpload({ file, signal, onProgress: setProgress }, (request) =>
        uploadOfferImage(request),
      );
    },
    onSuccess: (image) => onUploaded(image.id),
    onError(error) {
      if (!isCancellation(error)) setErrorMessage(getOfferErrorMessage(error));
    },
  });

  async function pickImage() {
    setErrorMessage(null);
    try {
      const file = await filePicker.pickImage();
      if (!file) return;
      if (file.sizeBytes > MAX_IMAGE_BYTES) setErrorMessage(IMAGE_TOO_LARGE_MESSAGE);
      else mutation.mutate(file);
    } catch {
      setErrorMessage("That image couldn’t be opened. Try again or choose another.");
    }
  }

  return {
    isUploading: mutation.isPending,
    progress,
    errorMessage,
    pickImage,
    cancelUpload: () => abortController.current?.abort(),
  };
}
