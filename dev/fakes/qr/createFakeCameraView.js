export const createFakeCameraView = () => () => null;
