import {EventEmitter, once} from 'node:events';
import readline from 'node:readline';

import {compilePackage} from '../native/compileNetworkCore';

const JVM_OPTIONS = [
  '--enable-native-access=ALL-UNNAMED',
  // Lets an entry point wrap a TUN descriptor in a FileDescriptor.
  '--add-opens=java.base/java.io=ALL-UNNAMED',
  // Its file is named after the PID, which repeats across PID namespaces.
  '-XX:-UsePerfData',
];

/** Returns the command line of `mainClass` in network-core's "lan" source set, compiled if needed. */
const buildJvmCommand = ({packageName, mainClass, args = []}) => [
  'java',
  ...JVM_OPTIONS,
  `--class-path=${compilePackage('lan', packageName)}`,
  `app.picket.core.${packageName}.${mainClass}`,
  ...args,
];

/**
 * Starts a JVM in `host`, and resolves once it has entered `serveCalls` (JsonLines.kt).
 * `options` are those of `buildJvmCommand`. `callMethod(method, ...arguments)` settles like a
 * native module's method; `subscribe(eventName, listener)` receives `emitEvent`.
 */
export const startJvmChild = async (host, options) => {
  const [command, ...args] = buildJvmCommand(options);
  const child = host.startProcess(command, args, {
    stdio: ['pipe', 'pipe', 'inherit'],
  });
  const events = new EventEmitter();
  const pendingCalls = new Map();
  let lastCallId = 0;

  readline.createInterface({input: child.stdout}).on('line', line => {
    const {id, result, error, event, payload} = JSON.parse(line);
    if (event) {
      events.emit(event, payload);
    } else if (error) {
      pendingCalls.get(id).reject(Object.assign(new Error(), error));
    } else {
      pendingCalls.get(id).resolve(result);
    }
    pendingCalls.delete(id);
  });

  const failure = new Promise((_, reject) => {
    child.stdin.on('error', reject);
    child.on('close', (code, signal) =>
      reject(new Error(`${options.mainClass} exited with ${signal ?? code}`)),
    );
  });

  const callMethod = (method, ...callArguments) => {
    lastCallId += 1;
    const message = {id: lastCallId, method, arguments: callArguments};
    const response = new Promise((resolve, reject) =>
      pendingCalls.set(message.id, {resolve, reject}),
    );
    child.stdin.write(`${JSON.stringify(message)}\n`);
    return Promise.race([response, failure]);
  };

  await Promise.race([once(events, 'ready'), failure]);
  return {
    process: child,
    callMethod,
    subscribe: (eventName, listener) => {
      events.on(eventName, listener);
      return () => events.off(eventName, listener);
    },
    /** Returns an object with `methodNames`, to pass in place of a native module. */
    createModule: methodNames =>
      Object.fromEntries(
        methodNames.map(name => [
          name,
          (...values) => callMethod(name, ...values),
        ]),
      ),
  };
};
