import { setImmediate } from 'node:timers/promises';

/** Connects phones to the in-memory server, and knows when nothing is on the way. */
export const createWires = ({ api }) => {
  const underWay = new Set();
  const sockets = new Set();
  let activity = 0;

  const track = work => {
    activity += 1;
    const done = work.catch(() => {}).then(() => underWay.delete(done));
    underWay.add(done);
    return work;
  };

  // The answer to a protocol-level ping comes behind all that was sent before it.
  const flush = socket =>
    new Promise(resolve => {
      const finish = () => resolve(socket.off('pong', finish).off('close', finish));
      socket.on('pong', finish).on('close', finish).ping();
    });

  const connect = () => {
    const own = new Set();
    const wire = {
      requests: [],
      socketsOpened: 0,
      /** Set it to answer in the server's place. */
      intercept: null,
      /** Set it to lose what the phone sends on its socket. */
      loses: () => false,
      dropSockets: () => own.forEach(socket => socket.close()),

      fetch(url, { method, headers, body, signal }) {
        const { pathname: path, search } = new URL(url);
        wire.requests.push({ path, body: body && JSON.parse(body) });
        const intercepted = wire.intercept?.(path, signal);
        if (intercepted) return Promise.resolve(intercepted);
        return track(api.inject({ method, url: path + search, headers, payload: body })).then(
          reply => new Response(reply.body || null, { status: reply.statusCode }),
        );
      },

      openSocket(_, listener) {
        wire.socketsOpened += 1;
        const opening = track(api.injectWS('/push', { socket: { setKeepAlive() {} } })).then(
          socket => {
            for (const set of [sockets, own]) set.add(socket);
            socket.on('message', data => {
              activity += 1;
              listener.onMessage(String(data));
            });
            socket.on('close', code => {
              sockets.delete(socket);
              listener.onClose(code);
            });
            listener.onOpen();
            return socket;
          },
        );
        return {
          send: text => wire.loses(text) || opening.then(socket => socket.send(text)),
          close: () => opening.then(socket => socket.close()),
        };
      },
    };
    return wire;
  };

  return {
    connect,
    /** Says whether anything happened meanwhile. */
    async finishRequests() {
      await Promise.all([...underWay, ...[...sockets].map(flush)]);
      await setImmediate();
      const wasBusy = activity > 0;
      activity = 0;
      return wasBusy;
    },
  };
};
