export const chat = () => ({});
