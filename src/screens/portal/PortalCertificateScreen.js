import {View} from 'react-native';

import AppHeader from '../../components/AppHeader';
import AppText from '../../components/AppText';
import EmptyState from '../../components/EmptyState';
import HeaderExtension from '../../components/HeaderExtension';
import Screen from '../../components/Screen';
import ScrollContent from '../../components/ScrollContent';
import {checkLink} from '../../domain/links/checkLink';
import {formatHost} from '../../domain/links/describeLink';
import {CERTIFICATE_PROBLEMS} from '../../domain/portal/certificateProblems';
import CertificateDetails from './CertificateDetails';

const PortalCertificateScreen = ({route}) => {
  const {url, tls} = route.params;
  const {host} = checkLink(url);
  const isValid = tls.problems.length === 0;
  const headerColor = isValid ? 'header' : 'alarmHeader';

  return (
    <Screen>
      <AppHeader title="Certificate" color={headerColor} />
      <ScrollContent>
        <HeaderExtension color={headerColor}>
          <View>
            <AppText role="heading" variant="headline" color="onHeader">
              {isValid ? 'Valid certificate' : 'Invalid certificate'}
            </AppText>
            <AppText variant="secondary" color="onHeader">
              {`Sent by ${formatHost(host)}`}
            </AppText>
          </View>
        </HeaderExtension>
        {tls.certificates.length > 0 ? (
          <CertificateDetails tls={tls} host={host} />
        ) : (
          <EmptyState
            icon="certificate-outline"
            tone="high"
            title={CERTIFICATE_PROBLEMS.unreadable.title}
            message={CERTIFICATE_PROBLEMS.unreadable.message}
          />
        )}
      </ScrollContent>
    </Screen>
  );
};

export default PortalCertificateScreen;
