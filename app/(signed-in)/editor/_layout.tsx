export { EditorGate as default } from '@/components/panels/editor/EditorGate';
