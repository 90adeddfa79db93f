import {dependencies} from '../../package.json';
import {packages} from '../../src/assets/generated/licenseList.json';

it('lists every dependency (else run "npm run generate:licenses")', () => {
  const listedIds = packages.map(({id}) => id);

  const missingIds = Object.entries(dependencies)
    .map(([name, version]) => `${name}@${version}`)
    .filter(id => !listedIds.includes(id));

  expect(missingIds).toEqual([]);
});
