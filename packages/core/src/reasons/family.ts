export const familyReasons = {};
