export const routes = require.context('../../app', true, /\.tsx?$/);
