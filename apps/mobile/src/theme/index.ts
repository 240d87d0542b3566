export * from './text-roles';
export * from './theme-context';
export * from './themes';
export * from './tokens';
export * from './use-wide-layout';
