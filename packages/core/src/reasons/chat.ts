export const chatReasons = {};
