import Constants from "expo-constants";

/** The address of the API that `npm run dev` starts on the machine named `hostname`. */
export function getDevApiUrl(hostname: string): string {
  const extra = Constants.expoConfig?.extra;
  return typeof extra?.apiUrl === "string" ? extra.apiUrl : `http://${hostname}:${extra?.apiPort}`;
}
