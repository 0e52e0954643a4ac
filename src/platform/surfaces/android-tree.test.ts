import { buildWidgetTree } from 'react-native-android-widget/src/api/build-widget-tree';
import { expect, test, vi } from 'vitest';

import { WIDGET_KINDS } from '@/lib/surfaces/subjects';
import { WIDGET_SIZES } from '@/lib/surfaces/tree';
import { drainInbox } from '@/runtime/widgets/inbox';

import { nodesOf, setUpSurfaces, textsOf, WATER } from '../../../test/support/surfaces';
import { androidViews, widgetView } from './android-tree';

// The library's own views and tree builder run here. Its entry file also loads React Native, which Node can't.
vi.mock('react-native', () => ({}));
vi.mock('react-native-android-widget', async () => ({
  ...(await import('react-native-android-widget/src/widgets/FlexWidget')),
  ...(await import('react-native-android-widget/src/widgets/OverlapWidget')),
  ...(await import('react-native-android-widget/src/widgets/SvgWidget')),
  ...(await import('react-native-android-widget/src/widgets/TextWidget')),
}));

const SIZES = { small: { width: 170, height: 200 }, medium: { width: 360, height: 200 } };
const propsIn = (view) => nodesOf(view).map(({ props }) => props);

test.each(WIDGET_KINDS)('the %s widget is built as the library would, in both sizes and looks', async (kind) => {
  const { create, log, framesOf } = await setUpSurfaces();
  await log(await create(WATER), { value: 2 });
  const [frame] = await framesOf(kind);
  const { medium } = WIDGET_SIZES;
  expect(androidViews(frame, medium).light).toEqual(buildWidgetTree(widgetView(frame.medium.light, medium, 1)));
  for (const [size, sides] of Object.entries(SIZES)) {
    for (const [mode, view] of Object.entries(androidViews(frame, sides))) {
      const layout = frame[size][mode];
      const [root, ...inside] = propsIn(view);
      expect(root).toMatchObject({
        clickAction: 'OPEN_URI',
        clickActionData: { uri: layout.link },
        accessibilityLabel: layout.label,
      });
      expect(inside.filter(({ text, fontFamily }) => text && !fontFamily).map(({ text }) => text)).toEqual(
        textsOf(layout),
      );
    }
  }
});

test('a press on a recent tracker logs its default, and the widget then shows it', async () => {
  const { store, inbox, create, press, framesOf } = await setUpSurfaces();
  await create(WATER);
  const drawn = async () => propsIn(androidViews((await framesOf('recent'))[0], SIZES.medium).light);
  const button = (await drawn()).find(({ accessibilityLabel }) => accessibilityLabel === 'Log 1 cup to Water');
  press(JSON.parse(button.clickActionData.log));
  await drainInbox(store, inbox);
  expect((await drawn())[0].accessibilityLabel).toBe('Water, 1 cup');
});
