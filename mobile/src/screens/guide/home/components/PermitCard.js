export const PermitCard = () => null;
