import { assert, asyncProperty, constantFrom } from 'fast-check';
import { savedItems } from '../../test/arbitraries';
import { anItem, aPhotoUri, exportOf } from '../../test/builders';
import { filesUnder } from '../../test/standIns/memoryFiles';
import {
  aBackup,
  aRunningPhone,
  importBackup,
  importText,
  type RunningPhone,
} from '../../test/transfers';
import type { Item } from '../domain/item/item';
import { IMPORT_MODES, type ImportMode } from '../domain/transfer/planImport';
import type { SqlCommand } from '../services/types';

/** Counts every file operation and every SQL statement as a step, and fails the given one. */
function failAtStep(
  { services: { files, archives }, database }: RunningPhone,
  failingStep: number,
) {
  let stepsTaken = 0;
  const nextStepFails = () => (stepsTaken += 1) === failingStep;

  function asStep<Args extends unknown[], Result>(operation: (...args: Args) => Promise<Result>) {
    return (...args: Args) =>
      nextStepFails() ? Promise.reject(new Error('No space left')) : operation(...args);
  }
  archives.list = asStep(archives.list);
  archives.unzip = asStep(archives.unzip);
  archives.zip = asStep(archives.zip);
  files.readText = asStep(files.readText);
  files.writeText = asStep(files.writeText);
  files.list = asStep(files.list);
  files.copy = asStep(files.copy);
  files.move = asStep(files.move);

  const { executeBatch } = database;
  const brokenStatement: SqlCommand = ['DELETE FROM no_such_table'];
  database.executeBatch = (commands) =>
    executeBatch(commands.map((command) => (nextStepFails() ? brokenStatement : command)));
}

const everythingOn = async (phone: RunningPhone) => ({
  stored: await phone.storedData(),
  shown: phone.inventory.state.getState(),
  files: filesUnder(phone.disk, 'documents'),
});

/** What is on the phone after an import that fails at its first step, at its second, and so on. */
async function afterEachFailure(own: Item[], backup: Uint8Array, mode: ImportMode) {
  const outcomes = [];
  for (let step = 1; ; step += 1) {
    const phone = await aRunningPhone(own);
    failAtStep(phone, step);
    const [{ status }] = await Promise.allSettled([importBackup(phone, backup, mode)]);
    if (status === 'fulfilled') return outcomes;
    outcomes.push(await everythingOn(phone));
  }
}

test('a failure at any step of an import changes nothing', () =>
  assert(
    asyncProperty(
      savedItems,
      savedItems,
      constantFrom(...IMPORT_MODES),
      async (own, incoming, mode) => {
        const before = await everythingOn(await aRunningPhone(own));
        const outcomes = await afterEachFailure(own, await aBackup(incoming), mode);

        expect(new Set(outcomes.map((outcome) => JSON.stringify(outcome)))).toEqual(
          new Set([JSON.stringify(before)]),
        );
      },
    ),
    { numRuns: 8 },
  ));

test('without a copy to go back to, nothing is imported', async () => {
  const phone = await aRunningPhone();
  jest.spyOn(phone.services.archives, 'zip').mockRejectedValue(new Error('No space left'));
  await Promise.allSettled([importText(phone, exportOf([anItem()]), 'merge')]);

  expect(await phone.storedItems()).toEqual([]);
});

test('a sweep in the middle of an import spares the photos that it has copied', async () => {
  const photoUris = [aPhotoUri(), aPhotoUri()];
  const phone = await aRunningPhone();
  const { copy } = phone.services.files;
  phone.services.files.copy = async (from, to) => {
    await copy(from, to);
    void phone.inventory.sweepPhotos();
  };
  await importBackup(
    phone,
    await aBackup(photoUris.map((photoUri) => anItem({ photoUri }))),
    'merge',
  );
  await phone.inventory.sweepPhotos();

  expect(phone.photos()).toEqual(photoUris);
});
