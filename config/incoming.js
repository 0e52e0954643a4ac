/** @type {import('./types').FeatureConfig} */
module.exports = {};
