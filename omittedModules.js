const path = require('node:path');

/*
 * Metro does not tree-shake, so a library's index file pulls in every feature that it exports.
 * Metro and Jest both load the files below as empty modules, whose exports are undefined.
 * Remove a pattern before using its feature. Patterns match the path after node_modules/.
 */
const OMITTED_MODULE_PATTERNS = [
  // Every view but Calendar. Only these import moment, recyclerlistview and the whole of lodash.
  /^react-native-calendars\/src\/(agenda|calendar-list|expandableCalendar|timeline|timeline-list)\//,

  // The full icon set, which Paper imports for components other than Portal.
  /^@react-native-vector-icons\/material-design-icons\/lib\/module\/static\.js$/,

  // z.locales, z.compile and JSON Schema output. Validation messages come from src/i18n.
  /^zod\/v4\/locales\//,
  /^zod\/v4\/core\/(compile|json-schema-generator|json-schema-processors|to-json-schema)\./,

  // Sentry's feedback form.
  /^@sentry\/react-native\/dist\/js\/feedback\//,
  // Sentry's performance tracing: span attribute names, web metrics and instrumentation.
  /^@sentry\/conventions\//,
  /^@sentry\/browser-utils\/build\/\w+\/metrics\//,
  /^@sentry\/browser\/build\/.+\/(profiling|tracing)\//,
  /^@sentry\/core\/build\/\w+\/tracing\/(ai|workers-ai)\//,
  /^@sentry\/react\/build\/\w+\/(reactrouter|tanstackrouter)/,
  /^@sentry\/react-native\/dist\/js\/tracing\/(integrations\/|expo|reactnative|reactnavigation|timetodisplay)/,
];

/** `filePath` is the absolute path that an import resolved to. */
function isOmittedModule(filePath) {
  const packagePath = filePath
    .replaceAll(path.sep, '/')
    .split('/node_modules/')
    .at(-1);
  return OMITTED_MODULE_PATTERNS.some(pattern => pattern.test(packagePath));
}

module.exports = { isOmittedModule };
