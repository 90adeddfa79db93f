import AppText from '../../components/AppText';
import Footnote from '../../components/Footnote';
import ListRow from '../../components/ListRow';
import RowGroup from '../../components/RowGroup';
import SectionHeader from '../../components/SectionHeader';
import {listCertificateChecks} from '../../domain/portal/certificateChecks';
import {formatFullDate} from '../../domain/time/timeFormat';

const STATUS_APPEARANCE = {
  pass: {icon: 'check', tone: 'pass'},
  fail: {icon: 'close', tone: 'high'},
  unknown: {icon: 'help', tone: 'neutral'},
};

const CertificateDetails = ({tls, host}) => (
  <>
    <RowGroup>
      {listCertificateChecks(tls, host).map(({status, title, detail}) => (
        <ListRow
          key={title}
          {...STATUS_APPEARANCE[status]}
          title={title}
          subtitle={detail}
        />
      ))}
    </RowGroup>
    <SectionHeader title="Certificate chain" />
    <RowGroup>
      {tls.certificates.map(
        ({subject, issuer, isSelfIssued, notAfter}, index) => (
          <ListRow
            key={index}
            icon={index === 0 ? 'web' : 'bank-outline'}
            title={subject}
            subtitle={`Issued by ${isSelfIssued ? 'itself' : issuer}`}>
            <AppText variant="secondary" color="textMuted">
              {`Until ${formatFullDate(notAfter)}`}
            </AppText>
          </ListRow>
        ),
      )}
    </RowGroup>
    <Footnote icon="information-outline">
      {tls.problems.length === 0
        ? 'A valid certificate shows that you reached the site in the address. It doesn’t show that the site is honest.'
        : 'Anyone can write any name in a certificate. Never install one that a sign-in page offers you.'}
    </Footnote>
  </>
);

export default CertificateDetails;
