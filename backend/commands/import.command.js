import fs from 'node:fs';
import path from 'node:path';
import { Argument } from 'commander';
import { importFile } from '../services/imports/index.js';
import { IMPORT_KINDS } from '../services/imports/kinds.js';
import { OperatorError } from '../utils/errors.js';
import { describeProblem } from '../utils/fileProblems.js';
import { runCommand } from './runCommand.js';

export async function perform(options, report) {
  let shown;
  function onProgress({ stage, percent }) {
    const line = `${stage} ${percent - (percent % 25)}%`;
    if (line !== shown && stage !== 'waiting') report((shown = line));
  }
  try {
    const result = await importFile({ ...options, path: options.file, onProgress });
    for (const line of IMPORT_KINDS[options.kind].describe(result)) report(line);
    for (const { message } of result.warnings) report(message);
    report(options.dryRun ? 'This was a dry run: nothing was changed.' : 'Imported.');
  } catch (error) {
    if (error.path === options.file) throw new OperatorError(`${options.file} could not be read (${error.code}).`);
    if (!error.details?.errors) throw error;
    throw new OperatorError(['Nothing was imported.', ...error.details.errors.map(describeProblem)].join('\n'));
  }
}

function start(kind, file, options) {
  if (!fs.statSync(file, { throwIfNoEntry: false })?.isFile()) throw new OperatorError(`There is no file ${file}.`);
  const { fields } = IMPORT_KINDS[kind].options;
  const foreign = ['name', 'week'].find((option) => options[option] && !fields[option]);
  if (foreign) throw new OperatorError(`An import of ${kind} takes no --${foreign}.`);
  if (fields.name && !options.name) throw new OperatorError('Give the feed a name, such as --name buses.');
  return runCommand('import', { kind, file: path.resolve(file), ...options });
}

export const register = (program) =>
  program
    .command('import')
    .description('import a file, all or nothing')
    .addArgument(new Argument('<section>', 'what the file holds').choices(Object.keys(IMPORT_KINDS)))
    .argument(
      '<file>',
      Object.entries(IMPORT_KINDS)
        .map(([kind, { from }]) => `${kind}: ${from}`)
        .join('; '),
    )
    .option('--dry-run', 'show what would change, and change nothing')
    .option('--name <name>', 'transit: the name of the feed to add or replace')
    .option('--week <date>', 'transit: the Sunday of the week to take, as YYYY-MM-DD')
    .action(start);
