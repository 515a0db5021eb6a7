export * from './apply';
export * from './links';
export * from './settings';
