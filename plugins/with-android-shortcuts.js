const { mkdirSync, writeFileSync } = require('node:fs');
const { dirname, join } = require('node:path');
const { AndroidConfig, withAndroidManifest, withDangerousMod } = require('expo/config-plugins');

/** The first name in each language is the label. Assistant takes any of them. */
const SHORTCUTS = {
  log: {
    path: 'log',
    strokes: 'M16,24.5l5.5,5.5L32,19',
    en: ['Quick Log', 'log', 'new entry'],
    es: ['Anotar', 'nueva entrada', 'anotación rápida'],
  },
  new_tracker: {
    path: '/new-tracker',
    strokes: 'M24,16v16M16,24h16',
    en: ['New tracker', 'create a tracker'],
    es: ['Nuevo seguimiento', 'crear un seguimiento'],
  },
  checkins: {
    path: '/checkins',
    strokes: 'M16,18h16M16,24h16M16,30h10',
    en: ['Check-ins', 'check-in'],
    es: ['Rutinas', 'rutina'],
  },
};

const each = (write) => Object.entries(SHORTCUTS).map(write).join('');

function shortcutsXml({ scheme, android }) {
  const target = `android:action="android.intent.action.VIEW" android:targetPackage="${android.package}" android:targetClass="${android.package}.MainActivity"`;
  const shortcuts = each(
    ([id, { path }]) => `
  <shortcut android:shortcutId="${id}" android:icon="@drawable/shortcut_${id}" android:shortcutShortLabel="@string/shortcut_${id}">
    <intent ${target} android:data="${scheme}://${path}" />
    <capability-binding android:key="actions.intent.OPEN_APP_FEATURE">
      <parameter-binding android:key="feature" android:value="@array/shortcut_${id}_names" />
    </capability-binding>
  </shortcut>`,
  );
  const capability = (name, parameter) => `
  <capability android:name="actions.intent.${name}">
    <intent ${target}>
      <url-template android:value="${scheme}://log{?said}" />
      <parameter android:name="${parameter}" android:key="said" />
    </intent>
  </capability>`;
  const capabilities = capability('OPEN_APP_FEATURE', 'feature') + capability('CREATE_THING', 'thing.name');
  return `<shortcuts xmlns:android="http://schemas.android.com/apk/res/android">${capabilities}${shortcuts}\n</shortcuts>`;
}

function namesXml(language) {
  const names = each(
    ([id, { [language]: words }]) => `
  <string name="shortcut_${id}">${words[0]}</string>
  <string-array name="shortcut_${id}_names">${words.map((word) => `<item>${word}</item>`).join('')}</string-array>`,
  );
  return `<resources>${names}\n</resources>`;
}

const iconXml = (strokes, tint) =>
  `<vector xmlns:android="http://schemas.android.com/apk/res/android" android:width="48dp" android:height="48dp" android:viewportWidth="48" android:viewportHeight="48">
  <path android:pathData="M24,2a22,22 0,1 0,0 44a22,22 0,1 0,0 -44z" android:fillColor="${tint}" />
  <path android:pathData="${strokes}" android:strokeColor="#ffffff" android:strokeWidth="3" android:strokeLineCap="round" android:strokeLineJoin="round" />
</vector>`;

function writeResources(mod) {
  const tint = mod.android.adaptiveIcon.backgroundColor;
  const files = [
    ['xml/shortcuts.xml', shortcutsXml(mod)],
    ['values/shortcuts.xml', namesXml('en')],
    ['values-b+es/shortcuts.xml', namesXml('es')],
    ...Object.entries(SHORTCUTS).map(([id, { strokes }]) => [`drawable/shortcut_${id}.xml`, iconXml(strokes, tint)]),
  ];
  for (const [name, xml] of files) {
    const path = join(mod.modRequest.platformProjectRoot, 'app/src/main/res', name);
    mkdirSync(dirname(path), { recursive: true });
    writeFileSync(path, `<?xml version="1.0" encoding="utf-8"?>\n${xml}\n`);
  }
  return mod;
}

function declareShortcuts(mod) {
  // with-launcher-aliases copies this to each alias, where launchers look for it.
  const activity = AndroidConfig.Manifest.getMainActivityOrThrow(mod.modResults);
  AndroidConfig.Manifest.addMetaDataItemToMainApplication(
    activity,
    'android.app.shortcuts',
    '@xml/shortcuts',
    'resource',
  );
  return mod;
}

/** The launcher's fixed shortcuts, and what Google Assistant can open. */
module.exports = (config) =>
  withAndroidManifest(withDangerousMod(config, ['android', writeResources]), declareShortcuts);
