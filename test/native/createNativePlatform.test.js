import './support/mockAndroidModules';

import {createFakeViews} from '../../dev/fakes/fakeViews';
import {createNativePlatform} from '../../src/native/createNativePlatform';
import {createTestPlatform} from '../support/createTestServices';

const {os, views, ...adapters} = createNativePlatform();

it.each(Object.keys(adapters))(
  'gives %s the same members as its fake',
  async name => {
    const {simulator, ...fake} = (await createTestPlatform())[name];

    expect(Object.keys(adapters[name]).sort()).toEqual(
      Object.keys(fake).sort(),
    );
  },
);

it('has an adapter for every fake', async () => {
  // On a phone, the camera is reached only through CameraView.
  const {simulator, camera, ...fakes} = await createTestPlatform();

  expect(Object.keys({os, ...adapters}).sort()).toEqual(
    Object.keys(fakes).sort(),
  );
});

it('has a native view for every fake view', async () => {
  const fakeViews = createFakeViews(await createTestPlatform());

  expect(Object.keys(views).sort()).toEqual(Object.keys(fakeViews).sort());
});
