import { execFileSync } from "node:child_process";
import { readdirSync, readFileSync } from "node:fs";
import { EXPO_CLI_PATH, OFFLINE_ENVIRONMENT } from "./expoCli";

// Compiles the Hermes bundles of both platforms, and fails if one holds development code.

const PLATFORMS = ["ios", "android"];
const DEVELOPMENT_SOURCE_PATTERN = /^\/(dev|tests)\/|^\/(?!node_modules).*\.test\.tsx?$/;

function listBundleSources(platform: string): string[] {
  const directory = `dist/_expo/static/js/${platform}`;
  return readdirSync(directory)
    .filter((fileName) => fileName.endsWith(".hbc.map"))
    .flatMap((fileName) => {
      const sourceMap = readFileSync(`${directory}/${fileName}`, "utf8");
      return (JSON.parse(sourceMap) as { sources: string[] }).sources;
    });
}

execFileSync(
  process.execPath,
  [
    EXPO_CLI_PATH,
    "export",
    "--source-maps",
    ...PLATFORMS.flatMap((platform) => ["--platform", platform]),
  ],
  { env: OFFLINE_ENVIRONMENT, stdio: "inherit" },
);

for (const platform of PLATFORMS) {
  const sources = listBundleSources(platform);
  if (!sources.includes("/index.ts"))
    throw new Error(`The ${platform} source map does not list /index.ts`);

  const developmentSources = sources.filter((source) => DEVELOPMENT_SOURCE_PATTERN.test(source));
  if (developmentSources.length > 0) {
    throw new Error(
      `The ${platform} bundle holds development code: ${developmentSources.join(", ")}`,
    );
  }
  console.log(`${platform}: ${sources.length} modules, none from dev/ or tests/`);
}
