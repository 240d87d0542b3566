export * from './callables';
export * from './insight';
export * from './insight-input';
