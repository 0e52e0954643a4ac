import { device } from './device';

/** Nothing is laid out under Node, so a view is taken to fill the window unless its style says less. */
function sizeOf(view) {
  const { width, maxWidth, height, maxHeight } =
    jest.requireActual('react-native').StyleSheet.flatten(view.props.style) ?? {};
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
};

/** React Native's own doubles do nothing. This connects a freshly loaded copy of them to the device. */
export function connectReactNative() {
  const { AppState, DeviceEventEmitter, Dimensions, Linking, PermissionsAndroid, ScrollView, View } =
    jest.requireActual('react-native');
  const listen = (type, listener) => DeviceEventEmitter.addListener(type, listener);

  Dimensions.set({ window: { ...device.window, scale: 3, fontScale: 1 } });
  Object.assign(AppState, { currentState: 'active', addEventListener: listen });
  Object.assign(Linking, { getInitialURL: async () => device.launchUrl, addEventListener: listen });
  Object.assign(PermissionsAndroid, { check: async () => true, request: async () => 'granted' });
  for (const { prototype } of [View, ScrollView]) Object.assign(prototype, measuring);
  // Reanimated follows a scroll view by its native tag.
  ScrollView.prototype.getScrollableNode = () => 1;
}
