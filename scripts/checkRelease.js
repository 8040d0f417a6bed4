// Exports the production app for Android and iOS, and fails if a bundle or the native configuration is unfit for release.
import { readFileSync } from 'node:fs';
import path from 'node:path';
import { PROJECT_ID } from '../dev/addresses.js';
import { ROOT_DIRECTORY } from '../dev/stack/environment.js';
import { runExpo } from '../dev/stack/expo.js';
import { supervise } from '../dev/stack/supervisor.js';
import { RECORDED_ACCOUNTS, TEST_ACCOUNTS } from '../dev/testAccounts.js';
import { findBundleFaults } from './releaseRules.js';

const PLATFORMS = ['android', 'ios'];
const OUTPUT_DIRECTORY = 'dist';

const DEVELOPMENT_ACCOUNTS = [...TEST_ACCOUNTS, ...Object.values(RECORDED_ACCOUNTS)];
const FORBIDDEN_TEXTS = [
  ...new Set([
    PROJECT_ID,
    ...DEVELOPMENT_ACCOUNTS.flatMap(({ username, password }) => [username, password]),
  ]),
];

// hermesc has no build for Linux on Arm. The plain bundle's content is still checked there.
const canCompileBytecode = !(process.platform === 'linux' && process.arch === 'arm64');

function readOutputFile(relativePath) {
  return readFileSync(path.join(ROOT_DIRECTORY, OUTPUT_DIRECTORY, relativePath));
}

function readBundle(platform) {
  const bundlePath = JSON.parse(readOutputFile('metadata.json')).fileMetadata[platform].bundle;
  const { sources } = JSON.parse(readOutputFile(`${bundlePath}.map`));
  return { platform, content: readOutputFile(bundlePath), sources };
}

await supervise(async () => {
  await runExpo(['config', '--type', 'introspect']);
  await runExpo([
    'export',
    ...PLATFORMS.flatMap((platform) => ['--platform', platform]),
    ...['--output-dir', OUTPUT_DIRECTORY, '--source-maps'],
    ...(canCompileBytecode ? [] : ['--no-bytecode']),
  ]);

  const bundles = PLATFORMS.map(readBundle);
  for (const { platform, content, sources } of bundles) {
    const format = canCompileBytecode ? 'bytecode' : 'JavaScript';
    console.log(
      `${platform}: ${content.length.toLocaleString('en')} bytes of ${format} from ${sources.length} modules`,
    );
  }
  const faults = bundles.flatMap((bundle) => findBundleFaults(bundle, FORBIDDEN_TEXTS));
  faults.forEach((fault) => console.error(fault));
  return faults.length === 0 ? 0 : 1;
});
