/** The component of each screen in screens/editor/permits.js, by name. Their strings are added here, with `addStrings`. */
export default {};
