// The release web build's twin of src/i18n/stringTables.js. `subset` is from scripts/subsetStrings.js.
export const stringTables = (subset) => ({
  launchTables: () => subset,
  homeTables: () => [],
  laterTables: async () => (await import('../src/i18n/strings')).VISITOR_STRINGS,
});
