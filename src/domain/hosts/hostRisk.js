export const RISKY_SCORE = 50;

const TELNET_PORT = 23;
const SMB_PORTS = [139, 445];
const RDP_PORT = 3389;

export const hasTelnet = host => host.openPorts.includes(TELNET_PORT);

const getSmbPorts = host =>
  SMB_PORTS.filter(port => host.openPorts.includes(port));

const hasRdp = host => host.openPorts.includes(RDP_PORT);

const describeSharing = host => {
  const smbPort = getSmbPorts(host).at(-1);
  if (!hasRdp(host)) {
    return {title: 'File sharing is open', detail: `SMB on port ${smbPort}`};
  }
  if (smbPort === undefined) {
    return {title: 'Remote desktop is open', detail: `RDP on port ${RDP_PORT}`};
  }
  return {
    title: 'File sharing and remote desktop are open',
    detail: `SMB on port ${smbPort}, RDP on port ${RDP_PORT}`,
  };
};

const RISK_RULES = [
  {
    code: 'telnet',
    points: 30,
    appliesTo: hasTelnet,
    describeReason: () => ({
      title: 'Telnet is open',
      detail: 'Logins travel unencrypted',
    }),
  },
  {
    code: 'sharing',
    points: 20,
    appliesTo: host => getSmbPorts(host).length > 0 || hasRdp(host),
    describeReason: describeSharing,
  },
  {
    code: 'unknown_vendor',
    points: 15,
    appliesTo: host => !host.vendor,
    describeReason: ({bannerVendor}) => ({
      title: 'Unknown maker',
      detail: bannerVendor
        ? `Only its software suggests ${bannerVendor}`
        : 'It doesn’t say who made it',
    }),
  },
  {
    code: 'new',
    points: 10,
    appliesTo: host => host.isNew,
    describeReason: () => ({
      title: 'New on this network',
      detail: 'Earlier sweeps didn’t see it',
    }),
  },
];

/** Returns `{code, points, title, detail}` for each rule that applies, highest first. */
export const getRiskReasons = host =>
  RISK_RULES.filter(rule => rule.appliesTo(host)).map(
    ({code, points, describeReason}) => ({
      code,
      points,
      ...describeReason(host),
    }),
  );

export const assessHostRisk = host => {
  const riskScore = getRiskReasons(host).reduce(
    (sum, reason) => sum + reason.points,
    0,
  );
  return {riskScore, isRisky: riskScore >= RISKY_SCORE};
};
