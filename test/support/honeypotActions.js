import {openTab, pressButton, renderApp, typeText} from './renderApp';

export const openHoneypot = async options => {
  const app = await renderApp(options);
  await openTab('Tools');
  await pressButton(/^Honeypot/);
  return app;
};

export const submitPort = async portText => {
  await pressButton('Add port');
  await typeText('Port number', portText);
  await pressButton('Add decoy');
};
