/** Runs a Python module in apps/server with .env loaded, such as `pytest -k quarter`. */
import { spawnSync } from "node:child_process";
import { PYTHON_PATH, SERVER_DIRECTORY } from "./environment";
import { checkServerPackages } from "./prerequisites";

checkServerPackages();
const { status } = spawnSync(PYTHON_PATH, ["-m", ...process.argv.slice(2)], {
  cwd: SERVER_DIRECTORY,
  stdio: "inherit",
});
process.exit(status ?? 1);
