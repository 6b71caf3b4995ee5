import Constants from "expo-constants";

const extra = Constants.expoConfig?.extra ?? {};

/** The addresses of what `npm run dev` starts on the machine named `hostname`. */
export function getDevAddresses(hostname: string) {
  return {
    apiUrl: String(extra.apiUrl ?? `http://${hostname}:${extra.apiPort}`),
    pushGatewayUrl: `http://${hostname}:${extra.pushGatewayPort}`,
  };
}
