import { plainPhoto } from '../../support/chat';
import { button } from './pages';

/** Sends a message from the app's open conversation. */
export async function write(page, text) {
  await page.getByLabel('Сообщение', { exact: true }).fill(text);
  await button(page, 'Отправить').click();
}

/** Presses a control that asks for a file, and answers with a photo unless another file is given. */
export async function choosePhoto(page, control, file = undefined) {
  const [chooser] = await Promise.all([page.waitForEvent('filechooser'), control.click()]);
  await chooser.setFiles(file ?? { name: 'photo.jpg', mimeType: 'image/jpeg', buffer: await plainPhoto().toBuffer() });
}
