import { EventEmitter } from 'node:events';
import { afterCommit } from '#backend/database/queries.js';

/** Emits 'queued' when this process has committed a message. Other processes find it at their next look. */
export const queueEvents = new EventEmitter();

export const wakeSender = () => afterCommit(() => queueEvents.emit('queued'));
