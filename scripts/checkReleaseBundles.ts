// Fails if a release bundle contains development or test code, or sample data. Reads the output of
// `expo export --source-maps`: npm run check:bundles -- OUTPUT_DIRECTORY
import { readFileSync } from 'node:fs';
import path from 'node:path';

interface ExportMetadata {
  fileMetadata: Record<string, { bundle: string; assets: { ext: string }[] } | undefined>;
}

const PLATFORMS = ['ios', 'android'];
const ENTRY_SOURCE = '/index.ts';

/** Sources are relative to the project root. The app's own code is index.ts and src/. */
const ALLOWED_SOURCE_PATTERN = /^\/(index\.ts$|src\/|assets\/|node_modules\/)|^[^/]/;
const FORBIDDEN_SOURCE_PATTERN = /\/node_modules\/sql\.js\/|\.test\.tsx?$|\.csv$/;
const ALLOWED_ASSET_EXTENSIONS = ['png', 'ttf'];

function readJsonFile<Content>(filePath: string): Content {
  return JSON.parse(readFileSync(filePath, 'utf8')) as Content;
}

function findViolations(outputDirectory: string, platform: string): string[] {
  const metadata = readJsonFile<ExportMetadata>(path.join(outputDirectory, 'metadata.json'));
  const platformFiles = metadata.fileMetadata[platform];
  if (!platformFiles) return ['no bundle was exported'];

  const sourceMapPath = path.join(outputDirectory, `${platformFiles.bundle}.map`);
  const { sources } = readJsonFile<{ sources: string[] }>(sourceMapPath);
  if (!sources.includes(ENTRY_SOURCE)) return [`${sourceMapPath} does not list ${ENTRY_SOURCE}`];

  const forbiddenSources = sources.filter(
    (source) => !ALLOWED_SOURCE_PATTERN.test(source) || FORBIDDEN_SOURCE_PATTERN.test(source),
  );
  const forbiddenAssets = platformFiles.assets.filter(
    (asset) => !ALLOWED_ASSET_EXTENSIONS.includes(asset.ext),
  );
  return [
    ...forbiddenSources.map((source) => `the bundle contains ${source}`),
    ...forbiddenAssets.map((asset) => `the bundle contains a .${asset.ext} asset`),
  ];
}

const [outputDirectory = 'dist'] = process.argv.slice(2);

for (const platform of PLATFORMS) {
  const violations = findViolations(outputDirectory, platform);
  violations.forEach((violation) => console.error(`${platform}: ${violation}`));
  if (violations.length > 0) process.exitCode = 1;
  else console.log(`${platform}: the bundle contains release code only`);
}
