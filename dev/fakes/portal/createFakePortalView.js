import FakePortalView from './FakePortalView';

export const createFakePortalView = () => FakePortalView;
