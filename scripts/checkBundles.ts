// Checks the output of `npm run build:bundles`: no development code, and the size budget.
import { readFileSync, statSync } from 'node:fs';
import { join } from 'node:path';

const EXPORT_DIRECTORY = 'dist/bundles';
const MAX_EXPORT_BYTES = 7_100_000;
const DEVELOPMENT_SOURCE_PATTERN = /^\/(dev|tests|e2e|bench)\/|__tests__/;

interface PlatformExport {
  bundle: string;
  assets: { path: string }[];
}

function readJson<Value>(relativePath: string): Value {
  return JSON.parse(readFileSync(join(EXPORT_DIRECTORY, relativePath), 'utf8'));
}

function checkSources(platform: string, { bundle }: PlatformExport): void {
  const { sources } = readJson<{ sources: string[] }>(`${bundle}.map`);
  // Guards the pattern below against a change in how the source map writes its paths.
  if (!sources.includes('/src/AppRoot.tsx'))
    throw new Error(`The ${platform} source map does not list /src/AppRoot.tsx`);

  const developmentSources = sources.filter((source) => DEVELOPMENT_SOURCE_PATTERN.test(source));
  if (developmentSources.length > 0)
    throw new Error(`The ${platform} bundle contains ${developmentSources.join(', ')}`);
}

function checkSize(platform: string, { bundle, assets }: PlatformExport): void {
  const paths = new Set([bundle, ...assets.map((asset) => asset.path)]);
  const byteCount = [...paths].reduce(
    (sum, path) => sum + statSync(join(EXPORT_DIRECTORY, path)).size,
    0,
  );
  console.log(`${platform}: ${(byteCount / 1e6).toFixed(2)} MB of bytecode and assets`);
  if (byteCount > MAX_EXPORT_BYTES)
    throw new Error(
      `The ${platform} export has ${byteCount} bytes; the maximum is ${MAX_EXPORT_BYTES}`,
    );
}

const { fileMetadata } = readJson<{ fileMetadata: Record<string, PlatformExport> }>(
  'metadata.json',
);
for (const [platform, platformExport] of Object.entries(fileMetadata)) {
  checkSources(platform, platformExport);
  checkSize(platform, platformExport);
}
