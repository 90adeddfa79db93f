export const createAuditFakes = () => ({});
