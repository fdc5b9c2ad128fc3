export const deskReasons = {};
