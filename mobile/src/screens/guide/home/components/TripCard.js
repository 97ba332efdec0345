export const TripCard = () => null;
