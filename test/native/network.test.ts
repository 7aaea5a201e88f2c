import { createNetwork } from '../../mobile/src/modules/network';

const setUp = () => {
  const sockets = [];
  class WebSocket {
    static OPEN = 1;
    readyState = 0;
    sent = [];
    constructor() {
      sockets.push(this);
    }
    connect() {
      this.readyState = WebSocket.OPEN;
      this.onopen();
    }
    send(text) {
      if (this.readyState === 0) throw new Error('INVALID_STATE_ERR');
      this.sent.push(text);
    }
    // As on Android, a close while connecting is lost.
    close() {
      if (this.readyState === WebSocket.OPEN) this.onclose({ code: 1000 });
    }
  }
  const netInfo = { configure: jest.fn(), addEventListener: jest.fn() };
  const network = createNetwork({ netInfo, WebSocket }, { serverUrl: 'https://earshot.test' });
  const listener = { onOpen: jest.fn(), onMessage: jest.fn(), onClose: jest.fn() };
  const socket = network.openSocket('wss://earshot.test/push', listener);
  return { netInfo, network, listener, socket, wire: sockets[0] };
};

test('only our own server is probed, and an unknown state counts as online', () => {
  const { netInfo, network } = setUp();
  expect(netInfo.configure).toHaveBeenCalledWith({
    reachabilityUrl: 'https://earshot.test/health/reachable',
  });
  const seen = [];
  network.onConnectionChange(online => seen.push(online));
  const [report] = netInfo.addEventListener.mock.calls[0];
  report({ isConnected: true, isInternetReachable: null });
  report({ isConnected: true, isInternetReachable: false });
  report({ isConnected: false, isInternetReachable: null });
  expect(seen).toEqual([true, false, false]);
});

test('a socket carries text both ways once open, and reports why it closed', () => {
  const { socket, wire, listener } = setUp();
  socket.send('too early');
  wire.connect();
  socket.send('hello');
  wire.onmessage({ data: 'welcome' });
  wire.onclose({ code: 4401 });
  expect(wire.sent).toEqual(['hello']);
  expect(listener.onMessage.mock.calls).toEqual([['welcome']]);
  expect(listener.onClose.mock.calls).toEqual([[4401]]);
});

test('a socket closed while connecting does not stay open', () => {
  const { socket, wire, listener } = setUp();
  socket.close();
  wire.connect();
  expect(listener.onOpen).not.toHaveBeenCalled();
  expect(listener.onClose).toHaveBeenCalledTimes(1);
});
