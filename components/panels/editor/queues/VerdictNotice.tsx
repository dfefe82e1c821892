import { Notice } from '@/components/ui/Notice';
import type { Solution } from '@/core/schemas/solution';
import { useEditorTexts } from '@/hooks/editor/useEditorTexts';

/** Says why a solution takes no verdict: it has one already, or it is still a draft. */
export function VerdictNotice({ solution }: { solution: Solution | null }) {
  const t = useEditorTexts();
  if (solution?.status === 'draft')
    return <Notice icon="pencil" text={t('editor:verdict.draft')} />;
  if (!solution?.verifiedAt) return null;
  return (
    <Notice
      icon="shield-checkmark"
      accent="success"
      text={t('editor:verdict.given', { date: new Date(solution.verifiedAt) })}
    />
  );
}
