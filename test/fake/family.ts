export const family = () => ({});
