export * from './rate-limit';
export * from './sign-in';
