/** Nothing to do on a phone, which has no tabs. See otherTabs.web.js. */
export function followOtherTabs() {}
