// Checks what `npm run export` wrote: the production Hermes bundles, their source maps and assets.
import assert from 'node:assert/strict';
import { readFileSync } from 'node:fs';
import path from 'node:path';

const EXPORT_DIRECTORY = 'build/production';
const HERMES_MAGIC = 'c61fbc03c103191f';
const NON_PRODUCTION_SOURCE = /^\/(dev|test|scripts)\/|^\/src\/.*\.test\.tsx?$/;
const EXPECTED_FONTS = [
  'Ionicons.ttf',
  'Nunito_400Regular.ttf',
  'Nunito_700Bold.ttf',
  'Nunito_800ExtraBold.ttf',
];

function readJson<T>(file: string): T {
  return JSON.parse(readFileSync(path.join(EXPORT_DIRECTORY, file), 'utf8'));
}

const { fileMetadata } = readJson<{ fileMetadata: Record<'ios' | 'android', { bundle: string }> }>(
  'metadata.json',
);

for (const platform of ['ios', 'android'] as const) {
  const { bundle } = fileMetadata[platform];
  const bytecode = readFileSync(path.join(EXPORT_DIRECTORY, bundle));
  assert.equal(bytecode.toString('hex', 0, 8), HERMES_MAGIC, `${bundle} must be Hermes bytecode`);

  const { sources } = readJson<{ sources: string[] }>(`${bundle}.map`);
  assert(sources.includes('/index.ts'), `${bundle} must contain the production entry`);
  const forbiddenSources = sources.filter((source) => NON_PRODUCTION_SOURCE.test(source));
  assert.deepEqual(forbiddenSources, [], `${bundle} must not contain development or test code`);
  const fonts = sources
    .filter((source) => source.endsWith('.ttf'))
    .map((source) => path.basename(source));
  assert.deepEqual(fonts.sort(), EXPECTED_FONTS, `${bundle} must contain only the fonts in use`);

  console.log(`${platform}: ${(bytecode.length / 1e6).toFixed(2)} MB of Hermes bytecode`);
}
