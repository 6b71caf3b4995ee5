/** The addresses of what `npm run dev` starts on the machine named `hostname`. */
import Constants from "expo-constants";

const extra = Constants.expoConfig?.extra;

export function getDevApiUrl(hostname: string): string {
  return typeof extra?.apiUrl === "string" ? extra.apiUrl : `http://${hostname}:${extra?.apiPort}`;
}

export function getDevGatewayUrl(hostname: string): string {
  return `http://${hostname}:${extra?.pushGatewayPort}`;
}
