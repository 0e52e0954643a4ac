import { execFileSync } from 'node:child_process';
import { existsSync } from 'node:fs';
import { join } from 'node:path';
import { AndroidConfig, XML } from 'expo/config-plugins.js';
import { expect, test } from 'vitest';

import icons from '@/assets/icon-variants.json';
import { capitalised } from '@/lib/text/letters';
import en from '@/locales/en/widgets';
import es from '@/locales/es/widgets';

import { configWith, firstGroups, MAIN_ACTIVITY, prebuilt, textOf } from './files';

const MODULE = 'modules/surfaces/android/src/main';

const linked = (command) =>
  JSON.parse(execFileSync('npx', ['expo-modules-autolinking', command, '-p', 'android', '--json']));

const libraries = [
  ...linked('resolve').modules.flatMap(({ projects = [] }) => projects),
  ...Object.values(linked('react-native-config').dependencies).map(({ platforms }) => platforms.android),
].map(({ sourceDir }) => join(sourceDir, 'src/main/AndroidManifest.xml'));

/** The app's and its linked packages'. What those fetch from Maven shows only in a real build. */
const manifests = await Promise.all(
  [prebuilt('android/app/src/main/AndroidManifest.xml'), ...libraries.filter(existsSync)].map(
    async (path) => (await XML.readXMLAsync({ path })).manifest,
  ),
);
const [app] = manifests;

const activity = textOf(MAIN_ACTIVITY);

const nameOf = ({ $ }) => $['android:name'];

/** The elements that merging the manifests leaves. */
function merged(elementsOf) {
  const removed = (elementsOf(app) ?? []).filter(({ $ }) => $['tools:node'] === 'remove').map(nameOf);
  return manifests.flatMap((manifest) =>
    (elementsOf(manifest) ?? []).filter(
      (element) => !removed.includes(nameOf(element).replace(/^\./, `${manifest.$?.package}.`)),
    ),
  );
}

const components = (tag) => merged((manifest) => manifest.application?.[0][tag]);
const isLauncher = (component) => JSON.stringify(component).includes('android.intent.category.LAUNCHER');

test('the app holds only the permissions that it uses', () => {
  const held = merged((manifest) => manifest['uses-permission']).map((permission) =>
    nameOf(permission).replace('android.permission.', ''),
  );
  expect([...new Set(held)].sort()).toEqual([
    'ACCESS_BACKGROUND_LOCATION',
    'ACCESS_COARSE_LOCATION',
    'ACCESS_FINE_LOCATION',
    'ACCESS_NETWORK_STATE',
    'CAMERA',
    'DETECT_SCREEN_CAPTURE',
    'INTERNET',
    'MODIFY_AUDIO_SETTINGS',
    'POST_NOTIFICATIONS',
    'READ_CALENDAR',
    'READ_EXTERNAL_STORAGE',
    'READ_MEDIA_IMAGES',
    'READ_MEDIA_VISUAL_USER_SELECTED',
    'RECEIVE_BOOT_COMPLETED',
    'RECORD_AUDIO',
    'SCHEDULE_EXACT_ALARM',
    'USE_BIOMETRIC',
    'USE_FINGERPRINT',
    'VIBRATE',
    'WAKE_LOCK',
    'WRITE_EXTERNAL_STORAGE',
    'health.READ_ACTIVE_CALORIES_BURNED',
    'health.READ_DISTANCE',
    'health.READ_HEALTH_DATA_HISTORY',
    'health.READ_HEART_RATE',
    'health.READ_SLEEP',
    'health.READ_STEPS',
    'health.READ_WEIGHT',
  ]);
  expect(app.application[0].$['android:allowBackup']).toBe('false');
});

test('each icon is a launcher alias, one of them is on, and links stay on the main activity', () => {
  const aliases = components('activity-alias').filter(isLauncher);
  expect(aliases.map(nameOf)).toEqual(Object.keys(icons).map((icon) => `.MainActivity${capitalised(icon)}`));
  expect(aliases.filter(({ $ }) => $['android:enabled'] !== 'false').map(nameOf)).toEqual(['.MainActivityClassic']);

  const main = AndroidConfig.Manifest.getMainActivityOrThrow({ manifest: app });
  expect(isLauncher(main)).toBe(false);
  expect(AndroidConfig.Scheme.getSchemesFromManifest({ manifest: app })).toContain('notchbook');
  for (const alias of aliases) {
    expect(alias['intent-filter']).toHaveLength(1);
    expect(alias['meta-data']).toEqual(main['meta-data']);
  }
});

test('the only provider open to other apps is the one that checks for the launcher', () => {
  const exported = components('provider').filter(({ $ }) => $['android:exported'] === 'true');
  expect(exported.map(nameOf)).toEqual(['.LauncherImageProvider']);
  expect(exported[0].$['android:authorities']).toBe('${applicationId}.rnwidget.imageprovider');
});

