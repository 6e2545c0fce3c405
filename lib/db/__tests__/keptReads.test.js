import { makeWorld } from '@/testing/world';
import { getProfile } from '../singletons';

test('settings are read once, again after any write to them, and never from a transaction that was rolled back', async () => {
  const { app, connection } = await makeWorld({ name: 'Oak' });
  const name = async () => (await app.db.read(getProfile)).name;
  const rename = (sql, to) => sql.run('UPDATE business_profile SET name = ?', [to]);
  await name();
  connection.onStatement = jest.fn();
  expect([await name(), connection.onStatement.mock.calls]).toEqual(['Oak', []]);

  await app.db.write((sql) => rename(sql, 'Ash'));
  expect(await name()).toBe('Ash');

  const failing = app.db.write(async (sql) => {
    await rename(sql, 'Elm');
    throw new Error((await getProfile(sql)).name);
  });
  await expect(failing).rejects.toThrow('Elm');
  expect(await name()).toBe('Ash');
});
