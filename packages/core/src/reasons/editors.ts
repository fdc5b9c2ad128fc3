export const editorReasons = {};
