import {createFakePortalView} from './portal/createFakePortalView';
import {createFakeCameraView} from './qr/createFakeCameraView';
import FakeDatePicker from './reports/FakeDatePicker';

/** Stand-ins for the native components of the fake `platform`. */
export const createFakeViews = platform => ({
  CameraView: createFakeCameraView(platform),
  DatePicker: FakeDatePicker,
  PortalView: createFakePortalView(platform),
});
