/** @type {import('./types').FeatureConfig} */
module.exports = {
  usage: {
    NSFaceIDUsageDescription: {
      en: 'Notchbook uses Face ID to unlock, if you turn on its lock.',
      es: 'Notchbook usa Face ID para desbloquearse, si activas su bloqueo.',
    },
  },
};
