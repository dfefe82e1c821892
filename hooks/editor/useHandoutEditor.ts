import { t } from 'i18next';

import { showToast } from '@/components/ui/toasts';
import { HANDOUT_FORM, handoutValuesOf, lacksExercises } from '@/core/editor/handout-form';
import { refusal } from '@/core/failure';
import type { FilledHandout } from '@/core/schemas/handout';
import { useAccount } from '@/hooks/account/AccountProvider';
import { passOn } from '@/lib/editor/drafts';
import { saveHandout } from '@/lib/firebase/editor/handouts';

import { useDraftForm } from './useDraftForm';
import { useMarkupReport } from './useMarkupReport';
import type { Opened } from './useOpened';
import { useWrite } from './useWrite';

export function useHandoutEditor({ id, stored, drafts, start }: Opened<FilledHandout>) {
  const { storage } = useAccount();
  const form = useDraftForm(HANDOUT_FORM, handoutValuesOf(stored, start), drafts);
  const intro = useMarkupReport(form.values.intro);

  const save = useWrite(async (server) => {
    const checked = await form.check();
    if (!checked) {
      const cause = lacksExercises(form.values) ? 'handout.needsExercise' : 'form.invalid';
      showToast({ message: t(`editor:${cause}`) });
      return undefined;
    }
    const { subjectId, grade, published } = checked.input;
    // No function sees a handout, so this is the only check of its text.
    if (published && (await intro.hasProblems())) throw refusal('markup-problems');
    checked.markSaved({ baseVersion: await saveHandout(server, id, checked.input) });
    void passOn(storage, 'handout', { subjectId, grade });
    return t(published ? 'editor:form.savedPublished' : 'editor:form.savedHidden');
  });

  return { form, intro, save };
}
