export { TabShell as default } from '@/components/panels/shell/TabShell';
