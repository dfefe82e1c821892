export { HandoutsPanel as default } from '@/components/panels/handouts/HandoutsPanel';
