export * from './backoff';
export * from './case-document';
export * from './case-edit';
export * from './compare-cases';
export * from './overwritten-version';
export * from './plan-upload';
