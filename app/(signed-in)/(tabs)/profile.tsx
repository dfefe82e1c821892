export { ProfilePanel as default } from '@/components/panels/account/ProfilePanel';
