import {openTool, pressButton, typeText} from './renderApp';

export const openHoneypot = async options => {
  const app = await openTool(/^Honeypot/, options);
  return app;
};

export const submitPort = async portText => {
  await pressButton('Add port');
  await typeText('Port number', portText);
  await pressButton('Add decoy');
};
