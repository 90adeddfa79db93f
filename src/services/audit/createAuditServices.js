export const createAuditServices = () => ({
  audit: {runAudit: () => Promise.reject(new Error('Not implemented'))},
});
