import fs from 'node:fs';
import path from 'node:path';
import { Argument } from 'commander';
import { IMPORT_SECTIONS } from '#rules/content/imports.js';
import { importContent } from '../services/imports/index.js';
import { importTransit } from '../services/transitImport.service.js';
import { OperatorError } from '../utils/errors.js';
import { describeProblem } from '../utils/fileProblems.js';
import { runCommand } from './runCommand.js';

const counts = (numbers, names) => names.map((name) => `${numbers[name]} ${name}`).join(', ');

async function importRecords({ section, file, dryRun }, report) {
  const result = await importContent({ section, path: file, dryRun });
  if (dryRun) {
    for (const { name } of result.preview.added) report(`+ ${name}`);
    for (const { name, changes } of result.preview.changed) {
      const described = changes.map(
        ({ column, from, to }) => `${column} ${JSON.stringify(from)} → ${JSON.stringify(to)}`,
      );
      report(`~ ${name}: ${described.join(', ')}`);
    }
  }
  report(`${section}: ${counts(result, ['added', 'changed', 'unchanged'])}`);
  return result;
}

async function importFeed({ file, name, week, dryRun }, report) {
  let shown;
  function onProgress({ stage, percent }) {
    const line = `${stage} ${percent - (percent % 25)}%`;
    if (line !== shown && stage !== 'waiting') report((shown = line));
  }
  const result = await importTransit({ path: file, name, week, dryRun, onProgress });
  for (const part of ['stops', 'lines'])
    report(`${part}: ${counts(result[part], ['total', 'added', 'changed', 'removed'])}`);
  for (const [type, { date, trips }] of Object.entries(result.days)) report(`${type} (${date}): ${trips} trips`);
  if (result.unchanged) report(`The feed "${result.name}" is the same already.`);
  return result;
}

export async function perform(options, report) {
  try {
    const { warnings } = await (options.section === 'transit' ? importFeed : importRecords)(options, report);
    for (const { message } of warnings) report(message);
    report(options.dryRun ? 'This was a dry run: nothing was changed.' : 'Imported.');
  } catch (error) {
    if (error.path === options.file) throw new OperatorError(`${options.file} could not be read (${error.code}).`);
    if (!error.details?.errors) throw error;
    throw new OperatorError(['Nothing was imported.', ...error.details.errors.map(describeProblem)].join('\n'));
  }
}

function start(section, file, options) {
  if (!fs.statSync(file, { throwIfNoEntry: false })?.isFile()) throw new OperatorError(`There is no file ${file}.`);
  if (section === 'transit' && !options.name) throw new OperatorError('Give the feed a name, such as --name buses.');
  if (section !== 'transit' && (options.name || options.week))
    throw new OperatorError('--name and --week are for transit only.');
  return runCommand('import', { section, file: path.resolve(file), ...options });
}

export const register = (program) =>
  program
    .command('import')
    .description('import a file, all or nothing')
    .addArgument(new Argument('<section>', 'what the file holds').choices([...IMPORT_SECTIONS, 'transit']))
    .argument('<file>', 'CSV; Overpass JSON for places; a GTFS zip for transit')
    .option('--dry-run', 'show what would change, and change nothing')
    .option('--name <name>', 'transit: the name of the feed to add or replace')
    .option('--week <date>', 'transit: the Sunday of the week to take, as YYYY-MM-DD')
    .action(start);
