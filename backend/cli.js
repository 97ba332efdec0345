#!/usr/bin/env node
import { program } from 'commander';
import dotenv from 'dotenv';
import { ApiError, OperatorError } from './utils/errors.js';
import { loadModules } from './utils/loadModules.js';

dotenv.config({ quiet: true });
program.name('visitor-companion');
for (const { exports } of await loadModules('commands', '.command.js')) exports.register(program);

try {
  await program.parseAsync();
} catch (error) {
  console.error(error instanceof OperatorError || error instanceof ApiError ? error.message : error);
  process.exit(1);
}
