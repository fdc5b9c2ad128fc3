import { MINUTE, photoIdOf, plusMonths } from '@lukoshko/core';
import { eraseChatsOf } from '@lukoshko/server/api/chat/erase';
import { transaction } from '@lukoshko/server/db/database';
import { randomUUID } from 'node:crypto';
import sharp from 'sharp';
import { afterAll, describe, expect, onTestFinished, test } from 'vitest';
import { addCommunityRoom, doctorRoomOf, goOnline, plainPhoto, supportRoomOf, uploadPhoto } from '../support/chat';
import { outcome } from '../support/outcomes';
import { addEmployee, addShopper } from '../support/people';
import { openShop } from '../support/shop';

const shop = await openShop();
afterAll(shop.close);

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

describe('a support room', () => {
  test('carries a question to staff and a named reply back, with a count and one notice', async () => {
    const [anna, olga] = [await parent(), await employee('support', 'Ольга')];
    const room = await supportRoomOf(anna);
    expect((await supportRoomOf(anna)).id).toBe(room.id);

    const id = await anna.say(room, '  Где мой заказ?  ');
    expect((await olga.heard('message')).message).toMatchObject({ id, text: 'Где мой заказ?', senderRole: 'user' });
    await olga.say(room, 'Смотрю');
    await olga.say(room, 'Уже в пути');
    const { message } = await anna.heard('message', (frame) => frame.message.text === 'Уже в пути');
    expect(message).toMatchObject({ senderName: 'Ольга', senderRole: 'agent', status: 'sent' });
    expect(await anna.api.getRoom(at(room))).toMatchObject({ unread: 2, lastMessage: message });
    expect(await anna.api.listNotices()).toMatchObject({
      unread: 1,
      items: [{ kind: 'chat', body: 'Уже в пути', link: `/chat/${room.id}` }],
    });

    await anna.api.markRoomRead({ ...at(room), body: { seq: message.seq } });
    expect((await anna.api.getRoom(at(room))).unread).toBe(0);
    expect((await anna.api.listNotices()).unread).toBe(0);
  });

  test('stores one message for a repeated clientId, even from two sockets at once', async () => {
    const anna = await parent();
    const [tablet, room] = [await online(anna), await supportRoomOf(anna)];
    const ids = await Promise.all([anna, tablet, anna].map((who) => who.say(room, 'Привет', { clientId: 'same' })));
    expect(new Set(ids).size).toBe(1);
    expect(await texts(anna, room)).toEqual(['Привет']);
  });

  test('pages its history without a shift when new messages come', async () => {
    const anna = await parent();
    const room = await supportRoomOf(anna);
    await Promise.all(['1', '2', '3'].map((text) => anna.say(room, text)));
    const first = await anna.api.listMessages({ ...at(room), query: { limit: 2 } });
    await anna.say(room, '4');
    const second = await anna.api.listMessages({ ...at(room), query: { limit: 2, cursor: first.nextCursor } });
    expect([...first.items, ...second.items].map(({ text }) => text)).toEqual(['3', '2', '1']);
    for (const list of [anna.api.listMessages, anna.api.listRoomChanges]) {
      expect(await outcome(list({ ...at(room), query: { cursor: 'x' } }))).toBe('invalid_input');
      expect(await outcome(list({ ...at(room), query: { cursor: '9'.repeat(15) } }))).toBe('ok');
    }
  });

  test('waits in the console, longest first, until it is answered or closed', async () => {
    const [anna, vera, olga] = [await parent(), await parent('Вера'), await employee('support', 'Ольга')];
    const [first, second] = [await supportRoomOf(anna), await supportRoomOf(vera)];
    const listed = async (list) =>
      (await olga.api.listConversations({ query: { list } })).items
        .filter(({ id }) => id === first.id || id === second.id)
        .map(({ parentName }) => parentName);
    expect([await listed('open'), await listed('closed')]).toEqual([[], []]);

    await anna.say(first, 'Вопрос');
    shop.clock.advance(MINUTE);
    await vera.say(second, 'Вопрос');
    await anna.say(first, 'Ау!');
    expect(await listed('open')).toEqual(['Анна', 'Вера']);
    await olga.say(first, 'Ответ');
    expect([await listed('open'), await listed('mine')]).toEqual([['Вера', 'Анна'], ['Анна']]);

    await olga.api.closeConversation(at(first));
    await olga.heard('room', ({ roomId }) => roomId === first.id);
    expect(await listed('closed')).toEqual(['Анна']);
    await anna.say(first, 'Ещё вопрос');
    expect(await olga.api.getConversation(at(first))).toMatchObject({ open: true, assigneeId: null });
    expect(await olga.api.getConversationCustomer(at(first))).toMatchObject({
      phone: anna.phone,
      card: { balance: 0 },
    });
  });
});

