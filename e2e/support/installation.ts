/** The addresses of the scratch installation, passed from the global setup to the tests. */
export type Installation = {
  appUrl: string;
  apiUrl: string;
  inboxUrl: string;
  pushGatewayUrl: string;
  /** Holds the logs of the API and the worker, and the stored files. */
  directory: string;
  /** Points a Python process at the same database, Redis and storage. */
  env: Record<string, string>;
  /** The process that runs the API and the worker. */
  processId: number;
};

export function publishInstallation(installation: Installation): void {
  process.env.E2E_INSTALLATION = JSON.stringify(installation);
}

export function getInstallation(): Installation {
  return JSON.parse(process.env.E2E_INSTALLATION ?? "");
}
