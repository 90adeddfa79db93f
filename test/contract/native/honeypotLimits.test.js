import {readFileSync} from 'node:fs';

import * as limits from '../../../src/domain/honeypot/honeypotLimits';

const KOTLIN_SOURCE = readFileSync(
  'android/network-core/src/main/kotlin/app/picket/core/honeypot/HoneypotLimits.kt',
  'utf8',
);

const KOTLIN_LIMITS = [
  ...KOTLIN_SOURCE.matchAll(/val (\w+): \w+ = ([\d_]+)/g),
].map(([, name, value]) => [
  name.replace(/[A-Z]/g, '_$&').toUpperCase(),
  Number(value.replaceAll('_', '')),
]);

it.each(KOTLIN_LIMITS)(
  'gives %s the same value on iOS as on Android',
  (name, expectedValue) => {
    expect(limits).toHaveProperty(name, expectedValue);
  },
);
