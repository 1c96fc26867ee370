// Jest reads this file; Metro reads the app's own.
module.exports = {
  extends: './apps/mobile/babel.config.js',
  // Jest runs CommonJS, where import() has to become require().
  plugins: ['@babel/plugin-transform-dynamic-import'],
};
