import {openTab, pressButton, renderApp, runInApp} from './renderApp';

const openTool = async (toolName, options) => {
  const app = await renderApp(options);
  await openTab('Tools');
  await pressButton(toolName);
  return {
    ...app,
    getRequestValues: app.platform.system.simulator.getRequestValues,
  };
};

export const openQrScanner = async options => {
  const app = await openTool(/^QR Scanner/, options);
  const camera = app.platform.camera.simulator;
  return {
    ...app,
    camera,
    scanCode: text => runInApp(() => camera.presentCode(text)),
  };
};

export const openNfcReader = async options => {
  const app = await openTool(/^NFC Reader/, options);
  const reader = app.platform.nfc.simulator;
  return {
    ...app,
    reader,
    tapTag: tag => runInApp(() => reader.presentTag(tag)),
  };
};
