export const importReasons = {};
