// Column types for models. Defaults and constraints are set in the migrations alone.
import { DataTypes } from 'sequelize';

export const {
  BLOB,
  BOOLEAN,
  DATE: INSTANT,
  DATEONLY: DATE,
  DECIMAL,
  DOUBLE,
  INTEGER,
  JSONB,
  TEXT,
  UUID,
  VIRTUAL,
} = DataTypes;
export const TEXTS = DataTypes.ARRAY(TEXT);
export const UUIDS = DataTypes.ARRAY(UUID);

export const withId = (columns) => ({
  id: { type: UUID, primaryKey: true, defaultValue: DataTypes.UUIDV4 },
  ...columns,
});

/** The columns of a table that `sync_table` was called on. */
export const synced = (columns) => withId({ ...columns, version: INTEGER, updated_at: INSTANT });