describe('a doctor room', () => {
  test('is refused, with its photos and notes, to a relative, another parent and all staff but doctors', async () => {
    const [anna, granny, stranger] = [await parent(), await parent('Бабушка'), await parent('Вера')];
    const [doctor, agent, admin] = [await employee('doctor'), await employee('support'), await employee('admin')];
    await shop.sql('update profiles set family_id = $1 where id = $2', [(await anna.api.getMe()).familyId, granny.id]);
    const room = await doctorRoomOf(anna, { healthNotes: 'Аллергия на молоко' });
    const photoUrl = await uploadPhoto(anna);
    const messageId = await anna.say(room, 'Сыпь на щеках', { photoUrl });
    await doctor.say(room, 'Похоже на диатез');

    for (const member of [anna, doctor]) {
      expect(await texts(member, room)).toEqual(['Похоже на диатез', 'Сыпь на щеках']);
      expect(await fetchPhoto(member, photoUrl)).toBe('ok');
    }
    // Frames leave in order, so whoever has heard this one would have heard those before it.
    await anna.say(await addCommunityRoom(shop), 'Всем привет');
    for (const other of [granny, stranger, agent, admin]) {
      const tries = [
        history(other, room),
        other.api.listRoomChanges({ ...at(room), query: {} }),
        other.api.getRoom(at(room)),
        other.api.getConversation(at(room)),
        other.api.getConversationChild(at(room)),
        other.api.getConversationCustomer(at(room)),
        other.api.takeConversation(at(room)),
        other.api.reportMessage(at(messageId)),
        other.api.judgeMessage({ ...at(messageId), body: { verdict: 'removed' } }),
        other.say(room, 'Можно к вам?'),
      ];
      expect(new Set(await Promise.all(tries.map(outcome)))).toEqual(new Set(['forbidden']));
      expect(await fetchPhoto(other, photoUrl)).toBe('forbidden');
      await other.heard('message');
      const lists = other.role ? [other.api.listConversations()] : [other.api.listRooms(), other.api.listChildren()];
      expect(JSON.stringify([other.frames, await Promise.all(lists)])).not.toMatch(/Сыпь|диатез|Аллергия/);
    }
    const body = { kind: 'doctor', childId: room.childId };
    expect(await outcome(granny.api.openRoom({ body }))).toBe('forbidden');
    expect(await outcome(stranger.api.openRoom({ body }))).toBe('not_found');
    expect((await anna.api.listNotices()).items).toMatchObject([{ body: 'Откройте чат, чтобы прочитать ответ' }]);
  });

  test('shows a doctor the child, records each reading, and shows her nothing else', async () => {
    const [anna, doctor] = [await parent(), await employee('doctor')];
    const room = await doctorRoomOf(anna, { birthDate: plusMonths(shop.today(), -10), healthNotes: 'Аллергия' });
    expect(room.title).toBe('Педиатр · Маша');
    await doctor.api.getConversationChild(at(room));
    expect(await doctor.api.getConversationChild(at(room))).toMatchObject({ ageMonths: 10, healthNotes: 'Аллергия' });
    expect(await audited('health_notes_read', room.childId)).toHaveLength(2);
    for (const other of [await supportRoomOf(anna), await addCommunityRoom(shop)])
      expect(await outcome(history(doctor, other))).toBe('forbidden');
  });

  test.each(['child', 'person'])("goes with its %s, and so do everyone's photos in it", async (what) => {
    const [anna, doctor] = [await parent(), await employee('doctor')];
    const room = await doctorRoomOf(anna);
    const photos = [await uploadPhoto(anna), await uploadPhoto(doctor)];
    await anna.say(room, '', { photoUrl: photos[0] });
    await doctor.say(room, '', { photoUrl: photos[1] });

    if (what === 'child') await anna.api.removeChild(at(room.childId));
    else await transaction(shop.db, (tx) => eraseChatsOf(shop, tx, anna.id));
    await shop.jobs.drain(shop);
    expect(await Promise.all(photos.map(storedFile))).toEqual([null, null]);
    expect(await outcome(history(doctor, room))).toBe('not_found');
    expect((await anna.api.listNotices()).items).toEqual([]);
  });
});

