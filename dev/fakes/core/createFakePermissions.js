/** `statuses` maps each answered permission to its status. */
export const createFakePermissions = (
  {permissionStatus, permissionAnswer},
  statuses,
) => {
  const getStatus = name => statuses[name] ?? permissionStatus;

  return {
    checkPermission: async name => getStatus(name),
    requestPermission: async name => {
      if (['requestable', 'approximate'].includes(getStatus(name))) {
        statuses[name] = permissionAnswer;
      }
      return getStatus(name);
    },
    simulator: {
      getStatus,
      setStatus: (name, status) => {
        statuses[name] = status;
      },
    },
  };
};
