import { useTranslation } from 'react-i18next';
import { Text as Span } from 'react-native';

import { Text } from '@/components/ui/Text';
import type { MarkedText, SearchHit } from '@/core/schemas/search';

import { ExerciseCard } from './ExerciseCard';

function highlight(parts: MarkedText) {
  return parts.map(({ text, matched }, index) =>
    matched ? (
      <Span key={index} className="bg-warning-tint text-text">
        {text}
      </Span>
    ) : (
      text
    ),
  );
}

/** An exercise's card, with its lesson and why it matched. */
export function SearchHitCard({ hit, onOpen }: { hit: SearchHit; onOpen(): void }) {
  const { t } = useTranslation();
  const { exercise } = hit;
  const match = {
    title: highlight(hit.title),
    lesson: (
      <Text size="caption" tone={exercise.subjectId} numberOfLines={2}>
        {`${t(`school.subject.${exercise.subjectId}`)} · `}
        {highlight(hit.lessonTitle)}
      </Text>
    ),
    excerpt: hit.excerpt.length > 0 && (
      <Text size="caption" tone="muted" numberOfLines={3}>
        {highlight(hit.excerpt)}
      </Text>
    ),
  };
  return <ExerciseCard exercise={exercise} match={match} onOpen={onOpen} />;
}