describe('a community room', () => {
  test("comes first when it fits a child's age, and is gone once archived", async () => {
    const teens = await addCommunityRoom(shop, { title: 'Подростки', ageMinMonths: 132 });
    const babies = await addCommunityRoom(shop, { title: 'Первый год', ageMinMonths: 0, ageMaxMonths: 11 });
    const [anna, manager] = [await parent(), await employee('manager')];
    await anna.api.addChild({ body: { name: 'Маша', birthDate: plusMonths(shop.today(), -10) } });
    const { items } = await anna.api.listRooms();
    expect([items[0], items.at(-1)]).toMatchObject([
      { id: babies.id, fits: true },
      { id: teens.id, fits: false },
    ]);

    await manager.api.updateCommunityRoom({ ...at(babies), body: { ...babies, archived: true } });
    expect((await anna.api.listRooms()).items.map(({ id }) => id)).not.toContain(babies.id);
    expect(await outcome(anna.say(babies, 'Есть кто?'))).toBe('not_found');
    expect((await manager.api.listCommunityRooms({ query: { q: 'пЕрвый' } })).items).toMatchObject([
      { archived: true },
    ]);
  });

  test('is found by staff with «е» in place of «ё»', async () => {
    const { api } = await addEmployee(shop, 'manager');
    const { id } = await api.createCommunityRoom({ body: { title: 'Ребёнок в поездке' } });
    expect((await api.listCommunityRooms({ query: { q: 'ребенок' } })).items).toMatchObject([{ id }]);
  });

  test('never shows a phone number, in a message or in a name', async () => {
    const [anna, room] = [await parent('Анна 89001234567'), await addCommunityRoom(shop)];
    await anna.say(room, 'Звоните: +7 900 123-45-67');
    const [{ text, senderName }] = await history(anna, room);
    expect(text + senderName).toMatch(/^Звоните\D+Анна\D+$/);
  });

  test('hides a message live after reports by three other people, and a restored one stays', async () => {
    const [author, reader, ...reporters] = await Promise.all(Array.from({ length: 5 }, () => parent()));
    const [agent, room] = [await employee('support'), await addCommunityRoom(shop)];
    const photoUrl = await uploadPhoto(author);
    const id = await author.say(room, 'Спорный совет', { photoUrl });

    expect(await outcome(author.api.reportMessage(at(id)))).toBe('own_message');
    for (const who of [reporters[0], reporters[0], reporters[1]]) await who.api.reportMessage(at(id));
    expect(await texts(reader, room)).toEqual(['Спорный совет']);
    await reporters[2].api.reportMessage(at(id));
    const hidden = { id, hidden: true, text: '', photoUrl: null };
    expect((await reader.heard('report')).message).toMatchObject(hidden);
    expect((await reader.api.listRoomChanges({ ...at(room), query: { cursor: '1' } })).items).toMatchObject([hidden]);
    expect([await fetchPhoto(reader, photoUrl), await fetchPhoto(agent, photoUrl)]).toEqual(['not_found', 'ok']);
    expect((await agent.api.listReportedMessages()).items).toMatchObject([
      { text: 'Спорный совет', reports: 3, photoUrl },
    ]);

    await agent.api.judgeMessage({ ...at(id), body: { verdict: 'restored' } });
    await reader.heard('report', ({ message }) => !message.hidden);
    await reader.api.reportMessage(at(id));
    expect(await texts(reader, room)).toEqual(['Спорный совет']);
    expect((await agent.api.listReportedMessages()).items).toEqual([]);

    await agent.api.judgeMessage({ ...at(id), body: { verdict: 'removed' } });
    await shop.jobs.drain(shop);
    expect(await storedFile(photoUrl)).toBeNull();
    expect(await outcome(agent.api.judgeMessage({ ...at(id), body: { verdict: 'restored' } }))).toBe('message_removed');
    expect(await audited('message_verdict', id)).toHaveLength(2);
  });

  test("keeps a blocked person's messages from the one who blocked her", async () => {
    const [anna, rude, vera] = [await parent(), await parent('Грубиян'), await parent('Вера')];
    const room = await addCommunityRoom(shop);
    await anna.api.markRoomRead({ ...at(room), body: { seq: 0 } });
    expect(await outcome(anna.api.blockPerson(at(rude)))).toBe('not_found');
    await rude.say(room, 'Раз');
    await anna.api.blockPerson(at(rude));
    await rude.say(room, 'Два');
    await vera.say(room, 'Три');

    await anna.heard('message', ({ message }) => message.text === 'Три');
    expect(JSON.stringify(anna.frames)).not.toContain('Два');
    expect([await texts(anna, room), await texts(vera, room)]).toEqual([['Три'], ['Три', 'Два', 'Раз']]);
    expect((await anna.api.getRoom(at(room))).unread).toBe(1);
    expect((await anna.api.listBlocked()).items).toEqual([{ id: rude.id, name: 'Грубиян' }]);
    await anna.api.unblockPerson(at(rude));
    expect(await texts(anna, room)).toHaveLength(3);
  });

  test('is closed to a muted person until her time is up, while support stays open', async () => {
    const [anna, agent, room] = [await parent(), await employee('support'), await addCommunityRoom(shop)];
    expect(await outcome(agent.api.mutePerson({ ...at(randomUUID()), body: { days: 1 } }))).toBe('not_found');
    await agent.api.mutePerson({ ...at(anna), body: { days: 1 } });
    expect(await outcome(anna.say(room, 'Привет'))).toBe('muted');
    expect(await outcome(anna.say(await supportRoomOf(anna), 'За что?'))).toBe('ok');
    expect((await agent.api.listMutes()).items).toMatchObject([{ id: anna.id }]);
    expect(await audited('mute', anna.id)).toEqual([{ details: { days: 1 } }]);
    await shop.advance(24);
    expect(await outcome(anna.say(room, 'Привет'))).toBe('ok');
  });
});

