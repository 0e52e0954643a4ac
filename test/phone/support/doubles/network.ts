import { device } from '../device';
import { ASSET } from './media';
import { emit, listen } from './react-native';

jest.doMock('@react-native-community/netinfo', () => ({
  configure() {},
  addEventListener(listener) {
    const report = () => listener({ isConnected: device.online });
    const subscription = listen('connection', report);
    report();
    return () => subscription.remove();
  },
}));

let requests = 0;

// React Native's own XMLHttpRequest runs on this.
jest.doMock('react-native/Libraries/Network/RCTNetworking', () => ({
  __esModule: true,
  default: {
    addListener: listen,
    abortRequest() {},
    sendRequest(_method, _name, address, _headers, _data, _type, _incremental, _timeout, onCreated) {
      const id = ++requests;
      onCreated(id);
      setTimeout(() => {
        if (!device.online || !device.serve) return emit('didCompleteNetworkResponse', [id, 'No connection', false]);
        emit('didReceiveNetworkResponse', [id, 200, {}, address]);
        emit('didReceiveNetworkData', [id, device.serve(address)]);
        emit('didCompleteNetworkResponse', [id, '', false]);
      });
    },
  },
}));

Object.defineProperty(globalThis, 'XMLHttpRequest', {
  get: () => jest.requireActual('react-native/Libraries/Network/XMLHttpRequest').default,
});

// Only the sample data fetches, and only its own photos.
globalThis.fetch = async (address) => {
  if (address !== jest.requireActual('expo-asset').Asset.fromModule(1).uri) throw new Error(`Fetched ${address}`);
  return new Response(ASSET);
};
