import {useNavigation} from '@react-navigation/native';

import ToolCard from '../../components/ToolCard';
import {getAuditVerdict} from '../../domain/audit/auditResults';
import {STATUS_APPEARANCE} from '../../domain/audit/statusAppearance';
import {useGetLatestAuditQuery} from '../../store/auditQueries';

const AuditToolCard = () => {
  const navigation = useNavigation();
  const {data: audit} = useGetLatestAuditQuery();
  const verdict = audit ? getAuditVerdict(audit.results) : null;

  return (
    <ToolCard
      icon="cellphone-lock"
      tone={verdict ? STATUS_APPEARANCE[verdict.status].tone : 'primary'}
      title="Device Audit"
      status={verdict?.headline ?? 'Check this phone’s settings'}
      onPress={() => navigation.navigate('DeviceAudit')}
    />
  );
};

export default AuditToolCard;
