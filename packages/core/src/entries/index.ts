export * from './day-rows';
export * from './describe-trim';
export * from './draft';
export * from './edit';
export * from './live';
export * from './queries';
export * from './search';
export * from './stop';
