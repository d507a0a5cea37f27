import { anItem, edited } from '../../test/builders';
import { aPhone } from '../../test/phone';
import { aRunningPhone, backupOf, importBackup, type RunningPhone } from '../../test/transfers';
import type { SqlCommand } from '../services/types';

const shared = anItem({ photoUri: 'photos/shared.jpg' });
const ownItems = [shared, anItem({ photoUri: 'photos/own.jpg' })];
const incomingItems = [
  edited(shared, { photoUri: 'photos/newer.jpg' }),
  anItem({ photoUri: 'photos/new.jpg' }),
  anItem(),
];

/** Counts every file operation and every SQL statement as a step, and fails the given one. */
function failAtStep(
  { services: { files, archives }, database }: RunningPhone,
  failingStep: number,
) {
  const steps = { taken: 0 };
  const nextStepFails = () => (steps.taken += 1) === failingStep;

  function asStep<Args extends unknown[], Result>(operation: (...args: Args) => Promise<Result>) {
    return (...args: Args) =>
      nextStepFails() ? Promise.reject(new Error('No space left')) : operation(...args);
  }
  archives.list = asStep(archives.list);
  archives.unzip = asStep(archives.unzip);
  files.readText = asStep(files.readText);
  files.list = asStep(files.list);
  files.copy = asStep(files.copy);

  const { executeBatch } = database;
  const brokenStatement: SqlCommand = ['DELETE FROM no_such_table'];
  database.executeBatch = (commands) =>
    executeBatch(commands.map((command) => (nextStepFails() ? brokenStatement : command)));
  return steps;
}

test.each(['merge', 'replace'] as const)(
  'a failure at any step of %s leaves the old data whole',
  async (mode) => {
    const backup = await backupOf(await aPhone(incomingItems));
    const healthyPhone = await aRunningPhone(ownItems);
    const steps = failAtStep(healthyPhone, Infinity);
    await importBackup(healthyPhone, backup, mode);
    expect(steps.taken).toBeGreaterThan(8);

    for (let step = 1; step <= steps.taken; step += 1) {
      const phone = await aRunningPhone(ownItems);
      failAtStep(phone, step);
      await expect(importBackup(phone, backup, mode)).rejects.toThrow();

      expect(await phone.itemsWithPhotoContents()).toEqual(ownItems);
      expect(phone.inventory.state.getState().items).toEqual(ownItems);
      expect(phone.photoFiles()).toEqual(['shared.jpg', 'own.jpg']);
    }
  },
);

test('a sweep in the middle of an import spares the photos that it has copied', async () => {
  const phone = await aRunningPhone();
  const { copy } = phone.services.files;
  phone.services.files.copy = async (from, to) => {
    await copy(from, to);
    void phone.inventory.sweepPhotos();
  };
  await importBackup(phone, await backupOf(await aPhone(incomingItems)), 'merge');
  await phone.inventory.sweepPhotos();

  expect(await phone.itemsWithPhotoContents()).toEqual(incomingItems);
});
