import {escapeUntrustedText} from '../text/untrustedText';
import {ANDROID_RULES} from './androidRules';
import {AUDIT_CHECKS} from './auditChecks';
import {buildUnreadableResult} from './auditResults';
import {IOS_RULES} from './iosRules';

/**
 * @typedef {object} AuditRule
 * @property {(facts: object, now: number) => object} evaluate Returns the fields of an `AuditResult`.
 * @property {string} [factName] The fact without which the row is unreadable.
 * @property {number} [minApiLevel] Below it, Android has no such setting.
 */

const SYSTEMS = {
  android: {name: 'Android', rules: ANDROID_RULES},
  ios: {name: 'iOS', rules: IOS_RULES},
};

const RESULT_DEFAULTS = {
  evidenceRows: [],
  evidenceKeys: [],
  apps: [],
  raisesFinding: false,
};

const isRuleSupported = ({minApiLevel}, {apiLevel}) =>
  minApiLevel === undefined || apiLevel >= minApiLevel;

const evaluateRule = ({factName, evaluate}, {facts, readErrors, now}) => {
  const readError = readErrors[factName];
  if (readError === undefined) {
    return evaluate(facts, now);
  }
  return buildUnreadableResult([
    {
      label: 'System message',
      value: escapeUntrustedText(readError),
      isMonospace: true,
    },
  ]);
};

/**
 * Applies the rules of `os` to raw `facts`. `readErrors` maps the name of each
 * fact that could not be read to its error message.
 * @returns {{device: string, results: import('./auditResults').AuditResult[]}}
 */
export const evaluateAudit = ({os, facts, readErrors, now}) => {
  const {name, rules} = SYSTEMS[os];
  const results = Object.keys(AUDIT_CHECKS)
    .filter(checkId => rules[checkId] && isRuleSupported(rules[checkId], facts))
    .map(checkId => ({
      checkId,
      ...RESULT_DEFAULTS,
      ...evaluateRule(rules[checkId], {facts, readErrors, now}),
    }));
  return {device: `${facts.model} · ${name} ${facts.osVersion}`, results};
};
