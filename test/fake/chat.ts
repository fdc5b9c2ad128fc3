import { chatMessageSchema, fitsAge, hidePhones, PHOTO_PATH, Refusal } from '@lukoshko/core';
import { randomUUID } from 'node:crypto';
import { echoSocketServer } from './echo-socket';
import { add, byId, page } from './records';

const BLANK_ROOM = {
  about: '',
  icon: 'chats',
  childId: null,
  ownerId: null,
  ageMinMonths: null,
  ageMaxMonths: null,
  mutedUntil: null,
};

/** Tests play everyone else through `state.addRoom`, `state.say`, `state.hide` and `state.echo`. */
export function chat(state) {
  Object.assign(state, { rooms: [], messages: [], uploads: [], blocked: [], reported: [] });
  const isMine = ({ senderId }) => senderId === state.profile.id;
  const messagesIn = ({ id }) =>
    state.messages.filter(({ roomId, senderId }) => roomId === id && !state.blocked.some((one) => one.id === senderId));

  function listed(room) {
    const shown = messagesIn(room).filter(({ hidden }) => !hidden);
    const forAnAge = (room.ageMinMonths ?? room.ageMaxMonths) !== null;
    return {
      ...room,
      fits: forAnAge && state.children.some(({ ageMonths }) => fitsAge(room, ageMonths)),
      joined: room.readSeq !== undefined,
      unread: shown.filter((message) => message.seq > room.readSeq && !isMine(message)).length,
      lastMessage: shown.at(-1) ?? null,
    };
  }

  function append(room, fields) {
    const seq = (room.revision += 1);
    const usual = { id: randomUUID(), clientId: randomUUID(), hidden: false, photoUrl: null, photoRatio: null };
    state.messages.push(
      chatMessageSchema.parse({ ...usual, roomId: room.id, seq, revision: seq, createdAt: new Date(), ...fields }),
    );
    return state.messages.at(-1);
  }

  function store(frame) {
    if (!frame) throw new Refusal('invalid_input');
    state.beforeSend?.(frame);
    const { clientId, photoUrl = null } = frame;
    const room = byId(state.rooms, frame.roomId);
    const first = messagesIn(room).find((message) => isMine(message) && message.clientId === clientId);
    if (first) return { message: first, isNew: false };
    const isFree =
      state.uploads.some(({ id }) => PHOTO_PATH + id === photoUrl) &&
      !state.messages.some((one) => one.photoUrl === photoUrl);
    if (photoUrl && !isFree) throw new Refusal('photo_unknown');
    const text = room.kind === 'community' ? hidePhones(frame.text) : frame.text;
    const sender = { senderId: state.profile.id, senderName: state.profile.name, senderRole: 'user' };
    return { message: append(room, { ...sender, clientId, text, photoUrl, photoRatio: photoUrl && 1.5 }), isNew: true };
  }

  state.echo = echoSocketServer(state, store);
  state.addRoom = (fields) => add(state.rooms, { ...BLANK_ROOM, kind: 'community', revision: 0, ...fields });
  state.say = (room, senderName, text) => {
    const senderRole = { support: 'agent', doctor: 'doctor', community: 'user' }[room.kind];
    const senderId = state.messages.find((one) => one.senderName === senderName)?.senderId ?? randomUUID();
    const message = append(byId(state.rooms, room.id), { senderId, senderName, senderRole, text });
    if (messagesIn(room).includes(message)) state.echo.push({ type: 'message', message });
    return message;
  };
  state.hide = (id) => {
    const message = byId(state.messages, id);
    Object.assign(message, { hidden: true, text: '', revision: (byId(state.rooms, message.roomId).revision += 1) });
    state.echo.push({ type: 'report', message });
  };

  const rank = ({ kind, fits }) => ({ support: 0, doctor: 1, community: fits ? 2 : 3 })[kind];

  return {
    listRooms: () => page(state.rooms.map(listed).sort((a, b) => rank(a) - rank(b))),
    openRoom({ body: { kind, childId = null } }) {
      const look = childId
        ? { title: `Педиатр · ${byId(state.children, childId).name}`, icon: 'doctor' }
        : { title: 'Поддержка', icon: 'logo' };
      const known = state.rooms.find((room) => room.kind === kind && room.childId === childId);
      return listed(known ?? state.addRoom({ ...look, kind, childId, ownerId: state.profile.id, readSeq: 0 }));
    },
    getRoom: ({ params }) => listed(byId(state.rooms, params.id)),
    listMessages({ params, query: { limit, cursor = Infinity } }) {
      const room = byId(state.rooms, params.id);
      const older = messagesIn(room)
        .filter(({ seq }) => seq < Number(cursor))
        .reverse();
      const nextCursor = older.length > limit ? String(older[limit - 1].seq) : null;
      return { items: older.slice(0, limit), nextCursor, revision: room.revision };
    },
    listRoomChanges({ params, query: { cursor = 0 } }) {
      const room = byId(state.rooms, params.id);
      const changed = messagesIn(room).filter(({ revision }) => revision > Number(cursor));
      return { ...page(changed.sort((a, b) => a.revision - b.revision)), revision: room.revision };
    },
    markRoomRead: ({ params, body }) => void (byId(state.rooms, params.id).readSeq = body.seq),
    reportMessage({ params }) {
      if (isMine(byId(state.messages, params.id))) throw new Refusal('own_message');
      state.reported.push(params.id);
    },
    listBlocked: () => page(state.blocked),
    blockPerson({ params }) {
      const people = state.messages.map(({ senderId, senderName }) => ({ id: senderId, name: senderName }));
      state.blocked.push(byId(people, params.id));
    },
    unblockPerson: ({ params }) => void (state.blocked = state.blocked.filter(({ id }) => id !== params.id)),
    uploadChatPhoto: ({ file }) => ({ photoUrl: PHOTO_PATH + add(state.uploads, { file }).id }),
    getChatPhoto: ({ params }) => byId(state.uploads, params.id).file,
  };
}
