export const sql = `
  DROP FUNCTION count_permits, tally_permits CASCADE;
  DROP TABLE permit_tallies;
`;
