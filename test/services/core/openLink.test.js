import {createTestServices} from '../../support/createTestServices';

const getOpenedUrls = async text => {
  const {platform, services} = await createTestServices();
  await services.links.openLink(text);
  return platform.system.simulator.getRequestValues('openUrl');
};

it('hands the serialized URL to the system', async () => {
  expect(await getOpenedUrls('HTTPS://other.test\\@bank.test')).toEqual([
    'https://other.test/@bank.test',
  ]);
});

it.each([
  'javascript:void(0)',
  'intent://example.test/#Intent;end',
  'sampleapp://login',
  'plain text',
])('never opens %s', async text => {
  expect(await getOpenedUrls(text)).toEqual([]);
});
