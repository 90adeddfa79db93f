import ListRow from '../../components/ListRow';
import {useAccessPointMarks} from '../evilTwin/useAccessPointMarks';
import AccessPointRow from './AccessPointRow';

/** The connected network where no scan lists it. */
const LinkRow = ({link}) => {
  const getMark = useAccessPointMarks();

  return link.bssid === null ? (
    <ListRow
      icon="wifi"
      tone="neutral"
      title="Wi-Fi network"
      subtitle="Your phone is hiding its name"
    />
  ) : (
    <AccessPointRow accessPoint={link} mark={getMark(link)} />
  );
};

export default LinkRow;
