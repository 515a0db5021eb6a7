export * from './all-time';
export * from './goals';
export * from './habits';
export * from './ledger';
export * from './report';
export * from './totals';
