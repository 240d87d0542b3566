export * from './balance';
export * from './callables';
export * from './credit-rules';
export * from './ledger';
export * from './packs';
export * from './utc-calendar';
