import './support/mockAndroidModules';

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
