// Exports the release app for both phones, and shows from the source maps that no release build holds dev or test code.
import assert from 'node:assert/strict';
import { readdir, readFile, stat } from 'node:fs/promises';
import path from 'node:path';
import { APP_FOLDER, runExpo } from '../../dev/expo';
import { BUILD_FOLDER } from '../../dev/release-process';

// Hermes has no compiler for Linux on Arm.
const bytecode = process.platform === 'linux' && process.arch === 'arm64' ? ['--no-bytecode'] : [];
await runExpo(['export', '-p', 'ios', '-p', 'android', '--source-maps', ...bytecode], {
  API_URL: 'https://shop.example',
});

const bundles = path.join(APP_FOLDER, 'dist/_expo/static/js');
const BUILDS = [
  ['iOS', path.join(bundles, 'ios'), 'adapters/secure-tokens.ts'],
  ['Android', path.join(bundles, 'android'), 'adapters/secure-tokens.ts'],
  ['Server', BUILD_FOLDER, 'adapters/sms-gateway.ts'],
];

for (const [name, folder, realService] of BUILDS) {
  const sources = [];
  let bytes = 0;
  for (const file of (await readdir(folder)).map((one) => path.join(folder, one))) {
    if (file.endsWith('.map')) sources.push(...JSON.parse(await readFile(file, 'utf8')).sources);
    else bytes += (await stat(file)).size;
  }
  const ours = sources.filter((source) => !source.includes('node_modules/'));
  assert(
    ours.some((source) => source.endsWith(realService)),
    `${name} lacks ${realService}`,
  );
  assert.deepEqual(
    ours.filter((source) => /(^|\/)(dev|test|bench)\//.test(source.replace(process.cwd(), ''))),
    [],
  );
  console.log(`${name}: ${(bytes / 1e6).toFixed(1)} MB; ${ours.length} files of ours, none from dev/, test/ or bench/`);
}
