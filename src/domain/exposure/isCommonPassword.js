import {dictionary} from '@zxcvbn-ts/language-common';

/**
 * Tells whether `password` is in the bundled list, which is all lowercase.
 * Metro's inline requires defer the named import until a password is not empty.
 */
export const isCommonPassword = password =>
  password !== '' &&
  dictionary['passwords-common'].includes(password.toLowerCase());
