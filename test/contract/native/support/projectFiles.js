import {readdirSync, readFileSync} from 'node:fs';
import {join} from 'node:path';

import {parseXml, XmlElement} from '@rgrove/parse-xml';

export const ANDROID_SOURCE_DIRECTORY = 'android/app/src/main';
export const IOS_SOURCE_DIRECTORY = 'ios/Picket';

export const readText = path => readFileSync(path, 'utf8');

export const listPaths = (directory, pathPattern) =>
  readdirSync(directory, {recursive: true})
    .filter(path => pathPattern.test(path))
    .map(path => join(directory, path));

export const readSourceFiles = (directory, pathPattern) =>
  listPaths(directory, pathPattern).map(path => ({path, text: readText(path)}));

/** Returns the distinct values that the first group of `pattern` captures in `files`. */
export const findCaptures = (files, pattern) => [
  ...new Set(
    files.flatMap(({text}) =>
      [...text.matchAll(pattern)].map(match => match[1]),
    ),
  ),
];

export const readXml = path => parseXml(readText(path)).root;

export const listChildElements = element =>
  element.children.filter(child => child instanceof XmlElement);

/** Returns the descendants of `element` that are named `tagName`. */
export const findElements = (element, tagName) =>
  listChildElements(element).flatMap(child =>
    child.name === tagName ? [child] : findElements(child, tagName),
  );

const convertPlistValue = element => {
  const children = listChildElements(element);
  switch (element.name) {
    case 'dict':
      return Object.fromEntries(
        children
          .filter(child => child.name === 'key')
          .map(key => [
            key.text,
            convertPlistValue(children[children.indexOf(key) + 1]),
          ]),
      );
    case 'array':
      return children.map(convertPlistValue);
    case 'true':
    case 'false':
      return element.name === 'true';
    default:
      return element.text;
  }
};

export const readPlist = path =>
  convertPlistValue(listChildElements(readXml(path))[0]);
