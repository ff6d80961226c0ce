const resolveWithReanimated = require('react-native-reanimated/jest/resolver');
const { isOmittedModule } = require('../../omittedModules');

const EMPTY_MODULE_PATH = require.resolve('./emptyModule');

/** Jest's resolver. It omits the modules that Metro omits, so a test fails when the app needs one. */
module.exports = function resolveModule(request, options) {
  const filePath = resolveWithReanimated(request, options);
  return isOmittedModule(filePath) ? EMPTY_MODULE_PATH : filePath;
};
