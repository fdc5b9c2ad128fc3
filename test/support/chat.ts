import { liveSocket } from '@lukoshko/client';
import { randomUUID } from 'node:crypto';
import sharp from 'sharp';
import WebSocket from 'ws';
import { addEmployee } from './people';

/** Opens the real client's socket for a shopper or an employee. `frames` collects all that it hears. */
export async function goOnline(person, dial = (url) => new WebSocket(url)) {
  const socket = liveSocket(person.connection, person.role ? person.api.getStaffMe : person.api.getMe, dial);
  const frames = [];
  socket.subscribe((frame) => frames.push(frame));

  /** The first frame of a type that matches, whether it has come already or is yet to. */
  const heard = (type, matches = () => true) =>
    new Promise((resolve) => {
      const look = () => {
        const frame = frames.find((one) => one.type === type && matches(one));
        if (!frame) return;
        unsubscribe();
        resolve(frame);
      };
      const unsubscribe = socket.subscribe(look);
      look();
    });

  socket.start();
  await heard('open');
  const say = (room, text, rest = {}) => socket.send({ roomId: room.id, clientId: randomUUID(), text, ...rest });
  return { ...person, socket, frames, heard, say };
}

/** Sends one message on a socket of its own, and returns its id. */
export async function sayOnce(person, room, text, rest = {}) {
  const { socket, say } = await goOnline(person);
  return say(room, text, rest).finally(socket.stop);
}

export async function addCommunityRoom(shop, body = {}) {
  return (await addEmployee(shop, 'manager')).api.createCommunityRoom({ body: { title: 'Сон и режим', ...body } });
}

export const supportRoomOf = (shopper) => shopper.api.openRoom({ body: { kind: 'support' } });

export async function doctorRoomOf(shopper, child = {}) {
  const { id } = await shopper.api.addChild({ body: { name: 'Маша', birthDate: '2025-03-01', ...child } });
  return shopper.api.openRoom({ body: { kind: 'doctor', childId: id } });
}

export const plainPhoto = () =>
  sharp({ create: { width: 600, height: 400, channels: 3, background: '#F9CD69' } }).jpeg();

export async function uploadPhoto(person, bytes = undefined) {
  const file = new Blob([bytes ?? (await plainPhoto().toBuffer())]);
  return (await person.api.uploadChatPhoto({ file })).photoUrl;
}
