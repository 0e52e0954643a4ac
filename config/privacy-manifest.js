const reason = (category, code) => ({
  NSPrivacyAccessedAPIType: `NSPrivacyAccessedAPICategory${category}`,
  NSPrivacyAccessedAPITypeReasons: [code],
});

/** For the app and its share extension. `pod install` adds each linked library's reasons to the app's. */
module.exports = {
  NSPrivacyTracking: false,
  NSPrivacyTrackingDomains: [],
  NSPrivacyCollectedDataTypes: [],
  // A share is handed over in the app group's defaults, and its files are cleared from the group's folder by age.
  NSPrivacyAccessedAPITypes: [reason('UserDefaults', '1C8F.1'), reason('FileTimestamp', 'C617.1')],
};
