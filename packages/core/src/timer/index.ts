export * from './actions';
export * from './machine';
export * from './phases';
export * from './view';
