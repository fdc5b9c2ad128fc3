import { addCommunityRoom, doctorRoomOf, sayOnce } from '../support/chat';
import { addProduct } from '../support/goods';
import { addEmployee, addShopper } from '../support/people';
import { write } from './support/chat';
import { button, expect, seen, test } from './support/fixtures';
import { field } from './support/steps';
import { readStorage, waitForStorage } from './support/storage';

test('a community room shows its history after an offline cold start', async ({ shop, phone, network }) => {
  const room = await addCommunityRoom(shop);
  await sayOnce(await addShopper(shop), room, 'Помогает ночник');
  const page = await phone(await addShopper(shop), `/chat/${room.id}`);
  await waitForStorage(page, 'olderCursor');

  network.cut();
  await page.reload();

  await expect(seen(page, 'Помогает ночник')).toBeVisible();
});

test('a message to a doctor can be queued after an offline cold start', async ({ shop, phone, network }) => {
  const mother = await addShopper(shop);
  await mother.api.addChild({ body: { name: 'Маша', birthDate: '2025-03-01' } });
  const page = await phone(mother);
  await waitForStorage(page, 'Маша');

  network.cut();
  await page.goto('/chats');
  await page.getByRole('tab', { name: 'Врачи' }).click();
  await button(page, /^Маша/).click();
  await write(page, 'Поднялась температура');

  await expect(seen(page, 'Отправляется…')).toBeVisible();
});

test('the child form does not open from the persisted copy, which lacks health notes', async ({
  shop,
  phone,
  network,
}) => {
  const mother = await addShopper(shop);
  await mother.api.addChild({ body: { name: 'Маша', birthDate: '2025-03-01', healthNotes: 'Аллергия' } });
  const page = await phone(mother);
  await waitForStorage(page, 'Маша');

  network.cut();
  await page.goto('/children');
  await button(page, /^Маша/).click();
  await expect(seen(page, 'Не получилось загрузить')).toBeVisible();
  network.restore();

  await expect(field(page, 'Заметки о здоровье')).toHaveValue('Аллергия');
});

test("the persisted room list omits a doctor's last message", async ({ shop, phone }) => {
  const mother = await addShopper(shop);
  const room = await doctorRoomOf(mother);
  await sayOnce(await addEmployee(shop, 'doctor'), room, 'Похоже на диатез');

  const page = await phone(mother, '/chats');
  await waitForStorage(page, room.title);

  expect(await readStorage(page)).not.toContain('диатез');
});

test('a support draft survives a restart', async ({ shop, phone }) => {
  const page = await phone(await addShopper(shop), '/support');
  await field(page, 'Сообщение').fill('Пришла не та куртка');
  await waitForStorage(page, 'куртка');

  await page.reload();

  await expect(field(page, 'Сообщение')).toHaveValue('Пришла не та куртка');
});

test('a draft to a doctor is not persisted', async ({ shop, phone }) => {
  const mother = await addShopper(shop);
  const { childId } = await doctorRoomOf(mother);
  const page = await phone(mother, `/doctor/${childId}`);

  await field(page, 'Сообщение').fill('Сыпь на щеках');
  await waitForStorage(page, 'drafts');

  expect(await readStorage(page)).not.toContain('Сыпь');
});

test('the wish list opens after an offline cold start', async ({ shop, phone, network }) => {
  const mother = await addShopper(shop);
  const child = await mother.api.addChild({ body: { name: 'Маша', birthDate: '2025-03-01' } });
  const { variantId } = await addProduct(shop);
  const wish = await mother.api.addWish({ body: { childId: child.id, variantId } });
  const page = await phone(mother, '/wishes');
  await waitForStorage(page, wish.id);

  network.cut();
  await page.reload();

  await expect(seen(page, 'Маша мечтает')).toBeVisible();
});

test('the persisted family omits the invite code', async ({ shop, phone }) => {
  const mother = await addShopper(shop);
  const invite = await mother.api.createInvite();

  const page = await phone(mother, '/family');
  await waitForStorage(page, 'joinedAt');

  expect(await readStorage(page)).not.toContain(invite.code);
});
