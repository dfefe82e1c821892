import { useTranslation } from 'react-i18next';

/** The app's texts, and the console's own under `editor:`. */
export function useEditorTexts() {
  return useTranslation(['translation', 'editor']).t;
}
