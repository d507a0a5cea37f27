import assert from 'node:assert/strict';
import { execSync } from 'node:child_process';
import { readdirSync, readFileSync, statSync } from 'node:fs';
import { join } from 'node:path';
import { test } from 'node:test';

const MAX_BYTECODE_BYTES = 5_300_000;
const STAND_INS =
  /^\/?(dev|test|bench|scripts)\/|\.test\.tsx?$|node_modules\/(sql\.js|react-native-web)\//;

execSync(
  'npx expo export --platform ios --platform android --source-maps --output-dir dist/bundles',
);

for (const platform of ['ios', 'android']) {
  const folder = join('dist/bundles/_expo/static/js', platform);
  const bytecode = join(
    folder,
    readdirSync(folder).find((name) => name.endsWith('.hbc')) ?? 'missing.hbc',
  );
  const { sources } = JSON.parse(readFileSync(`${bytecode}.map`, 'utf8')) as { sources: string[] };

  test(`the ${platform} bundle has the device’s services, and no stand-in`, () => {
    assert.ok(sources.some((source) => /^\/?src\/device\/deviceServices\.ts$/.test(source)));
    assert.deepEqual(
      sources.filter((source) => STAND_INS.test(source)),
      [],
    );
  });

  test(`the ${platform} bundle holds the code that loads on first use`, () => {
    assert.ok(sources.some((source) => source.endsWith('src/device/labelReader.ts')));
    assert.ok(sources.some((source) => source.endsWith('src/device/printer.ts')));
  });

  test(`the ${platform} Hermes bytecode is under 5.3 MB`, (context) => {
    const { size } = statSync(bytecode);
    context.diagnostic(`${size} bytes`);
    assert.ok(size < MAX_BYTECODE_BYTES);
  });
}
