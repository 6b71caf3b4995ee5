import { getApiError, getErrorMessage } from "@/api";
import { showToast } from "@/components";

export const ENDED_MESSAGE = "The end has already passed. Choose a later end to publish.";
export const IMAGE_TOO_LARGE_MESSAGE = "That image is over 8 MB. Choose a smaller one.";

const ERROR_MESSAGES = {
  offer_ended: ENDED_MESSAGE,
  offer_not_editable: "This offer has gone live or ended, so it can’t be changed any more.",
  offer_not_publishable: "This offer has ended. Duplicate it to run it again.",
  offer_not_withdrawable: "This offer has already ended.",
  offer_not_deletable: "This offer has been published, so it can’t be deleted.",
  unknown_image: "The image is no longer available. Choose it again.",
  image_unreadable: "That file isn’t an image we can read. Choose a JPEG, PNG or WebP.",
  image_too_many_pixels: "That image is over 50 megapixels. Choose a smaller one.",
};

export function getOfferErrorMessage(error: unknown): string {
  // The server's 413 for an oversized body has no code.
  if (getApiError(error)?.status === 413) return IMAGE_TOO_LARGE_MESSAGE;
  return getErrorMessage(error, ERROR_MESSAGES);
}

export function showOfferError(error: unknown): void {
  showToast({ tone: "error", message: getOfferErrorMessage(error) });
}
