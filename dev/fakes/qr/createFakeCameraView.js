import {useEffect} from 'react';
import {StyleSheet, View} from 'react-native';

import Icon from '../../../src/components/Icon';

export const createFakeCameraView = ({camera}) => {
  const FakeCameraView = ({
    isActive,
    isTorchOn,
    onTorchAvailable,
    onCodeScanned,
    onError,
  }) => {
    useEffect(() => {
      onTorchAvailable(true);
    }, [onTorchAvailable]);

    useEffect(
      () =>
        isActive
          ? camera.simulator.startCamera({isTorchOn, onCodeScanned, onError})
          : undefined,
      [isActive, isTorchOn, onCodeScanned, onError],
    );

    return (
      <View style={[styles.scene, isTorchOn && styles.litScene]}>
        <View style={styles.code}>
          <Icon name="qrcode" size={160} color="onHeader" />
        </View>
      </View>
    );
  };
  return FakeCameraView;
};

const styles = StyleSheet.create({
  scene: {
    position: 'absolute',
    inset: 0,
    alignItems: 'center',
    justifyContent: 'center',
  },
  litScene: {backgroundColor: 'rgba(255, 244, 214, 0.16)'},
  code: {opacity: 0.3},
});
