export * from './plan';
export * from './scheduler';
