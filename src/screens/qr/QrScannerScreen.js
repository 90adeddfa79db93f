import {useState} from 'react';

import ActionBar from '../../components/ActionBar';
import AppHeader from '../../components/AppHeader';
import Button from '../../components/Button';
import QueryView from '../../components/QueryView';
import Screen from '../../components/Screen';
import {useIsScreenActive} from '../../hooks/useIsScreenActive';
import {useGetCameraObstacleQuery} from '../../store/qrQueries';
import CameraArea from './CameraArea';
import PasteLinkSheet from './PasteLinkSheet';
import QrResultSheet from './QrResultSheet';
import {useScannedCode} from './useScannedCode';

const QrScannerScreen = ({navigation}) => {
  const obstacleQuery = useGetCameraObstacleQuery();
  const {read, showCode, handleCodeScanned, dismissCode} = useScannedCode();
  const [isPasting, setIsPasting] = useState(false);
  const [hasCameraFailed, setHasCameraFailed] = useState(false);
  const [hasTorch, setHasTorch] = useState(false);
  const [isTorchOn, setIsTorchOn] = useState(false);
  const isScanning = useIsScreenActive() && read === null && !isPasting;
  const canUseTorch =
    hasTorch && obstacleQuery.data === null && !hasCameraFailed;

  const torchAction = {
    icon: isTorchOn ? 'flashlight-off' : 'flashlight',
    label: isTorchOn ? 'Turn torch off' : 'Turn torch on',
    onPress: () => setIsTorchOn(!isTorchOn),
  };
  const historyAction = {
    icon: 'history',
    label: 'Past codes',
    onPress: () => navigation.navigate('QrHistory'),
  };

  const finishPasting = text => {
    setIsPasting(false);
    if (text !== null) {
      showCode(text);
    }
  };

  return (
    <Screen>
      <AppHeader
        title="QR Scanner"
        actions={canUseTorch ? [torchAction, historyAction] : [historyAction]}
      />
      <QueryView query={obstacleQuery}>
        {obstacle => (
          <CameraArea
            obstacle={obstacle}
            hasFailed={hasCameraFailed}
            isActive={isScanning}
            isTorchOn={isTorchOn && isScanning}
            onTorchAvailable={setHasTorch}
            // A stopping camera still delivers its last frames.
            onCodeScanned={text => isScanning && handleCodeScanned(text)}
            onError={() => setHasCameraFailed(true)}
            onRetry={() => setHasCameraFailed(false)}
          />
        )}
      </QueryView>
      <ActionBar>
        <Button
          variant="secondary"
          icon="content-paste"
          label="Paste a link"
          onPress={() => setIsPasting(true)}
        />
      </ActionBar>
      {isPasting && <PasteLinkSheet onClose={finishPasting} />}
      {read && (
        <QrResultSheet
          text={read.value}
          saveError={read.saveError}
          closeLabel={obstacleQuery.data ? 'Done' : 'Scan another'}
          onClose={dismissCode}
        />
      )}
    </Screen>
  );
};

export default QrScannerScreen;
