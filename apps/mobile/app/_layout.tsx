export { CrashScreen as ErrorBoundary } from '@/features/shell/CrashScreen';
export { RootLayout as default } from '@/features/shell/RootLayout';

/** A link opens its screen on top of Home. */
export const unstable_settings = { anchor: 'index' };
