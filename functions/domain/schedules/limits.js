export const MAX_ROOM_COUNT = 50;
