/** An article's `body` separates paragraphs with a blank line. */
export const splitParagraphs = article => article.body.split('\n\n');

/** An article's `fix` has one step per line. */
export const splitFixSteps = article => article.fix.split('\n').filter(Boolean);
