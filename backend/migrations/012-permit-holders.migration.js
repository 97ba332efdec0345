// Not unique: stored applications may share a number already, and an editor may confirm that two share a file.
export const sql = `
  CREATE FUNCTION plain_number(typed text) RETURNS text LANGUAGE sql IMMUTABLE RETURN upper(translate(typed, ' -/.', ''));
  CREATE INDEX ON permit_applications (plain_number(permit_number));
  CREATE INDEX ON permit_applications (permit_pdf_sha256) WHERE permit_pdf_sha256 IS NOT NULL;
`;
