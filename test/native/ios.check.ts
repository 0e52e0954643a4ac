import { existsSync, readdirSync, readFileSync } from 'node:fs';
import { IOSConfig } from 'expo/config-plugins.js';
import { expect, test } from 'vitest';

import en from '@/locales/en/widgets';
import es from '@/locales/es/widgets';

import { configWith, firstGroups, plistOf, prebuilt, sourcesEndingIn, textOf } from './files';

const GROUPS = 'com.apple.security.application-groups';

const project = IOSConfig.XcodeUtils.getPbxproj(prebuilt());
const targets = Object.fromEntries(
  IOSConfig.Target.getNativeTargets(project).map(([, target]) => [target.name.replaceAll('"', ''), target]),
);
const info = plistOf(prebuilt('ios/Notchbook/Info.plist'));
const entitlements = plistOf(prebuilt('ios/Notchbook/Notchbook.entitlements'));

const objectWith = (id) => Object.values(project.hash.project.objects).find((section) => section[id])[id];
const builtInto = (target) =>
  targets[target].buildPhases.flatMap(({ value }) => objectWith(value).files.map(({ comment }) => comment));
const builtIntoApp = builtInto('Notchbook');

function stringsOf(language, table) {
  const text = textOf(prebuilt(`ios/Notchbook/Supporting/${language}.lproj/${table}.strings`));
  return Object.fromEntries([...text.matchAll(/^"?(.+?)"? = "(.+)";$/gm)].map(([, key, value]) => [key, value]));
}

test('the app embeds its widgets and its watch app, and the three share the inbox code', () => {
  expect(Object.keys(targets).sort()).toEqual([
    'Notchbook',
    'NotchbookWatch',
    'NotchbookWidgets',
    'expo-sharing-extension',
  ]);
  expect(builtIntoApp).toContain('NotchbookWidgets.appex in Embed Foundation Extensions');
  expect(builtIntoApp).toContain('NotchbookWatch.app in Embed Watch Content');
  const foldersOf = (name) => targets[name].fileSystemSynchronizedGroups.map(({ value }) => objectWith(value).path);
  expect(['Notchbook', 'NotchbookWidgets', 'NotchbookWatch'].map(foldersOf)).toEqual([
    ['_shared'],
    ['widgets', '_shared'],
    ['watch', '_shared'],
  ]);
});

test('the app and its widgets name the same app group', () => {
  const widgets = plistOf(prebuilt('ios/.targets/NotchbookWidgets/generated.entitlements'));
  expect(entitlements[GROUPS]).toEqual([info.NotchbookAppGroup]);
  expect(widgets).toEqual({ [GROUPS]: [info.NotchbookAppGroup] });
  expect(plistOf('targets/widgets/Info.plist').NotchbookAppGroup).toBe(info.NotchbookAppGroup);
});

test('only the app names the alternate icons, so that the watch inherits none', () => {
  const naming = Object.values(project.pbxXCBuildConfigurationSection())
    .map(({ buildSettings }) => buildSettings)
    .filter((settings) => settings?.ASSETCATALOG_COMPILER_ALTERNATE_APPICON_NAMES);
  expect(naming.map((settings) => settings.PRODUCT_BUNDLE_IDENTIFIER)).toEqual(['app.notchbook', 'app.notchbook']);
});

test('no icon has an alpha channel', () => {
  const icons = ['ios', 'targets'].flatMap((folder) =>
    readdirSync(prebuilt(folder), { recursive: true })
      .filter((path) => /appiconset.+png$/.test(path))
      .map((path) => prebuilt(folder, path)),
  );
  // A PNG's 26th byte is its color type, where 2 is RGB.
  expect(icons.filter((path) => readFileSync(path)[25] !== 2)).toEqual([]);
  expect(icons).toHaveLength(7);
});

test.each(['Notchbook', 'expo-sharing-extension'])(
  '%s goes by the app’s name and has one privacy manifest',
  (target) => {
    expect(plistOf(prebuilt('ios', target, 'Info.plist')).CFBundleDisplayName).toBe('Notchbook');
    expect(builtInto(target).filter((name) => name === 'PrivacyInfo.xcprivacy in Resources')).toHaveLength(1);
    const manifest = plistOf(prebuilt('ios', target, 'PrivacyInfo.xcprivacy'));
    expect(manifest).toMatchObject({ NSPrivacyTracking: false, NSPrivacyCollectedDataTypes: [] });
    expect(manifest.NSPrivacyAccessedAPITypes.flatMap((api) => api.NSPrivacyAccessedAPITypeReasons)).toEqual([
      '1C8F.1',
      'C617.1',
    ]);
  },
);

