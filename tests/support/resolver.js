const resolveWorklets = require("react-native-worklets/jest/resolver");

/** Like Metro, loads Gesture Handler's source: Babel cannot find the worklets in its compiled build. */
module.exports = function resolveModule(request, options) {
  if (!request.startsWith("react-native-gesture-handler")) return resolveWorklets(request, options);
  return options.defaultResolver(request, {
    ...options,
    packageFilter: (manifest) => ({ ...manifest, main: manifest["react-native"] }),
  });
};
