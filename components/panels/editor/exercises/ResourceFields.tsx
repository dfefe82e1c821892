import { useFieldArray } from 'react-hook-form';
import { View } from 'react-native';

import { FormSelect } from '@/components/domain/forms/FormSelect';
import { FormText } from '@/components/domain/forms/FormText';
import { TitleField } from '@/components/panels/editor/forms/TitleField';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { FieldRow } from '@/components/ui/FieldRow';
import { IconButton } from '@/components/ui/IconButton';
import { optionsOf } from '@/components/ui/options';
import { Text } from '@/components/ui/Text';
import { LIMITS } from '@/core/limits';
import { RESOURCE_TYPES } from '@/core/schemas/resource';
import { useEditorTexts } from '@/hooks/editor/useEditorTexts';

import type { ExerciseFieldsProps } from './PlaceFields';

export function ResourceFields({ form: { control }, readOnly }: ExerciseFieldsProps) {
  const t = useEditorTexts();
  const { fields, append, remove } = useFieldArray({ control, name: 'resources' });
  const isFull = fields.length >= LIMITS.resourcesPerExercise;
  return (
    <>
      {fields.length === 0 && <Text tone="muted">{t('editor:resource.none')}</Text>}
      {fields.map(({ id }, index) => (
        <Card key={id} className="gap-3 pt-1.5">
          <View className="-mb-2 min-h-touch flex-row items-center justify-between">
            <Text level={2} size="lead">
              {t('editor:resource.numbered', { number: index + 1 })}
            </Text>
            {!readOnly && (
              <IconButton
                icon="trash-outline"
                tone="muted"
                label={t('editor:resource.remove', { number: index + 1 })}
                onPress={() => remove(index)}
                className="-mr-2"
              />
            )}
          </View>
          <FieldRow>
            <FormSelect
              control={control}
              name={`resources.${index}.type`}
              label={t('editor:resource.type')}
              options={optionsOf(RESOURCE_TYPES, (type) => t(`resources.type.${type}`))}
              disabled={readOnly}
            />
            <TitleField {...{ control, readOnly }} name={`resources.${index}.title`} />
          </FieldRow>
          <FormText
            {...{ control, readOnly }}
            name={`resources.${index}.url`}
            label={t('editor:resource.url')}
            placeholder="https://"
            inputMode="url"
            autoCapitalize="none"
            autoCorrect={false}
          />
        </Card>
      ))}
      {isFull && <Text tone="muted">{t('validation.resources')}</Text>}
      {!readOnly && !isFull && (
        <Button
          variant="tinted"
          icon="add"
          label={t('editor:resource.add')}
          onPress={() => append({ type: 'pdf', title: '', url: '' }, { shouldFocus: false })}
        />
      )}
    </>
  );
}
