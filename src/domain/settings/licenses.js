// Metro's inline requires defer these named imports until the first call.
import {packages, texts} from '../../assets/generated/licenseList.json';
import {createSearchMatcher} from '../text/search';

/** Returns the `{id, name, version, license}` of each package that matches `query`. */
export const searchPackages = query => {
  const matchesQuery = createSearchMatcher(query);
  return packages.filter(({name, license}) => matchesQuery([name, license]));
};

/** Returns a package with the `paragraphs` of its license and notice files. */
export const getPackageLicense = packageId => {
  const entry = packages.find(({id}) => id === packageId);
  return {...entry, paragraphs: entry.textIndexes.map(index => texts[index])};
};
