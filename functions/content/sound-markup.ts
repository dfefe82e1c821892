import { refusal } from '@/core/failure';

/** Refuses text that students could not read as it was meant. */
export async function requireSoundMarkup(...texts: string[]) {
  // Loaded on demand, so that the students' functions start without KaTeX.
  const { renderMarkup } = await import('@/core/markup/render');
  if (texts.some((text) => renderMarkup(text).problems.length > 0)) {
    throw refusal('markup-problems');
  }
}
