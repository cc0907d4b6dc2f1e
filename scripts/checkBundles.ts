/** Exports the production bundles, and fails when one is too large or holds code from dev/. */
import assert from 'node:assert/strict';
import { execFileSync } from 'node:child_process';
import { readFileSync, statSync } from 'node:fs';
import path from 'node:path';
import { z } from 'zod';

const MAX_BUNDLE_BYTES = 6_500_000;
const OUTPUT_DIRECTORY = 'dist';
const DEV_SOURCE_PATTERN = /^\/?(server\/)?dev\//;

const metadataSchema = z.object({
  fileMetadata: z.record(z.enum(['ios', 'android']), z.object({ bundle: z.string() })),
});
const sourceMapSchema = z.object({ sources: z.array(z.string()) });

function readJson(filePath: string): unknown {
  return JSON.parse(readFileSync(filePath, 'utf8'));
}

const exportArguments = [
  '-p',
  'ios',
  '-p',
  'android',
  '--source-maps',
  '--output-dir',
  OUTPUT_DIRECTORY,
];
execFileSync('npx', ['expo', 'export', ...exportArguments], {
  stdio: 'inherit',
  env: {
    API_BASE_URL: 'https://api.example.com',
    CONSULTANT_PHONE: '+842835550100',
    CONSULTANT_EMAIL: 'tuvan@example.com',
    ...process.env,
  },
});

const metadata = metadataSchema.parse(readJson(path.join(OUTPUT_DIRECTORY, 'metadata.json')));
for (const [platform, { bundle }] of Object.entries(metadata.fileMetadata)) {
  const bundlePath = path.join(OUTPUT_DIRECTORY, bundle);
  const { size } = statSync(bundlePath);
  const sources = sourceMapSchema
    .parse(readJson(`${bundlePath}.map`))
    .sources.map((source) => source.replace(process.cwd(), ''));
  const devSources = sources.filter((source) => DEV_SOURCE_PATTERN.test(source));

  console.log(`${platform}: ${size} bytes, ${sources.length} modules`);
  assert.ok(sources.includes('/index.ts'), `the ${platform} source map must list /index.ts`);
  assert.deepEqual(devSources, [], `the ${platform} bundle holds ${devSources.join(', ')}`);
  assert.ok(size <= MAX_BUNDLE_BYTES, `the ${platform} bundle exceeds ${MAX_BUNDLE_BYTES} bytes`);
}
