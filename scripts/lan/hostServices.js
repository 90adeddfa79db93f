import {INTERFACE_NAME} from './createLan';
import {waitUntil} from './waitUntil';

const MINIDLNA_PORT = 8200;
const NETBIOS_PORT = 137;

/** `protocol` is "tcp" or "udp". */
export const waitForListener = (host, port, protocol = 'tcp') =>
  waitUntil(
    () => host.runCommand('ss', ['-Hln', `--${protocol}`, `sport = :${port}`]),
    `${protocol} port ${port} on ${host.name}`,
  );

/** Accepts connections on `port`, sends `banner` and closes them. */
export const startTcpListener = (host, {port, banner = ''}) => {
  host.startProcess('socat', [
    `TCP4-LISTEN:${port},fork,reuseaddr`,
    `OPEN:${host.writeFile(`banner-${port}`, banner)}!!OPEN:/dev/null`,
  ]);
  return waitForListener(host, port);
};

/** Drops the incoming IP packets that match an nftables expression of `matches`. */
export const dropIncomingPackets = (host, matches) => {
  const rules = matches.map(match => `${match} drop;`).join(' ');
  return host.runCommand('nft', [
    `table ip firewall { chain input { type filter hook input priority 0; ${rules} }; }`,
  ]);
};

const buildAvahiService = ({name, type, port, txt}) => `<service-group>
  <name>${name}</name>
  <service>
    <type>${type}</type>
    <port>${port}</port>
    ${txt.map(record => `<txt-record>${record}</txt-record>`).join('')}
  </service>
</service-group>`;

/** Announces `<host.name>.local` and `service` over mDNS. */
export const startAvahi = (host, service) => {
  host.writeFile('services/lan.service', buildAvahiService(service));
  const configPath = host.writeFile(
    'avahi.conf',
    `[server]\nhost-name=${host.name}\nuse-ipv6=no\nenable-dbus=no\n`,
  );
  // avahi has fixed paths. `ip netns exec` keeps these mounts private.
  const script = `mount --bind ${host.directory}/services /etc/avahi/services &&
    mkdir -p /run/avahi-daemon && mount -t tmpfs tmpfs /run/avahi-daemon &&
    exec avahi-daemon --file=${configPath} --no-drop-root --no-chroot --no-rlimits`;
  const daemon = host.startProcess('sh', ['-c', script], {
    stdio: ['ignore', 'ignore', 'pipe'],
  });
  let log = '';
  daemon.stderr.on('data', chunk => {
    log += chunk;
  });
  return waitUntil(
    () => log.includes('successfully established'),
    `avahi on ${host.name}`,
  );
};

/** Answers NetBIOS queries as `netbiosName`. */
export const startNmbd = (host, {netbiosName}) => {
  const directorySettings = [
    'lock directory',
    'state directory',
    'cache directory',
    'pid directory',
    'private dir',
    'ncalrpc dir',
  ].map(setting => `${setting} = ${host.directory}`);
  const configPath = host.writeFile(
    'smb.conf',
    [
      '[global]',
      `netbios name = ${netbiosName}`,
      `interfaces = ${INTERFACE_NAME}`,
      'local master = no',
      `nmbd:socket dir = ${host.directory}/nmbd`,
      ...directorySettings,
      '',
    ].join('\n'),
  );
  host.startProcess('nmbd', [
    '--foreground',
    '--no-process-group',
    `--configfile=${configPath}`,
    `--log-basename=${host.directory}`,
  ]);
  return waitForListener(host, NETBIOS_PORT, 'udp');
};

/** Answers SSDP searches, and serves a UPnP description with `friendlyName`. */
export const startMinidlna = (host, {friendlyName}) => {
  host.writeFile('media/.keep', '');
  const configPath = host.writeFile(
    'minidlna.conf',
    [
      `friendly_name=${friendlyName}`,
      `network_interface=${INTERFACE_NAME}`,
      `port=${MINIDLNA_PORT}`,
      `media_dir=${host.directory}/media`,
      `db_dir=${host.directory}`,
      `log_dir=${host.directory}`,
      'inotify=no',
      '',
    ].join('\n'),
  );
  host.startProcess('minidlnad', [
    '-S',
    '-f',
    configPath,
    '-P',
    `${host.directory}/minidlna.pid`,
  ]);
  return waitForListener(host, MINIDLNA_PORT);
};
