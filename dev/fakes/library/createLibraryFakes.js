export const createLibraryFakes = () => ({});
