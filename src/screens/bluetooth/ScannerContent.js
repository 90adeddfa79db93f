import Notice from '../../components/Notice';
import ObstacleNotice from '../../components/ObstacleNotice';
import ScrollContent from '../../components/ScrollContent';
import DeviceList from './DeviceList';
import NoDevicesState from './NoDevicesState';

const ScannerContent = ({scanner, query}) => {
  const {scan, obstacle, startScan} = scanner;
  if (!scan || scan.devices.length === 0) {
    return (
      <ScrollContent>
        <NoDevicesState scanner={scanner} />
      </ScrollContent>
    );
  }

  const notice = obstacle ? (
    <ObstacleNotice obstacle={obstacle} onGranted={startScan} />
  ) : (
    scan.problem && <Notice {...scan.problem} />
  );
  return <DeviceList key={scan.id} scan={scan} query={query} notice={notice} />;
};

export default ScannerContent;
