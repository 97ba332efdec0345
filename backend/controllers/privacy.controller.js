import { cancelDeletion, requestDeletion } from '../services/deletion.service.js';
import { exportPersonalData } from '../services/personalData.service.js';

export const exportData = ({ user }) => exportPersonalData(user);
export const askForDeletion = ({ user }) => requestDeletion(user.id);
export const keepAccount = ({ user }) => cancelDeletion(user.id);
