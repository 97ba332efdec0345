export const LatestUpdates = () => null;
