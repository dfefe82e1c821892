export { NotFoundPanel as default } from '@/components/panels/shell/NotFoundPanel';
