import { settings } from '../config/settings.js';
import { checkHealth } from '../services/health.service.js';

export const health = () => checkHealth();
export const operator = () => ({ name: settings.operatorName });
