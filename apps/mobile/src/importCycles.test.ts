import { readdirSync, readFileSync } from "node:fs";
import path from "node:path";

const TEST_FILE = /^testing\/|\.test\.|\/test(Data|Support)\./;
const LOCAL_IMPORT = /from "([.@]\/[^"]+|\.\.[^"]*)"/g;
const PACKAGE_NAME = /^(features\/[^/]+|services\/device|[^/]+)/;

function getPackageName(modulePath: string): string {
  return PACKAGE_NAME.exec(modulePath)?.[0] ?? modulePath;
}

/** Lists each import between two packages: features, and the other directories of src. */
function listDependencies(): { importer: string; imported: string }[] {
  const filePaths = readdirSync(__dirname, { recursive: true, encoding: "utf8" }).filter(
    (filePath) => /\.tsx?$/.test(filePath) && !TEST_FILE.test(filePath),
  );
  return filePaths
    .flatMap((filePath) => {
      const source = readFileSync(path.join(__dirname, filePath), "utf8");
      return [...source.matchAll(LOCAL_IMPORT)].map(([, specifier = ""]) => ({
        importer: getPackageName(filePath),
        imported: getPackageName(
          specifier.startsWith("@/") ? specifier.slice(2) : path.join(filePath, "..", specifier),
        ),
      }));
    })
    .filter(({ importer, imported }) => importer !== imported);
}

// Biome's noImportCycles finds cycles between files, but not between directories.
test("no feature or directory imports another in a cycle", () => {
  let dependencies = listDependencies();
  expect(dependencies).toContainEqual({ importer: "features/alerts", imported: "api" });

  // An import of a package that itself imports nothing is in no cycle.
  for (let previousCount = 0; dependencies.length !== previousCount;) {
    previousCount = dependencies.length;
    const importers = new Set(dependencies.map(({ importer }) => importer));
    dependencies = dependencies.filter(({ imported }) => importers.has(imported));
  }

  expect(dependencies).toEqual([]);
});
