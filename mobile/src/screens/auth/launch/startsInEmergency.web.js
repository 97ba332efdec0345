/** Whether the address is the Emergency screen's, or its button was pressed on the page before the app arrived. */
export const startsInEmergency = () =>
  /^\/emergency\/?$/.test(window.location.pathname) || Boolean(document.querySelector('#launch details[open]'));
