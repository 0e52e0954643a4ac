const hasCar = require('./config/has-car');

module.exports = {
  dependencies: hasCar ? {} : { '@iternio/react-native-auto-play': { platforms: { ios: null, android: null } } },
};
