import { DataTypes, Model } from 'sequelize';
import { sequelize } from './connection.js';

const definitions = [];

/** A model on a table that a migration made. Columns that the model does not name never reach JSON. */
export function defineModel(tableName, attributes, hooks) {
  const model = class extends Model {};
  const define = () => {
    model.init(attributes, { sequelize, tableName, modelName: tableName, timestamps: false, hooks: { ...hooks } });
    // Triggers fill `version` and `updated_at`.
    model.beforeUpdate((_, options) => {
      options.returning = true;
    });
  };
  definitions.push(define);
  if (sequelize) define();
  return model;
}

/** Binds every model to the database that has just been opened. */
export const initModels = () => definitions.forEach((define) => define());

export const columnsOf = (model, prefix = '') =>
  Object.entries(model.getAttributes())
    .filter(([, { type }]) => !(type instanceof DataTypes.VIRTUAL))
    .map(([name]) => `${prefix}"${name}"`);
