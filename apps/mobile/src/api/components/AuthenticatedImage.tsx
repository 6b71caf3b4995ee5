import { Image, type ImageProps } from "expo-image";
import { useMemo } from "react";
import { getApiUrl } from "../httpClient";
import { toAuthorizationHeaders, useSessionTokenStore } from "../sessionToken";

const FADE_DURATION_MS = 150;

type AuthenticatedImageProps = Omit<ImageProps, "source"> & { path: string };

/** An image that the API serves only to members. The disk cache keeps it readable offline. */
export function AuthenticatedImage({ path, ...imageProps }: AuthenticatedImageProps) {
  const token = useSessionTokenStore((state) => state.token);
  const source = useMemo(
    () => ({ uri: getApiUrl(path), headers: toAuthorizationHeaders(token) }),
    [path, token],
  );
  return (
    <Image recyclingKey={path} transition={FADE_DURATION_MS} {...imageProps} source={source} />
  );
}
