import TcpSocket from 'react-native-tcp-socket';

/** Probes one `target`. `completion` resolves with `{status, response}`, early after `stop`. */
export const startTcpProbe = ({localIp, target, timeoutMs}) => {
  const {ip, port, exchange} = target;
  const response = new Uint8Array(exchange?.maxResponseBytes ?? 0);
  let byteCount = 0;
  let status = 'silent';
  let resolveCompletion;
  const completion = new Promise(resolve => {
    resolveCompletion = resolve;
  });

  // iOS ignores the `interface` option; the source address selects Wi-Fi.
  const socket = TcpSocket.createConnection({
    host: ip,
    port,
    localAddress: localIp,
  });
  const stop = () => {
    clearTimeout(timer);
    socket.destroy();
    resolveCompletion({status, response: response.slice(0, byteCount)});
  };
  // iOS truncates the `connectTimeout` option to whole seconds.
  let timer = setTimeout(stop, timeoutMs);

  socket.on('connect', () => {
    status = 'open';
    if (!exchange || socket.destroyed) {
      stop();
      return;
    }
    clearTimeout(timer);
    timer = setTimeout(stop, exchange.timeoutMs);
    if (exchange.request.length > 0) {
      socket.write(exchange.request);
    }
  });
  socket.on('data', chunk => {
    const keptBytes = chunk.subarray(0, response.length - byteCount);
    response.set(keptBytes, byteCount);
    byteCount += keptBytes.length;
    if (byteCount === response.length || !exchange.readsUntilClose) {
      stop();
    }
  });
  socket.on('error', error => {
    // The error has no code; its message is the text of strerror.
    if (/refused/i.test(error.message)) {
      status = 'refused';
    }
    stop();
  });
  socket.on('close', stop);

  return {completion, stop};
};
