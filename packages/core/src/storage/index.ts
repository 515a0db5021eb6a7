export * from './database';
export * from './errors';
export * from './recovery';
