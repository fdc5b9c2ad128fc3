// The same steps on the real server and on the fake with its echo socket, so that the two can't drift apart.
import { bindRoutes } from '@lukoshko/client';
import { plusMonths, shopRoutes } from '@lukoshko/core';
import { notify } from '@lukoshko/server/api/notices/notify';
import { randomUUID } from 'node:crypto';
import { afterAll, expect, test, vi } from 'vitest';
import { fakeShop } from '../fake';
import { addCommunityRoom, goOnline, sayOnce, uploadPhoto } from '../support/chat';
import { outcome } from '../support/outcomes';
import { addEmployee, addShopper } from '../support/people';
import { openShop } from '../support/shop';

const shop = await openShop();
afterAll(shop.close);

async function realWorld() {
  const { api, socket } = await goOnline(await addShopper(shop));
  const roles = { support: 'support', doctor: 'doctor' };
  return {
    api,
    socket,
    addRoom: (fields) => addCommunityRoom(shop, fields),
    say: async (room, name, text) =>
      sayOnce(
        await (roles[room.kind] ? addEmployee(shop, roles[room.kind], { name }) : addShopper(shop, { name })),
        room,
        text,
      ),
    async hide(id) {
      for (const name of ['Раз', 'Два', 'Три'])
        await (await addShopper(shop, { name })).api.reportMessage({ params: { id } });
    },
    notify: async (notice) => notify(shop, shop.db, [(await api.getMe()).id], notice),
  };
}

async function fakeWorld() {
  const { state, services } = fakeShop();
  const { connection, socket } = services(true);
  socket.start();
  await vi.waitUntil(socket.isOpen);
  return { ...state, api: bindRoutes(shopRoutes, connection.send), socket, say: (...said) => state.say(...said).id };
}

/** Plays the steps, and returns every answer and every frame about a message. */
async function play({ api, socket, addRoom, say, hide, notify }) {
  const [answers, frames] = [[], []];
  socket.subscribe((frame) => ['message', 'report'].includes(frame.type) && frames.push(frame));
  const note = async (call) => answers[answers.push(await call) - 1];
  const heard = (id) => vi.waitUntil(() => frames.some(({ message }) => message.id === id), { timeout: 20_000 });
  const at = ({ id }, query = {}) => ({ params: { id }, query });

  await notify({ kind: 'bonus', title: 'Бонусы пришли', body: '+50', link: '/card' });
  const { items: inbox } = await note(api.listNotices());
  await api.markNoticesRead({ body: { upTo: inbox[0].seq } });
  await note(api.listNotices());

  await addRoom({ title: 'Игры' });
  const babies = await addRoom({ title: 'Первый год', ageMinMonths: 0, ageMaxMonths: 11 });
  const child = await api.addChild({ body: { name: 'Маша', birthDate: plusMonths(shop.today(), -6) } });
  const doctor = await note(api.openRoom({ body: { kind: 'doctor', childId: child.id } }));
  const support = await note(api.openRoom({ body: { kind: 'support' } }));
  await note(api.openRoom({ body: { kind: 'support' } }));

  const question = { roomId: support.id, clientId: 'first', text: ' Где заказ? ' };
  await note(socket.send(question));
  await note(socket.send(question));
  await note(socket.send({ roomId: doctor.id, clientId: 'photo', text: '', photoUrl: await uploadPhoto({ api }) }));
  for (const fault of [{ text: '' }, { roomId: randomUUID() }, { photoUrl: `/uploads/${randomUUID()}` }])
    await note(outcome(socket.send({ ...question, clientId: 'faulty', ...fault })));
  await say(support, 'Ольга', 'Уже в пути');
  await say(doctor, 'Ирина', 'Это не опасно');
  const { nextCursor: cursor } = await note(api.listMessages(at(support, { limit: 1 })));
  await note(api.listMessages(at(support, { cursor })));
  await note(api.listRooms());

  await api.markRoomRead({ ...at(babies), body: { seq: 0 } });
  const mine = await socket.send({ roomId: babies.id, clientId: 'public', text: 'Звоните: 89001234567' });
  await note(outcome(api.reportMessage(at({ id: mine }))));
  const advert = await say(babies, 'Вера', 'Купите слона');
  await heard(advert);
  await note(api.getRoom(at(babies)));
  await api.reportMessage(at({ id: advert }));
  await hide(advert);
  await vi.waitUntil(() => frames.at(-1).type === 'report', { timeout: 20_000 });
  const { items: changed } = await note(api.listRoomChanges(at(babies, { cursor: '2' })));

  await api.blockPerson(at({ id: changed[0].senderId }));
  await note(Promise.all([api.listBlocked(), api.listMessages(at(babies))]));
  await api.unblockPerson(at({ id: changed[0].senderId }));
  await api.markRoomRead({ ...at(support), body: { seq: 2 } });
  await note(Promise.all([api.listBlocked(), api.listRooms()]));
  socket.stop();
  return { answers, frames };
}

/** Numbers the ids in the order of their first use, and blanks the times. */
function comparable(record) {
  const ids = new Map();
  const text = JSON.stringify(record)
    .replace(/\w{8}(-\w{4}){3}-\w{12}/g, (id) => ids.get(id) ?? ids.set(id, `id${ids.size}`).get(id))
    .replace(/\d{4}-\d\d-\d\dT[\d:.]+Z/g, 'a moment');
  return JSON.parse(text);
}

test('the fake and its echo socket answer as the real server does', async () => {
  const real = comparable(await play(await realWorld()));
  expect(real.frames).toHaveLength(7);
  expect(comparable(await play(await fakeWorld()))).toEqual(real);
});
