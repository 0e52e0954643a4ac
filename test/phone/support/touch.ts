import { fireEvent, userEvent } from '@testing-library/react-native/pure';

import { device } from './device';
import { emit } from './doubles/react-native';
import { wait } from './running';
import { around, field, find, topLayer, type Name } from './screen';

const user = userEvent.setup({ advanceTimers: (delay) => jest.advanceTimersByTimeAsync(delay) });

export async function tap(name: Name, role?: Name) {
  await user.press(find(name, role));
  await wait();
}

export async function longPress(name: Name, role?: Name, point = { pageX: 0, pageY: 0 }) {
  fireEvent(find(name, role), 'longPress', { nativeEvent: point });
  await wait();
}

/** Replaces what a field holds. */
export async function fill(name: Name, text: string) {
  await user.paste(field(name), text);
  await wait();
}

/** Does what a screen reader does: `increment`, `decrement`, `activate` or an action of the view's own. */
export async function accessibilityAction(view, actionName: string) {
  expect(view.props.accessibilityActions).toContainEqual(expect.objectContaining({ name: actionName }));
  fireEvent(view, 'accessibilityAction', { nativeEvent: { actionName } });
  await wait();
}

/** Tells a view its size, where the default of filling the window won't do. */
export async function layOut(view, size: { width: number; height: number }) {
  fireEvent(view, 'layout', { nativeEvent: { layout: { x: 0, y: 0, ...size } } });
  await wait();
}

/** Android's back button. On iOS it is VoiceOver's escape gesture, which leaves a sheet or dialog. */
export async function systemBack() {
  const layer = topLayer();
  const modal = around(layer, (view) => view.type === 'Modal' || !view.parent);
  if (device.platform === 'ios') layer.props.onAccessibilityEscape();
  else if (modal.type === 'Modal') modal.props.onRequestClose();
  else emit('hardwareBackPress');
  await wait();
}

const gestureIn = (view, kind: string) =>
  view.props.gesture?.toGestureArray().find(({ handlerName }) => handlerName === `${kind}GestureHandler`);

const gestureOn = (view, kind: string) =>
  gestureIn(
    around(view, (outer) => gestureIn(outer, kind)),
    kind,
  );

/** Plays a gesture that Gesture Handler has recognised on a view. The first event starts it, and the last ends it. */
export async function gesture(view, kind: 'Pan' | 'Pinch' | 'Tap', ...events) {
  jest.requireActual('react-native-gesture-handler/jest-utils').fireGestureHandler(gestureOn(view, kind), events);
  await wait();
}

/** Holds an item of a list that can be reordered, moves it down by `distance`, and lets go. */
export async function holdAndDrag(view, distance = 0) {
  const { onTouchesDown, onTouchesMove, onTouchesUp } = gestureOn(view, 'Manual').handlers;
  const control = { activate() {}, fail() {}, end() {} };
  const touch = async (handle, y: number) => {
    handle({ numberOfTouches: 1, allTouches: [{ x: 0, y, absoluteX: 0, absoluteY: y }] }, control);
    await wait();
  };
  await touch(onTouchesDown, 0);
  // The list makes way one move behind the finger.
  for (const share of [0, 0.99, 1]) await touch(onTouchesMove, share * distance);
  await touch(onTouchesUp, distance);
}

/** Drags down from a view, which is how a sheet follows a finger. */
export const dragDown = (view, distance: number, milliseconds: number) =>
  drag(
    around(view, ({ props }) => props.onStartShouldSetResponder?.()),
    0,
    distance,
    milliseconds,
  );

/** Swipes to the right, or to the left with a negative distance. */
export const swipe = (view, distance: number) =>
  drag(
    around(view, ({ props }) => props.onMoveShouldSetResponderCapture),
    distance,
    0,
    200,
  );

/** Moves a finger with React Native's own touch events. */
async function drag(target, across: number, down: number, milliseconds: number) {
  const touch = (x: number, y: number, time: number) => ({
    nativeEvent: { touches: [{}] },
    touchHistory: {
      numberActiveTouches: 1,
      indexOfSingleActiveTouch: 0,
      mostRecentTimeStamp: time,
      touchBank: [
        {
          touchActive: true,
          currentTimeStamp: time,
          currentPageX: x,
          currentPageY: y,
          previousPageX: 0,
          previousPageY: 0,
        },
      ],
    },
  });
  target.props.onResponderGrant(touch(0, 0, 0));
  target.props.onResponderMove(touch(across, down, milliseconds));
  target.props.onResponderRelease(touch(across, down, milliseconds));
  await wait();
}

/** Chooses a date ("2026-10-27") or a time ("21:15") in the system's picker for a field. */
export async function pick(label: RegExp, choice: string) {
  const chosen = (from: number, timeZoneName: string) => {
    // The app shows wall times as UTC, and any other zone would need a time zone database here.
    expect(timeZoneName).toBe('UTC');
    const part = choice.includes(':') ? /(?<=T)\d\d:\d\d/ : /^[^T]+/;
    return Date.parse(new Date(from).toISOString().replace(part, choice));
  };
  if (device.platform === 'ios') {
    const { date, timeZoneName, onChange } = field(label, 'RNDateTimePicker').props;
    onChange({ nativeEvent: { timestamp: chosen(date, timeZoneName), utcOffset: 0 } });
  } else {
    await tap(label);
    const { options, choose } = device.picker;
    choose(chosen(options.value, options.timeZoneName));
  }
  await wait();
}
