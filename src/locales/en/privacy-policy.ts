export default {
  title: 'Privacy policy',
  summary:
    'Notchbook collects nothing. It has no account, server, analytics or advertising, so we never see your data.',
  sections: {
    stored: {
      title: 'Where your data is',
      text: 'Your trackers, entries, attachments and settings are stored on this device. The app lock guards the screen, and never sees your face or fingerprint. If you turn on sync, they are also copied to the folder you choose, where your cloud provider’s terms apply. You can encrypt that folder with a key that only you hold. Backups and exports go where you send them. An iPhone’s own backup includes the app’s data, except what comes from Health and other connected sources.',
    },
    health: {
      title: 'Health data',
      text: 'If you connect them, Notchbook reads steps, distance, weight, sleep, heart rate and active energy from Apple Health or Health Connect, only to show them to you. It never changes them, and never sells or shares them. They aren’t synced or put in Notchbook’s backups, and an export has them only if you ask.',
    },
    location: {
      title: 'Location',
      text: 'Your place is saved only with entries of the trackers where you turn that on. If you make an automation for a place, your phone notices when you arrive or leave, even while Notchbook is closed.',
    },
    device: {
      title: 'Photos, microphone and calendar',
      text: 'Photos and voice notes are kept only when you attach them, and photos lose their location tags. If you connect your photos, calendar or reminders, Notchbook keeps one number a day. A tracker can also note the title of the event you’re in.',
    },
    network: {
      title: 'The internet',
      text: 'Notchbook contacts only addresses that you typed, for a web source or the weather. A weather address gets your place rounded to about a kilometer. Purchases are handled by the App Store or Google Play.',
    },
    control: {
      title: 'Deleting your data',
      text: 'Your data stays until you erase it in Recently Deleted. Removing the app removes its data from this device, but not your sync folder or the files you saved. You can withdraw any permission in your device’s settings.',
    },
  },
  contact: 'For questions, use the developer’s contact on Notchbook’s page in the store.',
};
