export { PrivacyPanel as default } from '@/components/panels/account/PrivacyPanel';
