export { SearchPanel as default } from '@/components/panels/catalogue/SearchPanel';
