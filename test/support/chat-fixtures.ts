import { photoIdOf } from '@lukoshko/core';
import { onTestFinished } from 'vitest';
import { goOnline } from './chat';
import { addEmployee, addShopper } from './people';

/** Chat helpers bound to `shop`. Sockets that they open are closed when the current test ends. */
export function createChatFixtures(shop) {
  async function online(person) {
    const talker = await goOnline(await person);
    onTestFinished(talker.socket.stop);
    return talker;
  }
  const parent = (name = 'Анна') => online(addShopper(shop, { name, address: null }));
  const employee = (role, name = undefined) => online(addEmployee(shop, role, { name }));

  const at = (record) => ({ params: { id: record.id ?? record } });
  const history = async (who, room) => (await who.api.listMessages({ ...at(room), query: {} })).items;
  const texts = async (who, room) => (await history(who, room)).map(({ text }) => text);
  const storedFile = (photoUrl) => shop.files.read(`chat/${photoIdOf(photoUrl)}.webp`);
  const audited = (action, id) =>
    shop.sql('select details from audit_log where action = $1 and subject_id = $2', [action, id]);

  async function fetchPhoto(who, photoUrl) {
    const headers = { authorization: `Bearer ${await who.connection.accessToken()}` };
    const response = await fetch(shop.url + photoUrl, { headers });
    return response.ok ? 'ok' : (await response.json()).reason;
  }

  return { online, parent, employee, at, history, texts, storedFile, audited, fetchPhoto };
}
