export const createReportServices = () => ({});
