/** Resolves with the adapter's `{facts, readErrors}`, extended by the fact "hardware". */
export const readAuditFacts = async ({deviceAudit, system}) => {
  const {facts, readErrors} = await deviceAudit.readFacts();
  try {
    const hardware = await system.getHardware();
    return {facts: {...facts, hardware}, readErrors};
  } catch (error) {
    return {facts, readErrors: {...readErrors, hardware: error.message}};
  }
};
