import { Interrupted } from '@/lib/pace';
import { addDays } from '@/lib/rules/days';
import { makeWorld } from '@/testing/world';
import { saveNote } from '../adjusting';
import { chooseFolder } from '../outsideFolder';
import { readDashboard } from '../reads/dashboard';
import { keepCopies } from '../upkeep';

async function withFolder() {
  const world = await makeWorld();
  const folder = new Map();
  world.app.outside = {
    fixed: null,
    exists: async () => true,
    add: async (_, file) => (folder.set(file.name, world.textOf(file)), file.name),
    fetch: (name, to) => world.app.files.write(to, [folder.get(name)]),
    remove: async (name) => void folder.delete(name),
  };
  await world.add();
  await chooseFolder(world.app, 'content://folder');
  async function workOn(day) {
    await world.openOn(day);
    await saveNote(world.app, (await world.charges())[0].id, day);
    await keepCopies(world.app);
  }
  const hasFailed = async () => (await readDashboard(world.app, 0)).notices.folderFailed;
  return { world, folder, workOn, hasFailed };
}

test('the folder’s files are thinned like the copies', async () => {
  const { world, folder, workOn } = await withFolder();
  for (let day = 0; day < 60; day += 1) await workOn(addDays('2027-01-06', day));
  expect([folder.size, (await world.copies()).length]).toEqual([11, 11]);
});

test('a file that the folder cut short is a failure, drops no older one, and is sent again', async () => {
  const { world, folder, workOn, hasFailed } = await withFolder();
  await workOn('2027-01-06T10:00');
  const good = new Map(folder);
  jest
    .spyOn(world.app.outside, 'add')
    .mockImplementationOnce(async () => (folder.set('half', '{"format"'), 'half'));
  await workOn('2027-01-06T11:00');
  expect([folder, await hasFailed()]).toEqual([good, true]);
  await keepCopies(world.app);
  expect([[...folder.keys()], await hasFailed()]).toEqual([['payments-2027-01-06-110000.json'], false]);
});

test('work that is called off is not blamed on the folder', async () => {
  const { world, folder, hasFailed } = await withFolder();
  const pause = async () => {
    if (folder.size > 0) throw new Interrupted();
  };
  await expect(keepCopies(world.app, { pause })).rejects.toBeInstanceOf(Interrupted);
  expect([folder.size, await hasFailed()]).toEqual([0, false]);
});
