import { useLocalSearchParams } from 'expo-router';

import { SubjectPanel } from '@/components/panels/catalogue/SubjectPanel';
import { NotFoundPanel } from '@/components/panels/shell/NotFoundPanel';
import { subjectIdSchema } from '@/core/schemas/school';

export default function SubjectRoute() {
  const subjectId = subjectIdSchema.safeParse(useLocalSearchParams().id).data;
  return subjectId ? <SubjectPanel subjectId={subjectId} /> : <NotFoundPanel />;
}
