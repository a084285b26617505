export { RootErrorBoundary as ErrorBoundary } from '../features/navigation/root-error-boundary.tsx';
export { RootLayout as default } from '../features/navigation/root-layout.tsx';
