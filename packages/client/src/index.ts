export * from './api';
export * from './connection';
export * from './pages';
export * from './socket';
export * from './transcript';
