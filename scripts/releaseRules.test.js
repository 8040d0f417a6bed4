import { findBundleFaults, MAX_ANDROID_BYTECODE_BYTES } from './releaseRules.js';

const CLEAN_BUNDLE = {
  platform: 'android',
  content: Buffer.from('production code'),
  sources: ['/App.js', '/src/theme/index.js', '/node_modules/library/dev/index.js'],
};

function findFaults(overrides) {
  return findBundleFaults({ ...CLEAN_BUNDLE, ...overrides }, ['test-login']);
}

test('accepts production code, also from the dev directory of a library', () => {
  expect(findFaults()).toEqual([]);
});

test('rejects a module of dev/', () => {
  expect(findFaults({ sources: ['/App.js', '/dev/fakeBilling.js'] })).toEqual([
    expect.stringContaining('/dev/fakeBilling.js'),
  ]);
});

test('rejects a test login that was copied into production code', () => {
  expect(findFaults({ content: Buffer.from('user="test-login"') })).toEqual([
    expect.stringContaining('test-login'),
  ]);
});

test('rejects a source map whose paths it cannot interpret', () => {
  expect(findFaults({ sources: ['/home/user/project/App.js'] })).toEqual([
    expect.stringContaining('no App.js'),
  ]);
});

test('rejects Android bytecode above the limit', () => {
  expect(findFaults({ content: Buffer.alloc(MAX_ANDROID_BYTECODE_BYTES + 1) })).toEqual([
    expect.stringContaining('the limit'),
  ]);
});
