import { useLocalSearchParams } from 'expo-router';

import { LessonPanel } from '@/components/panels/catalogue/LessonPanel';

export default function LessonRoute() {
  const { id } = useLocalSearchParams<{ id: string }>();
  return <LessonPanel id={id} key={id} />;
}
