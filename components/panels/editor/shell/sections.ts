import type { IconName } from '@/components/ui/Icon';
import type { Section } from '@/lib/editor/routes';

export const SECTIONS: { name: Section; icon: IconName }[] = [
  { name: 'subjects', icon: 'grid-outline' },
  { name: 'lessons', icon: 'book-outline' },
  { name: 'exercises', icon: 'create-outline' },
  { name: 'verify', icon: 'shield-checkmark-outline' },
  { name: 'handouts', icon: 'albums-outline' },
  { name: 'reports', icon: 'flag-outline' },
];