describe('a photo', () => {
  test('is stored upright and without its location', async () => {
    const taken = plainPhoto()
      .withExif({ IFD3: { GPSLatitudeRef: 'N', GPSLatitude: '55/1 47/1 0/1' } })
      .withMetadata({ orientation: 6 });
    const stored = await sharp(await storedFile(await uploadPhoto(await parent(), await taken.toBuffer()))).metadata();
    expect([stored.width, stored.height, stored.exif]).toEqual([400, 600, undefined]);
  });

  test('must be a picture of up to 15 MB', async () => {
    const anna = await parent();
    expect(await outcome(uploadPhoto(anna, Buffer.from('%PDF-1.7')))).toBe('not_a_picture');
    expect(await outcome(uploadPhoto(anna, Buffer.alloc(15 * 1024 * 1024 + 1)))).toBe('too_large');
  });

  test("must be the sender's own upload", async () => {
    const [anna, vera] = [await parent(), await parent('Вера')];
    const [room, hers] = [await supportRoomOf(anna), await uploadPhoto(vera)];
    for (const photoUrl of [hers, `${shop.url}${hers}`, '/uploads/nothing', `/uploads/${randomUUID()}`])
      expect(await outcome(anna.say(room, 'Фото', { photoUrl }))).toBe('photo_unknown');
    expect(await fetchPhoto(anna, hers)).toBe('forbidden');
    expect(await history(anna, room)).toEqual([]);
  });

  test('is swept after a day if it was never sent', async () => {
    const anna = await parent();
    const [sent, unsent] = [await uploadPhoto(anna), await uploadPhoto(anna)];
    await anna.say(await supportRoomOf(anna), '', { photoUrl: sent });
    await shop.advance(25);
    expect([await storedFile(sent), await storedFile(unsent)]).toEqual([expect.any(Buffer), null]);
  });
});
