export const MAX_ANDROID_BYTECODE_BYTES = 7_000_000;

const DEVELOPMENT_SOURCE = /^\/?(dev|test|e2e|scripts)\//;

/**
 * Lists what makes a bundle unfit for release.
 *
 * @param bundle `{platform, content (Buffer), sources}`; `sources` are the source map's paths, relative to the project root.
 * @param forbiddenTexts Strings that exist only for development, such as the test logins.
 */
export function findBundleFaults({ platform, content, sources }, forbiddenTexts) {
  const faults = [
    ...sources
      .filter((source) => DEVELOPMENT_SOURCE.test(source))
      .map((source) => `contains the module ${source}`),
    ...forbiddenTexts
      .filter((text) => content.includes(text))
      .map((text) => `contains the text "${text}"`),
  ];
  // Without this, a change in the source map's path format would let every bundle pass.
  if (!sources.some((source) => /^\/?App\.js$/.test(source)))
    faults.push('has no App.js in its source map');
  if (platform === 'android' && content.length > MAX_ANDROID_BYTECODE_BYTES) {
    faults.push(`has ${content.length} bytes; the limit is ${MAX_ANDROID_BYTECODE_BYTES}`);
  }
  return faults.map((fault) => `The ${platform} bundle ${fault}.`);
}