test('the widgets and the watch call nothing that would need a privacy manifest', () => {
  const needsReason = /UserDefaults|AppStorage|(creation|modification)Date|systemUptime|volume\w+Capacity/i;
  const sources = sourcesEndingIn('.swift').filter((path) => path.startsWith('targets'));
  expect(sources.filter((path) => needsReason.test(textOf(path)))).toEqual([]);
});

test.each(['widgets', 'watch'])('the %s target has the icon font', (target) => {
  const [font] = plistOf(`targets/${target}/Info.plist`).UIAppFonts;
  expect(existsSync(prebuilt('targets', target, font))).toBe(true);
});

test('the app has only the entitlements and background modes that it uses', () => {
  expect(Object.keys(entitlements).sort()).toEqual([
    'com.apple.developer.carplay-driving-task',
    'com.apple.developer.healthkit',
    'com.apple.developer.icloud-container-environment',
    'com.apple.developer.icloud-container-identifiers',
    'com.apple.developer.icloud-services',
    'com.apple.developer.ubiquity-container-identifiers',
    GROUPS,
  ]);
  expect(info.UIBackgroundModes.sort()).toEqual(['fetch', 'location', 'processing']);
});

// The app never asks for HealthUpdate, Motion or SpeechRecognition. Apple refuses an upload without their texts.
test('each prompt is in the app’s own words and in both languages', () => {
  const asked = Object.keys(info).filter((key) => key.endsWith('UsageDescription'));
  expect(asked.map((key) => key.replace(/^NS|UsageDescription$/g, '')).sort()).toEqual([
    'Calendars',
    'CalendarsFullAccess',
    'Camera',
    'FaceID',
    'HealthShare',
    'HealthUpdate',
    'LocalNetwork',
    'LocationAlwaysAndWhenInUse',
    'LocationWhenInUse',
    'Microphone',
    'Motion',
    'PhotoLibrary',
    'Reminders',
    'RemindersFullAccess',
    'SpeechRecognition',
  ]);
  for (const key of asked) {
    expect(stringsOf('en', 'InfoPlist')[key], key).toBe(info[key]);
    expect(stringsOf('es', 'InfoPlist')[key], key).toContain('Notchbook');
    expect(stringsOf('es', 'InfoPlist')[key], key).not.toBe(info[key]);
  }
});

test.each([
  ['on', ['Phone', 'Car']],
  ['off', ['Phone']],
])('with the car %s, the scenes are %s', (EXPO_PUBLIC_CAR, scenes) => {
  const { UISceneConfigurations } = configWith({ EXPO_PUBLIC_CAR }).ios.infoPlist.UIApplicationSceneManifest;
  expect(Object.values(UISceneConfigurations).map(([scene]) => scene.UISceneConfigurationName)).toEqual(scenes);
});

test('Siri’s files are in the app’s own target, and each phrase has its Spanish', () => {
  for (const name of readdirSync('targets/app').filter((file) => file.endsWith('.swift'))) {
    expect(builtIntoApp).toContain(`${name} in Sources`);
  }
  expect(builtIntoApp.filter((name) => name === 'AppShortcuts.strings in Resources')).toHaveLength(2);

  const phrases = firstGroups(textOf('targets/app/Phrases.swift'), /"(.*applicationName.*)"/g).map((phrase) =>
    phrase.replace(/\\\(\W+(\w+)\)/g, '$${$1}'),
  );
  const spanish = stringsOf('es', 'AppShortcuts');
  expect(Object.keys(spanish)).toEqual(phrases);
  for (const phrase of phrases) expect(spanish[phrase].match(/\${\w+}/g)).toEqual(phrase.match(/\${\w+}/g));
  expect(Object.keys(stringsOf('es', 'Localizable'))).toEqual(Object.keys(stringsOf('en', 'Localizable')));
});

test.each(Object.keys(en.kinds))('the %s widget is named as in Settings, in both languages', (kind) => {
  const { name, text } = en.kinds[kind];
  const { strings } = JSON.parse(textOf('targets/widgets/Localizable.xcstrings'));
  const spanish = (english) => strings[english].localizations.es.stringUnit.value;
  expect(textOf('targets/widgets/Setups.swift')).toContain(`kind = "${kind}"`);
  expect(textOf('targets/widgets/Widgets.swift')).toContain(`"${name}", "${text}"`);
  expect({ name: spanish(name), text: spanish(text) }).toEqual(es.kinds[kind]);
});

test.each(sourcesEndingIn('expo-module.config.json'))('%s names classes that exist', (path) => {
  const { apple = {}, android = {} } = JSON.parse(textOf(path));
  const sources = ['.swift', '.kt'].flatMap(sourcesEndingIn).map(textOf).join('\n');
  for (const name of [apple.modules, apple.appDelegateSubscribers, android.modules].flatMap((names) => names ?? [])) {
    expect(sources).toMatch(new RegExp(`class ${name.split('.').at(-1)}\\b`));
  }
});
