import {
  createTestServices,
  restartPlatform,
  startServices,
} from '../../support/createTestServices';

it('keeps a setting across a restart', async () => {
  const {platform, services} = await createTestServices();
  await services.settings.updateSettings({retentionDays: 30});

  const restarted = await startServices(await restartPlatform(platform));

  expect(await restarted.services.settings.getSettings()).toMatchObject({
    retentionDays: 30,
  });
});

it('applies both of two concurrent updates', async () => {
  const {settings} = (await createTestServices()).services;

  await Promise.all([
    settings.updateSettings({theme: 'dark'}),
    settings.updateSettings({notify: false}),
  ]);

  expect(await settings.getSettings()).toMatchObject({
    theme: 'dark',
    notify: false,
  });
});
