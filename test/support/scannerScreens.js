import {openTool, runInApp} from './renderApp';

const openScannerTool = async (toolName, options) => {
  const app = await openTool(toolName, options);
  return {
    ...app,
    getRequestValues: app.platform.system.simulator.getRequestValues,
  };
};

export const openQrScanner = async options => {
  const app = await openScannerTool(/^QR Scanner/, options);
  const camera = app.platform.camera.simulator;
  return {
    ...app,
    camera,
    scanCode: text => runInApp(() => camera.presentCode(text)),
  };
};

export const openNfcReader = async options => {
  const app = await openScannerTool(/^NFC Reader/, options);
  const reader = app.platform.nfc.simulator;
  return {
    ...app,
    reader,
    tapTag: tag => runInApp(() => reader.presentTag(tag)),
  };
};
