export const editorRoutes = {};
