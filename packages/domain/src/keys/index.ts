export * from './key-map';
export * from './key-names';
