import { EventEmitter } from 'node:events';
import { afterCommit } from '#backend/database/connection.js';

/** Emits 'queued' when this process has committed a message. Other processes find it at their next look. */
export const queueEvents = new EventEmitter();

export const wakeSender = () => afterCommit(() => queueEvents.emit('queued'));
