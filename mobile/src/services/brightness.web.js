// A browser cannot set the screen's brightness.
export const holdBright = () => () => {};
