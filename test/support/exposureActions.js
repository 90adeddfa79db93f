import {openTab, pressButton, typeText} from './renderApp';

export const openExposure = async () => {
  await openTab('Tools');
  await pressButton(/^Exposure Check/);
};

export const checkEmail = async email => {
  await typeText('E-mail address', email);
  await pressButton('Check address');
};

export const typePassword = async password => {
  await openTab('Password');
  await typeText('Password to check', password);
};

export const checkPassword = async password => {
  await typePassword(password);
  await pressButton('Check password');
};
