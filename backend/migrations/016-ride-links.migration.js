export const sql = `
  -- An installed 1.0.0 app opens a template as it stands, and a URL cannot hold raw brackets.
  UPDATE ride_providers SET deep_link_template = replace(replace(deep_link_template, '[', '%5B'), ']', '%5D')
    WHERE deep_link_template ~ '[][]';
`;
