import type { Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { FormSelect } from '@/components/domain/forms/FormSelect';
import { FormText } from '@/components/domain/forms/FormText';
import { GradePicker } from '@/components/domain/grade/GradePicker';
import { TRACKS } from '@/core/schemas/school';
import type { ProfileInput } from '@/core/schemas/user';
import { useField } from '@/hooks/useField';

export function ProfileFields({ control, hint }: { control: Control<ProfileInput>; hint: string }) {
  const { t } = useTranslation();
  const { value, onChange, error } = useField({ control, name: 'grade' });
  return (
    <>
      <FormText
        control={control}
        name="displayName"
        label={t('setup.name')}
        autoComplete="given-name"
        autoCapitalize="words"
        autoCorrect={false}
      />
      <GradePicker label={t('setup.grade')} value={value} onChange={onChange} error={error} />
      <FormSelect
        control={control}
        name="track"
        label={t('setup.track')}
        placeholder={t('setup.chooseTrack')}
        hint={hint}
        options={TRACKS.map((track) => ({
          value: track,
          label: t(`school.track.${track}`),
          detail: t(`school.series.${track}`),
        }))}
      />
    </>
  );
}
