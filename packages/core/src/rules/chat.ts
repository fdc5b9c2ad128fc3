import { SUPPORT_STAFF, type Role } from './roles';

export const ROOM_KINDS = ['support', 'doctor', 'community'] as const;
export type RoomKind = (typeof ROOM_KINDS)[number];

export const SENDER_ROLES = ['user', 'agent', 'doctor'] as const;

export const MAX_MESSAGE_LENGTH = 4000;
export const REPORTS_TO_HIDE = 3;

/** Whether someone may read a room, write in it and fetch its photos. */
export function isRoomMember(
  room: { kind: RoomKind; ownerId: string | null },
  who: { role: Role; id: string },
): boolean {
  if (who.role === 'shopper') return room.kind === 'community' || room.ownerId === who.id;
  return room.kind === 'doctor' ? who.role === 'doctor' : SUPPORT_STAFF.some((role) => role === who.role);
}

export const PHOTO_PATH = '/uploads/';

export const photoIdOf = (photoUrl: string): string => photoUrl.slice(PHOTO_PATH.length);
