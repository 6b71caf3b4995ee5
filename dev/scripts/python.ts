/** Runs modules of the server's virtual environment. */
import { execFileSync } from "node:child_process";
import { DEV_DIRECTORY, PYTHON_PATH } from "./environment";

export function runPythonModule(args: string[], cwd: string, env: NodeJS.ProcessEnv): void {
  execFileSync(PYTHON_PATH, ["-m", ...args], { cwd, env, stdio: "inherit" });
}

/** Creates the demo brand unless it exists, and writes its API key to `apiKeyPath`. */
export function seedDemoBrand(apiKeyPath: string, env: NodeJS.ProcessEnv): void {
  runPythonModule(["seed", apiKeyPath], DEV_DIRECTORY, env);
}
