export default {
  title: 'Purchases',
  promise: 'Pay once and keep it, on all your devices. No subscription.',
  products: {
    unlimited: {
      name: 'Unlimited trackers',
      gives: 'Track as many things as you like',
    },
    attachments: {
      name: 'Attachments',
      gives: 'Weather and calendar on your entries',
    },
    calculated: {
      name: 'Calculated fields',
      gives: 'Price per unit, days since and more',
    },
    connected: {
      name: 'Connected trackers',
      gives: 'Health, photos, calendar and the web',
    },
    automations: {
      name: 'Automations',
      gives: 'Reminders, and entries that log themselves',
    },
    pro: {
      name: 'Notchbook Pro',
      gives: 'All five unlocks together',
    },
  },
  buy: 'Buy {{name}} for {{price}}',
  owned: 'Owned',
  slotsUsed: '{{used}} of {{limit}} free trackers used',
  access: {
    freeTry: 'One free try left',
    locked: 'Free try used',
  },
  restore: 'Restore purchases',
  onPhone: 'Unlocks are bought in Notchbook on your phone. They arrive here by sync.',
  setUpSync: 'Set up sync',
  unreachable: 'The store can’t be reached. What you own still works.',
  outcome: {
    purchased: 'It’s yours. Thank you!',
    cancelled: 'Purchase cancelled. You weren’t charged.',
    pending: 'Your purchase is waiting for approval. It unlocks once the store confirms it.',
    failed: 'The purchase didn’t go through. Try again, or restore it if you were charged.',
    restored: 'Your purchases are up to date.',
    nothingToRestore: 'No purchases were found.',
    folderFailed: 'The sync folder couldn’t be read. Settings → Sync says why.',
    restoreFailed: 'Purchases couldn’t be restored. Check your connection and try again.',
  },
};
