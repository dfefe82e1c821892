import { Icon } from '@/components/ui/Icon';
import { TextField } from '@/components/ui/TextField';
import { LIMITS } from '@/core/limits';
import { useEditorTexts } from '@/hooks/editor/useEditorTexts';

import type { NarrowingProps } from './PlaceFilters';

export function TitleFilter(props: NarrowingProps & { labelHidden?: boolean }) {
  const t = useEditorTexts();
  return (
    <TextField
      label={t('editor:list.title')}
      labelHidden={props.labelHidden}
      placeholder={t('editor:list.titlePlaceholder')}
      leading={<Icon name="search" size={20} tone="muted" />}
      value={props.narrowing.title ?? ''}
      onChangeText={(title) => props.narrow({ title })}
      maxLength={LIMITS.titleLength}
      autoCorrect={false}
      enterKeyHint="search"
    />
  );
}
