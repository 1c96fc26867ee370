const resolveWithPreset = require(require('@react-native/jest-preset').resolver);

// Jest 29 applies chrono-node's "./*/*" export pattern to "chrono-node/en" and finds no file. Node
// resolves it correctly.
module.exports = function resolveModule(request, options) {
  return request.startsWith('chrono-node/')
    ? require.resolve(request, { paths: [options.basedir] })
    : resolveWithPreset(request, options);
};
