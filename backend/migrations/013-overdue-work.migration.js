export const sql = `
  ALTER TABLE queued_mail ADD stuck boolean NOT NULL DEFAULT false;
  ALTER TABLE job_runs ADD succeeded_at timestamptz NOT NULL DEFAULT now();
`;
