export { EditProfilePanel as default } from '@/components/panels/account/EditProfilePanel';
