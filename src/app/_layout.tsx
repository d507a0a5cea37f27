export { RecoveryScreen as ErrorBoundary } from '../features/shell/RecoveryScreen';
export { RootLayout as default } from '../features/shell/RootLayout';

// A link straight to an inner screen still gets the tabs beneath it.
export const unstable_settings = { anchor: '(tabs)' };
