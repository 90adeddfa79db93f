import {useNavigation} from '@react-navigation/native';

import {getArticleIcon} from '../../assets/articles/index';
import Badge from '../../components/Badge';
import ListRow from '../../components/ListRow';
import {AUDIT_CHECKS} from '../../domain/audit/auditChecks';
import {
  STATUS_LABELS,
  UNCHECKED_STATUSES,
} from '../../domain/audit/auditResults';
import {STATUS_APPEARANCE} from '../../domain/audit/statusAppearance';

const AuditResultRow = ({result: {checkId, status, summary}, auditId}) => {
  const navigation = useNavigation();
  const {name} = AUDIT_CHECKS[checkId];
  const {tone} = STATUS_APPEARANCE[status];
  // The labels of unchecked rows are too long for a badge, and head their sections.
  const hasBadge = !UNCHECKED_STATUSES.includes(status);

  return (
    <ListRow
      icon={getArticleIcon(checkId)}
      tone={tone}
      title={name}
      subtitle={summary}
      accessibilityHint={hasBadge ? undefined : STATUS_LABELS[status]}
      trailing={hasBadge && <Badge tone={tone} label={STATUS_LABELS[status]} />}
      hasChevron={!hasBadge}
      onPress={() => navigation.navigate('AuditCheck', {auditId, checkId})}
    />
  );
};

export default AuditResultRow;
