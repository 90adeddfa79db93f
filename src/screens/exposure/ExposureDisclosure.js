import ListRow from '../../components/ListRow';
import RowGroup from '../../components/RowGroup';
import SectionHeader from '../../components/SectionHeader';
import {getSourceHost} from '../../domain/settings/sourceUrls';

const DISCLOSURES = {
  email: {
    sentTitle: 'The whole address',
    sentDetail: 'It has to see the address to look it up.',
    keptTitle: 'The result, with the address masked',
    keptDetail: 'name@example.com is saved as n•••@example.com.',
  },
  password: {
    sentTitle: '5 characters of a fingerprint',
    sentDetail:
      'Countless passwords share them, so it can’t tell which is yours. The password itself is never sent.',
    keptTitle: 'Only the result',
    keptDetail: 'The password and its fingerprint are never saved.',
  },
};

/** Says what a check sends and stores, before the user runs it. */
const ExposureDisclosure = ({targetKind, sourceUrl}) => {
  const {sentTitle, sentDetail, keptTitle, keptDetail} =
    DISCLOSURES[targetKind];
  const recipient =
    sourceUrl === '' ? 'the source you set' : getSourceHost(sourceUrl);

  return (
    <>
      <SectionHeader title="What leaves this phone" />
      <RowGroup>
        <ListRow
          icon="cloud-upload-outline"
          title={sentTitle}
          subtitle={`Sent to ${recipient}. ${sentDetail}`}
        />
      </RowGroup>
      <SectionHeader title="What Picket keeps" />
      <RowGroup>
        <ListRow
          icon="cellphone-lock"
          title={keptTitle}
          subtitle={keptDetail}
        />
      </RowGroup>
    </>
  );
};

export default ExposureDisclosure;
