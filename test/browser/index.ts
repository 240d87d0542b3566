export { expect, type Page } from '@playwright/test';
export * from './fixtures';
export * from './open-app';
