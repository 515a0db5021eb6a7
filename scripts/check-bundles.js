// Fails if a Hermes bundle written by `expo export` contains development or test code. Prints each size.
import assert from 'node:assert/strict';
import { readFileSync, statSync } from 'node:fs';

const OUTPUT_DIRECTORY = new URL('../apps/mobile/dist/', import.meta.url);
const NON_SHIPPING_PATH = /\/(dev|test|e2e|bench)\/|\.test\./;

const readJson = (file) => JSON.parse(readFileSync(new URL(file, OUTPUT_DIRECTORY), 'utf8'));

for (const platform of ['android', 'ios']) {
  const { bundle } = readJson('metadata.json').fileMetadata[platform];
  const projectSources = readJson(`${bundle}.map`).sources.filter(
    (source) => !source.includes('node_modules'),
  );
  assert(
    projectSources.includes('/apps/mobile/index.tsx'),
    `The ${platform} source map does not list the entry point.`,
  );
  assert.deepEqual(
    projectSources.filter((source) => NON_SHIPPING_PATH.test(source)),
    [],
  );

  const { size } = statSync(new URL(bundle, OUTPUT_DIRECTORY));
  console.log(`${platform}: ${size} bytes, ${projectSources.length} project modules`);
}
