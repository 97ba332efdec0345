import { DataTypes } from 'sequelize';
import { defineModel } from '../database/models.js';
import { synced, TEXT } from './columns.js';

export const TransitPart = defineModel(
  'transit_parts',
  synced({ id: { type: TEXT, primaryKey: true }, feed: TEXT, data: DataTypes.JSON }),
);
