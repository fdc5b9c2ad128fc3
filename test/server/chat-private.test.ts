import { MINUTE, plusMonths } from '@lukoshko/core';
import { eraseChatsOf } from '@lukoshko/server/api/chat/erase';
import { transaction } from '@lukoshko/server/db/database';
import { afterAll, describe, expect, test } from 'vitest';
import { addCommunityRoom, doctorRoomOf, supportRoomOf, uploadPhoto } from '../support/chat';
import { createChatFixtures } from '../support/chat-fixtures';
import { outcome } from '../support/outcomes';
import { openShop } from '../support/shop';

const shop = await openShop();
afterAll(shop.close);
const { online, parent, employee, at, history, texts, storedFile, audited, fetchPhoto } = createChatFixtures(shop);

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
