import { readFileSync } from 'node:fs';
import { PACKAGES_BY_LICENCE } from '../src/features/settings/licences.js';

const readManifest = (directory) => JSON.parse(readFileSync(`${directory}/package.json`, 'utf8'));

test('the Licences screen lists exactly the dependencies of the app', () => {
  const expectedNames = Object.keys(readManifest('.').dependencies);
  expect(Object.values(PACKAGES_BY_LICENCE).flat().sort()).toEqual(expectedNames.sort());
});

test.each(Object.entries(PACKAGES_BY_LICENCE))(
  'each package under %s declares that licence',
  (licence, names) => {
    const mismatchedNames = names.filter(
      (name) => !readManifest(`node_modules/${name}`).license.includes(licence),
    );
    expect(mismatchedNames).toEqual([]);
  },
);
