export { SetupPanel as default } from '@/components/panels/account/SetupPanel';
