import { device } from '../device';

/** The copy that the running app has. An import would give the one from before the first launch. */
const reactNative = () => jest.requireActual('react-native');

/** Sends the app an event, as native code does. */
export const emit = (type: string, event?) => reactNative().DeviceEventEmitter.emit(type, event);
export const listen = (type: string, listener) => reactNative().DeviceEventEmitter.addListener(type, listener);

export const styleOf = (view) => reactNative().StyleSheet.flatten(view.props.style) ?? {};

/** Nothing is laid out under Node, so a view is taken to fill the window unless its style says less. */
export function sizeOf(view) {
  const { width, maxWidth, height, maxHeight } = styleOf(view);
  const least = (...lengths) => Math.min(...lengths.filter(Number.isFinite));
  return { width: least(device.window.width, width, maxWidth), height: least(device.window.height, height, maxHeight) };
}

const measuring = {
  componentDidMount() {
    if (!this.props.onLayout) return;
    const layout = { x: 0, y: 0, ...sizeOf(this) };
    this.layoutTimer = setTimeout(() => this.props.onLayout?.({ nativeEvent: { layout }, persist() {} }));
  },
  componentWillUnmount() {
    clearTimeout(this.layoutTimer);
  },
  measure(answer) {
    const { x, y, width, height } = device.measuredFrame;
    answer(0, 0, width, height, x, y);
  },
};

/** React Native's own doubles do nothing. This connects a freshly loaded copy of them to the device. */
export function connectReactNative() {
  const { AppState, Dimensions, Linking, PermissionsAndroid, ScrollView, View } = reactNative();
  Dimensions.set({ window: { scale: 3, fontScale: 1, ...device.window } });
  Object.assign(AppState, { currentState: 'active', addEventListener: listen });
  Object.assign(Linking, { getInitialURL: async () => device.launchUrl, addEventListener: listen });
  Object.assign(PermissionsAndroid, {
    check: async () => device.grantsPermissions,
    request: async () => (device.grantsPermissions ? 'granted' : 'never_ask_again'),
  });
  for (const { prototype } of [View, ScrollView]) Object.assign(prototype, measuring);
  // Reanimated follows a scroll view by its native tag.
  ScrollView.prototype.getScrollableNode = () => 1;
}
