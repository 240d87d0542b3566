export * from './balance';
export * from './callables';
export * from './ledger';
export * from './packs';
