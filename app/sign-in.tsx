export { SignInPanel as default } from '@/components/panels/account/SignInPanel';
