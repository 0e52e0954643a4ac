const CHECKIN = { id: 'app.notchbook.checkin', mimeType: 'application/vnd.notchbook.checkin+json' };
const MOST_PHOTOS = 10;

// Android has no way to register an extension, so a check-in file arrives as plain bytes or as JSON.
const FILE_TYPES = [
  CHECKIN.mimeType,
  'application/octet-stream',
  'application/json',
  'application/zip',
  'application/vnd.openxmlformats-officedocument.spreadsheetml.sheet',
  'text/csv',
  'text/comma-separated-values',
  'text/tab-separated-values',
];

const sharing = {
  ios: {
    enabled: true,
    appGroupId: 'group.app.notchbook',
    extensionBundleIdentifier: 'app.notchbook.share',
    activationRule: {
      supportsText: true,
      supportsWebUrlWithMaxCount: 1,
      supportsImageWithMaxCount: MOST_PHOTOS,
      supportsFileWithMaxCount: 1,
    },
  },
  android: {
    enabled: true,
    singleShareMimeTypes: ['text/plain', 'image/*', ...FILE_TYPES],
    multipleShareMimeTypes: ['image/*'],
  },
};

const documentType = (CFBundleTypeName, LSHandlerRank, LSItemContentTypes) => ({
  CFBundleTypeName,
  CFBundleTypeRole: 'Viewer',
  LSHandlerRank,
  LSItemContentTypes,
});

/** @type {import('./types').FeatureConfig} */
module.exports = {
  plugins: [
    './plugins/with-share-extension-details',
    ['expo-sharing', sharing],
    './plugins/with-android-shortcuts',
    './plugins/with-readable-intents',
    './plugins/with-fresh-intents',
  ],
  infoPlist: {
    // iOS then hands over a copy, which can be read with no security scope.
    LSSupportsOpeningDocumentsInPlace: false,
    CFBundleDocumentTypes: [
      documentType('Notchbook check-in', 'Owner', [CHECKIN.id]),
      documentType('Spreadsheet', 'Alternate', [
        'public.comma-separated-values-text',
        'public.tab-separated-values-text',
        'org.openxmlformats.spreadsheetml.sheet',
      ]),
      documentType('Backup', 'Alternate', ['public.zip-archive']),
    ],
    UTExportedTypeDeclarations: [
      {
        UTTypeIdentifier: CHECKIN.id,
        UTTypeDescription: 'Notchbook check-in',
        // As JSON it would count as text, which Messages and Mail show themselves.
        UTTypeConformsTo: ['public.data', 'public.content'],
        UTTypeTagSpecification: { 'public.filename-extension': ['notchbook'], 'public.mime-type': [CHECKIN.mimeType] },
      },
    ],
  },
  intentFilters: [
    { action: 'VIEW', category: ['DEFAULT'], data: FILE_TYPES.map((mimeType) => ({ scheme: 'content', mimeType })) },
  ],
};
