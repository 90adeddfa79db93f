import {BUNDLED_ARTICLES} from '../../src/assets/articles/index';
import {AUDIT_CHECKS} from '../../src/domain/audit/auditChecks';
import {FINDING_KINDS} from '../../src/domain/findings/findingKinds';
import {splitFixSteps} from '../../src/domain/library/articleText';

const AUDIT_FINDING_KINDS = Object.keys(FINDING_KINDS).filter(
  kind => FINDING_KINDS[kind].source === 'audit',
);

it.each(Object.keys(AUDIT_CHECKS))(
  'has an article with fix steps for the row %s',
  checkId => {
    const article = BUNDLED_ARTICLES.find(({id}) => id === checkId);

    expect(splitFixSteps(article).length).toBeGreaterThan(1);
  },
);

it.each(AUDIT_FINDING_KINDS)(
  'shares the article of the finding kind %s with a row',
  kind => {
    expect(AUDIT_CHECKS).toHaveProperty(kind);
  },
);
