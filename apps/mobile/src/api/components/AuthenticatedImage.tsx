import { Image, type ImageProps } from "expo-image";
import { useEffect, useMemo, useRef, useState } from "react";
import { useIsOffline } from "../connectivity";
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
  const isOffline = useIsOffline();
  const hasFailed = useRef(false);
  const [retryCount, setRetryCount] = useState(0);

  // expo-image never retries a source, so a failed image is remounted on reconnection.
  useEffect(() => {
    if (isOffline || !hasFailed.current) return;
    hasFailed.current = false;
    setRetryCount((count) => count + 1);
  }, [isOffline]);

  return (
    <Image
      key={retryCount}
      recyclingKey={path}
      transition={FADE_DURATION_MS}
      {...imageProps}
      source={source}
      onError={(event) => {
        hasFailed.current = true;
        imageProps.onError?.(event);
      }}
    />
  );
}
