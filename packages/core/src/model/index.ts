export * from './data';
export * from './defaults';
export * from './limits';
export * from './record-list';
export * from './schemas';
export * from './text';
export * from './time';
