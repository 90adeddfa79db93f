/** Stand-ins for the platform's native components. */
export const createFakeViews = () => ({});
