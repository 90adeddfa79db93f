import {createTestServices} from '../../support/createTestServices';

const ALERT = {
  id: 'alert-1',
  category: 'guardian',
  title: 'A new device joined',
  body: '192.168.4.77',
  isAudible: true,
  route: {name: 'Monitors'},
};

it('posts a system notification', async () => {
  const {platform, services} = await createTestServices();

  await services.alerts.sendAlert(ALERT);

  expect(platform.notifications.simulator.getDisplayed()).toEqual([ALERT]);
});

it('shows a banner while the app is open', async () => {
  const {services, liveState} = await createTestServices();

  await services.alerts.sendAlert(ALERT);

  expect(liveState.banner).toMatchObject({
    title: ALERT.title,
    route: ALERT.route,
  });
});

it('queues no banner while the app is closed', async () => {
  const {platform, services, liveState} = await createTestServices();
  await platform.appState.simulator.setActive(false);

  await services.alerts.sendAlert(ALERT);

  expect(liveState.banner).toBeUndefined();
});

it.each(['notify', 'notifyGuardian'])(
  'posts nothing when %s is off',
  async settingKey => {
    const {platform, services} = await createTestServices();
    await services.settings.updateSettings({[settingKey]: false});

    await services.alerts.sendAlert(ALERT);

    expect(platform.notifications.simulator.getDisplayed()).toEqual([]);
  },
);
