import {mkdir, readFile, writeFile} from 'node:fs/promises';
import path from 'node:path';
import {expect} from '@playwright/test';
import {createDataSetName, DataSet} from './server';

const SEED_TIMEOUT_MS = 240_000;

// Workers inherit the name from the main process, which loads this module first.
process.env.E2E_SEED_TEMPLATE ??= createDataSetName();
const template = new DataSet({DEV_SEED: 'true'}, process.env.E2E_SEED_TEMPLATE);

/**
 * Resolves to the name of the run's seeded database. The first worker to create
 * the status file in `outputDirectory` seeds it, and the others wait.
 */
export const prepareSeedTemplate = async (outputDirectory: string) => {
  const statusPath = path.join(outputDirectory, `${template.name}.status`);
  await mkdir(outputDirectory, {recursive: true});
  const isFirstWorker = await writeFile(statusPath, '', {flag: 'wx'}).then(
    () => true,
    () => false,
  );
  if (isFirstWorker) {
    const status = await template
      .runCommand('prepare')
      .then(() => 'ready', String);
    await writeFile(statusPath, status);
  }
  const readStatus = () => readFile(statusPath, 'utf8');
  await expect.poll(readStatus, {timeout: SEED_TIMEOUT_MS}).not.toBe('');
  expect(await readStatus(), 'status of the seed').toBe('ready');
  return template.name;
};

export const dropSeedTemplate = () => template.runCommand('drop');
