export * from './page-setup';
