import { contentEditorRoutes } from './content';
import { dealEditorRoutes } from './deals';
import { productEditorRoutes } from './products';

export * from '../../../rules/changes';
export * from './content';
export * from './deals';
export * from './products';
export * from './records';

export const editorRoutes = { ...contentEditorRoutes, ...dealEditorRoutes, ...productEditorRoutes };
