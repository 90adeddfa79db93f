import {spawnSync} from 'node:child_process';
import os from 'node:os';

const ISOLATION_VARIABLE = 'PICKET_TEST_LAN';

// The private /run holds the names of the namespaces and the daemons' state.
// The shell stays as PID 1, so that it reaps orphaned daemons.
const SETUP_SCRIPT =
  'mount -t tmpfs tmpfs /run && ip link set lo up && "$@"; exit $?';

export const isIsolated = () =>
  process.env[ISOLATION_VARIABLE] === '1' &&
  Object.keys(os.networkInterfaces()).every(name => name === 'lo');

/**
 * Runs Node with `nodeArguments` in new network, mount, PID and UTS namespaces, and
 * returns its exit code. It has no route out, and nothing that it starts outlives it.
 */
export const runIsolated = nodeArguments => {
  if (process.platform !== 'linux' || process.getuid() !== 0) {
    console.error('The test LAN needs Linux and root, to create namespaces.');
    return 1;
  }
  const {error, status} = spawnSync(
    'unshare',
    [
      ...['--net', '--mount', '--uts', '--pid', '--mount-proc', '--kill-child'],
      ...['sh', '-c', SETUP_SCRIPT, 'sh', process.execPath, ...nodeArguments],
    ],
    {
      stdio: 'inherit',
      env: {
        ...process.env,
        PATH: `${process.env.PATH}:/usr/sbin:/sbin`,
        [ISOLATION_VARIABLE]: '1',
      },
    },
  );
  if (error) {
    console.error(`Cannot run unshare: ${error.message}`);
  }
  return status ?? 1;
};
