// Icon and route names are plain strings, which nothing else checks before run time.
import {readdirSync, readFileSync} from 'node:fs';
import path from 'node:path';

import glyphMap from '@react-native-vector-icons/material-design-icons/glyphmaps/MaterialDesignIcons.json';

const SOURCE_PATHS = readdirSync('src', {recursive: true})
  .filter(relativePath => relativePath.endsWith('.js'))
  .map(relativePath => path.join('src', relativePath));

const findCaptures = (filePaths, pattern) => [
  ...new Set(
    filePaths.flatMap(filePath =>
      [...readFileSync(filePath, 'utf8').matchAll(pattern)].map(
        match => match[1],
      ),
    ),
  ),
];

it('names only icons that the icon font has', () => {
  const iconNames = findCaptures(
    SOURCE_PATHS,
    /(?:\bicon(?:=|: )|<Icon\s+name=)['"]([^'"]+)['"]/g,
  );

  expect(iconNames).toContain('wifi');
  expect(iconNames.filter(name => !(name in glyphMap))).toEqual([]);
});

it('navigates only to registered routes', () => {
  const registeredNames = [
    ...findCaptures(SOURCE_PATHS, /\.Screen name="(\w+)"/g),
    ...findCaptures(
      SOURCE_PATHS.filter(filePath => path.basename(filePath) === 'screens.js'),
      /(\w+): \w+Screen\b/g,
    ),
  ];

  const routeNames = findCaptures(
    SOURCE_PATHS,
    /(?:navigation\.(?:navigate|replace|popTo|push)\(\s*|route: \{\s*name: |routeName: )'(\w+)'/g,
  );

  expect(routeNames).toContain('GradeResult');
  expect(routeNames.filter(name => !registeredNames.includes(name))).toEqual(
    [],
  );
});
