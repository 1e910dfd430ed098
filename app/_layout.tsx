export { CrashScreen as ErrorBoundary } from '@/features/shell/screens/CrashScreen';
export { RootLayout as default } from '@/features/shell/screens/RootLayout';

// Keeps the tabs beneath a route that was opened directly, so that Back always has a destination.
export const unstable_settings = { anchor: '(tabs)' };
