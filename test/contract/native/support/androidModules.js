import {dirname} from 'node:path';

import {
  ANDROID_SOURCE_DIRECTORY,
  findCaptures,
  readSourceFiles,
} from './projectFiles';

export const KOTLIN_FILES = readSourceFiles(ANDROID_SOURCE_DIRECTORY, /\.kt$/);

const CLASS_DECLARATION = /\bclass (\w+)(?:\([^{]*?\))?\s*:\s*(\w+)\(/g;
const REACT_METHOD = /@ReactMethod\b[^{]*?\bfun (\w+)\(([^)]*)\)/g;

/** Each Kotlin class that extends another class. */
export const KOTLIN_SUBCLASSES = KOTLIN_FILES.flatMap(file =>
  [...file.text.matchAll(CLASS_DECLARATION)].map(
    ([, className, superclassName]) => ({
      file,
      className,
      qualifiedName: `${file.text.match(/^package (\S+)/m)[1]}.${className}`,
      superclassName,
    }),
  ),
);

const parseMethod = ([, name, parameterList]) => {
  const parameterTypes = [...parameterList.matchAll(/:\s*(\w+)/g)].map(
    match => match[1],
  );
  return {
    name,
    parameterTypes,
    argumentCount: parameterTypes.filter(type => type !== 'Promise').length,
  };
};

export const ANDROID_MODULES = KOTLIN_SUBCLASSES.filter(
  ({superclassName}) => superclassName === 'ReactContextBaseJavaModule',
).map(({file, className}) => ({
  platform: 'android',
  name: file.text.match(/const val NAME = "(\w+)"/)?.[1],
  className,
  methods: [...file.text.matchAll(REACT_METHOD)].map(parseMethod),
  // Any class of the module's package may emit its events.
  stringLiterals: findCaptures(
    readSourceFiles(dirname(file.path), /\.kt$/),
    /"(\w+)"/g,
  ),
}));
