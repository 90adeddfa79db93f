import swift from '@ast-grep/lang-swift';
import {parse, registerDynamicLanguage} from '@ast-grep/napi';

import {
  findCaptures,
  IOS_SOURCE_DIRECTORY,
  readSourceFiles,
} from './projectFiles';

registerDynamicLanguage({swift});

export const SWIFT_FILES = readSourceFiles(IOS_SOURCE_DIRECTORY, /\.swift$/);
export const BRIDGE_FILES = readSourceFiles(IOS_SOURCE_DIRECTORY, /\.m$/);

const EXTERN_MODULE = /RCT_EXTERN_MODULE\s*\((\w+),/g;
const EXTERN_METHOD = /RCT_EXTERN_METHOD\s*\(((?:[^()]|\([^()]*\))*)\)/g;
const OBJECTIVE_C_PARAMETER = /\(([^()]*)\)\s*\w+/g;

export const parseSwift = text => parse('swift', text).root();

// Swift derives "move:to:" from move(_:to:), and "moveWithItem:" from move(item:).
const getSelector = declaration => {
  const explicitSelector = declaration.text().match(/^@objc\(([\w:]+)\)/)?.[1];
  const selectorParts = declaration
    .children()
    .filter(child => child.kind() === 'parameter')
    .map(parameter => parameter.child(0).text().replace(/^_$/, ''))
    .map((label, index) =>
      index === 0
        ? `${label.replace(/^\w/, letter => `With${letter.toUpperCase()}`)}:`
        : `${label}:`,
    );
  return (
    explicitSelector ??
    declaration.field('name').text() + selectorParts.join('')
  );
};

const findSwiftSelectors = ({text}) =>
  parseSwift(text)
    .findAll({rule: {kind: 'function_declaration', regex: '^@objc'}})
    .map(getSelector);

const parseBridgeMethod = signature => {
  const selector = signature
    .replace(OBJECTIVE_C_PARAMETER, '')
    .replace(/\s/g, '');
  const parameterTypes = [...signature.matchAll(OBJECTIVE_C_PARAMETER)].map(
    match => match[1],
  );
  return {
    name: selector.split(':')[0],
    selector,
    argumentCount: parameterTypes.filter(type => !type.includes('RCTPromise'))
      .length,
  };
};

export const IOS_MODULES = BRIDGE_FILES.flatMap(bridgeFile =>
  findCaptures([bridgeFile], EXTERN_MODULE).map(name => {
    const classFiles = SWIFT_FILES.filter(({text}) =>
      text.includes(`@objc(${name})`),
    );
    return {
      platform: 'ios',
      name,
      methods: findCaptures([bridgeFile], EXTERN_METHOD).map(parseBridgeMethod),
      swiftSelectors: classFiles.flatMap(findSwiftSelectors),
      stringLiterals: findCaptures(classFiles, /"(\w+)"/g),
    };
  }),
);
