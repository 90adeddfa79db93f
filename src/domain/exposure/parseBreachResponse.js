import {isValid} from 'date-fns/isValid';
import {parseISO} from 'date-fns/parseISO';
import * as v from 'valibot';

import {parseJson} from '../text/parseJson';
import {escapeUntrustedText} from '../text/untrustedText';

const MAX_BREACH_COUNT = 2000;
const MAX_DATA_CLASS_COUNT = 100;

const LabelSchema = v.pipe(
  v.string(),
  v.trim(),
  v.nonEmpty(),
  v.transform(text => escapeUntrustedText(text)),
);

const BreachSchema = v.object({
  name: LabelSchema,
  date: v.pipe(
    v.string(),
    v.isoDate(),
    v.check(date => isValid(parseISO(date))),
  ),
  dataClasses: v.pipe(v.array(LabelSchema), v.maxLength(MAX_DATA_CLASS_COUNT)),
});

const ResponseSchema = v.pipe(
  v.object({
    found: v.boolean(),
    breaches: v.pipe(
      v.array(BreachSchema),
      v.maxLength(MAX_BREACH_COUNT),
      v.sortItems(
        (left, right) => Date.parse(right.date) - Date.parse(left.date),
      ),
    ),
  }),
  v.check(({found, breaches}) => found || breaches.length === 0),
);

/** Returns `{found, breaches}` with the newest breach first, or null for a malformed `body`. */
export const parseBreachResponse = body => parseJson(body, ResponseSchema);
