import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';

import { FieldFrame } from '@/components/ui/FieldFrame';
import { Icon } from '@/components/ui/Icon';
import { LIMITS } from '@/core/limits';
import { RELEVANCES } from '@/core/schemas/exercise';

export function RelevanceStars({
  minimum,
  onChange,
}: {
  minimum: number;
  onChange(minimum: number): void;
}) {
  const { t } = useTranslation();
  const label =
    minimum > LIMITS.relevance.min
      ? t('filters.relevance', { value: minimum })
      : t('filters.anyRelevance');
  return (
    <FieldFrame label={label}>
      <View role="radiogroup" aria-label={label} className="-my-1.5 -ml-1 flex-row">
        {RELEVANCES.map((value) => (
          <Pressable
            key={value}
            role="radio"
            aria-checked={value === minimum}
            aria-label={t('filters.atLeast', { value })}
            onPress={() => onChange(value)}
            className="h-touch w-touch items-center justify-center active:opacity-60"
          >
            <Icon
              name={value <= minimum ? 'star' : 'star-outline'}
              size={34}
              tone={value <= minimum ? 'brand' : 'muted'}
            />
          </Pressable>
        ))}
      </View>
    </FieldFrame>
  );
}
