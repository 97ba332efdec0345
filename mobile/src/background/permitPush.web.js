// A browser gets no pushes.
export function listenForPermitPush() {}