test.each(Object.keys(en.kinds))('the %s widget is private, configurable and named in both languages', (kind) => {
  const name = `${capitalised(kind)}Widget`;
  expect(components('receiver').find((receiver) => nameOf(receiver) === `.${name}`).$['android:exported']).toBe(
    'false',
  );
  expect(textOf(`${MODULE}/java/app/notchbook/surfaces/Widgets.kt`)).toContain(`class ${name} : LoggingWidget()`);
  expect(textOf(`${MODULE}/res/xml/widget_${kind}.xml`)).toContain('"app.notchbook.surfaces.WidgetSetupActivity"');
  for (const [folder, { kinds }] of Object.entries({ values: en, 'values-es': es })) {
    const strings = textOf(`${MODULE}/res/${folder}/strings.xml`);
    expect(strings).toContain(`"widget_${kind}_name">${kinds[kind].name}<`);
    expect(strings).toContain(`"widget_${kind}_text">${kinds[kind].text}<`);
  }
});

test('a change of time zone reaches the receiver that moves reminders, and the library has what that calls', () => {
  const receiver = components('receiver').find((one) => nameOf(one) === '.ZoneChangeReceiver');
  expect(receiver['intent-filter'][0].action.map(nameOf)).toEqual(['android.intent.action.TIMEZONE_CHANGED']);
  const library = (path) =>
    textOf(`node_modules/expo-notifications/android/src/main/java/expo/modules/notifications/${path}`);
  expect(library('service/delegates/ExpoSchedulingDelegate.kt')).toMatch(
    /\nclass ExpoSchedulingDelegate[^]+fun getAllScheduledNotifications\(\)[^]+fun scheduleNotification\(request/,
  );
  expect(library('notifications/triggers/NotificationTriggers.kt')).toContain(
    'class DateTrigger(override val channelId: String?, val timestamp: Long)',
  );
});

test('a widget’s press areas never cancel each other, and use only what the library has', () => {
  const ours = textOf(`${MODULE}/java/app/notchbook/surfaces/WidgetDrawingModule.kt`);
  expect(ours).toMatch(/setData\(.+clickActionData/);
  expect(ours).not.toMatch(/FLAG_CANCEL_CURRENT|currentTimeMillis/);

  const main = 'node_modules/react-native-android-widget/android/src/main';
  const java = (name) => textOf(`${main}/java/com/reactnativeandroidwidget/${name}.java`);
  const layouts = firstGroups(ours, /LibraryR\.layout\.(\w+)/g).map((name) => textOf(`${main}/res/layout/${name}.xml`));
  for (const id of firstGroups(ours, /LibraryR\.id\.(\w+)/g)) expect(layouts.join()).toContain(`"@+id/${id}"`);
  for (const extra of firstGroups(ours, /putExtra\((".+?")/g))
    expect(java('RNWidgetProvider')).toContain(`Extra(${extra}`);
  const classes = ['RNWidget', 'RNWidgetUtil', 'builder/WidgetFactory'].map(java).join();
  for (const method of firstGroups(ours, /(?:RNWidget\(.+\)|RNWidgetUtil|WidgetFactory)\.(\w+)\(/g))
    expect(classes).toMatch(new RegExp(`public .+ ${method}\\(`));
});

test('both of Health Connect’s requests for the privacy policy reach the activity, which makes them a link', () => {
  const main = AndroidConfig.Manifest.getMainActivityOrThrow({ manifest: app });
  const alias = components('activity-alias').find((one) => nameOf(one) === 'ViewPermissionUsageActivity');
  expect(alias.$['android:targetActivity']).toBe(nameOf(main));
  const actions = [main, alias].flatMap((one) => one['intent-filter'].flatMap(({ action }) => action.map(nameOf)));
  const asking = actions.filter((action) => action.includes('PERMISSION'));
  expect(asking).toHaveLength(2);
  for (const action of asking) expect(activity).toContain(`intent.action == "${action}"`);
  expect(activity.match(/makeReadable\(intent\)[^}]+super\.on(Create|NewIntent)/g)).toHaveLength(2);
});

test('a file shared as plain text gets a type for which the library reads files', () => {
  const parser =
    'node_modules/expo-sharing/android/src/main/java/expo/modules/sharing/dataParsers/SimpleShareIntentDataParser.kt';
  expect(textOf(parser)).toContain('if (type == "text/plain")');
  expect(activity).toMatch(/intent\.type == "text\/plain"[^]+intent\.setType\("text\/\*"\)/);
});

test('a build without the photo count can’t read the photo library', () => {
  const { manifest } = configWith({ EXPO_PUBLIC_PHOTO_COUNT: 'off' })._internal.modResults.android.manifest;
  const reads = manifest['uses-permission'].filter((permission) => nameOf(permission).includes('READ_MEDIA'));
  expect(reads.map(({ $ }) => $['tools:node'])).toEqual(['remove', 'remove']);
});

test('widgets have the icon font', () => {
  expect(existsSync(prebuilt('android/app/src/main/assets/fonts/Ionicons.ttf'))).toBe(true);
});

test('a restored activity drops its old link and keeps the new one', () => {
  expect(activity).toMatch(/savedInstanceState != null[^]+ACTION_MAIN[^]+super\.onCreate/);
  expect(activity).toMatch(/setIntent\(intent\)\s+super\.onNewIntent/);
});

test('the car library reads the app’s category ahead of its own default', () => {
  const script = textOf('node_modules/@iternio/react-native-auto-play/android/build.gradle');
  expect(script).toContain('rootProject.ext.has(name) ? rootProject.ext.get(name)');
  expect(script).toContain('getExtOrDefault("androidAutoAppCategory")');
  expect(textOf(prebuilt('android/gradle.properties'))).toMatch(/^androidAutoAppCategory=iot$/m);
});
