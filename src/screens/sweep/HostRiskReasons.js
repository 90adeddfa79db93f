import {useNavigation} from '@react-navigation/native';

import Badge from '../../components/Badge';
import ListRow from '../../components/ListRow';
import Notice from '../../components/Notice';
import RowGroup from '../../components/RowGroup';
import SectionHeader from '../../components/SectionHeader';
import {getRiskReasons} from '../../domain/hosts/hostRisk';

const REASON_STYLES = {
  telnet: {icon: 'console', tone: 'high', articleId: 'host_telnet'},
  sharing: {
    icon: 'folder-network-outline',
    tone: 'medium',
    articleId: 'host_risky',
  },
  unknown_vendor: {
    icon: 'help-circle-outline',
    tone: 'low',
    articleId: 'host_risky',
  },
  new: {icon: 'new-box', tone: 'low', articleId: 'host_new'},
};

const HostRiskReasons = ({host}) => {
  const navigation = useNavigation();
  const reasons = getRiskReasons(host);

  if (reasons.length === 0) {
    return (
      host.isPortScanComplete && (
        <Notice
          tone="pass"
          icon="shield-check-outline"
          title="Nothing risky found"
          message="No Telnet, Windows file sharing or remote desktop is open, and its maker is known."
        />
      )
    );
  }

  const articleId = host.isRisky
    ? 'host_risky'
    : REASON_STYLES[reasons[0].code].articleId;
  return (
    <>
      <SectionHeader
        title={host.isRisky ? 'Why it’s risky' : 'What adds to its risk'}
        actionLabel="What to do"
        onAction={() => navigation.navigate('Article', {articleId})}
      />
      <RowGroup>
        {reasons.map(({code, points, title, detail}) => {
          const {icon, tone} = REASON_STYLES[code];
          return (
            <ListRow
              key={code}
              icon={icon}
              tone={tone}
              title={title}
              subtitle={detail}
              trailing={<Badge tone={tone} label={`+${points}`} />}
            />
          );
        })}
      </RowGroup>
    </>
  );
};

export default HostRiskReasons;
