export function keepPermitCopies() {}
