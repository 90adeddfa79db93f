import {useNavigation} from '@react-navigation/native';

import CodeBlock from '../../components/CodeBlock';
import DetailRow from '../../components/DetailRow';
import ListRow from '../../components/ListRow';
import RowGroup from '../../components/RowGroup';
import SectionHeader from '../../components/SectionHeader';
import {formatHost} from '../../domain/links/describeLink';
import {describeTlsStatus} from '../../domain/portal/certificateProblems';
import {describeRequestedSecrets} from '../../domain/portal/portalLabels';
import {findInvalidTlsHop, getFinalLink} from '../../domain/portal/portalTrace';

const PageSection = ({check: {id, trace}}) => {
  const navigation = useNavigation();
  const link = getFinalLink(trace);
  const isHttps = link.scheme === 'https';
  const {url, tls} = findInvalidTlsHop(trace) ?? trace.hops.at(-1);

  return (
    <>
      <SectionHeader title={trace.page ? 'Sign-in page' : 'Last address'} />
      <RowGroup>
        <DetailRow label="Site" value={formatHost(link.host)} isMonospace />
        <DetailRow
          label="Uses https"
          value={isHttps ? 'Yes' : 'No'}
          valueColor={isHttps ? 'text' : 'severityMedium'}
        />
        {trace.page && (
          <DetailRow
            label="Password or card"
            value={describeRequestedSecrets(trace.page)}
          />
        )}
        {tls && (
          <ListRow
            icon="certificate-outline"
            tone={tls.problems.length > 0 ? 'high' : 'pass'}
            title="Certificate"
            subtitle={describeTlsStatus(tls)}
            hasChevron
            onPress={() => navigation.navigate('PortalCertificate', {url, tls})}
          />
        )}
        {trace.page && (
          <ListRow
            icon="eye-outline"
            title="Preview the page"
            subtitle="Scripts, links and downloads are off"
            hasChevron
            onPress={() =>
              navigation.navigate('PortalPreview', {
                checkId: id,
                host: link.host,
              })
            }
          />
        )}
      </RowGroup>
      <CodeBlock label="Full address" text={link.url} />
    </>
  );
};

export default PageSection;
