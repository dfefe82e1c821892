export { RootShell as default } from '@/components/panels/shell/RootShell';
export { CrashPanel as ErrorBoundary } from '@/components/panels/shell/CrashPanel';
