import { plusMonths } from '@lukoshko/core';
import { randomUUID } from 'node:crypto';
import { afterAll, describe, expect, test } from 'vitest';
import { addCommunityRoom, supportRoomOf, uploadPhoto } from '../support/chat';
import { createChatFixtures } from '../support/chat-fixtures';
import { outcome } from '../support/outcomes';
import { addEmployee } from '../support/people';
import { openShop } from '../support/shop';

const shop = await openShop();
afterAll(shop.close);
const { parent, employee, at, history, texts, storedFile, audited, fetchPhoto } = createChatFixtures(shop);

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
