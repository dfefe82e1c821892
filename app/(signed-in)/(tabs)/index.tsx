export { HomePanel as default } from '@/components/panels/catalogue/HomePanel';
