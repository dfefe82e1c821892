import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Header } from '@/components/domain/screen/Header';
import { Chip } from '@/components/ui/Chip';
import { Notice } from '@/components/ui/Notice';
import { RadioList } from '@/components/ui/RadioList';
import { COLUMN } from '@/components/ui/ScrollBody';
import { Sheet } from '@/components/ui/Sheet';
import { Text } from '@/components/ui/Text';
import { GRADES } from '@/core/schemas/school';
import { useGrade } from '@/hooks/catalogue/useGrade';

/** A header with the chip that looks at another grade, and the way back while it does. */
export function GradeHeader(props: { title: string; large?: boolean }) {
  const { t } = useTranslation();
  const { grade, ownGrade, visiting, lookAt } = useGrade();
  const [choosing, setChoosing] = useState(false);
  const name = t(`school.grade.${grade}`);

  return (
    <>
      <Header {...props}>
        <Chip
          label={name}
          spoken={t('gradeView.chip', { grade: name })}
          variant={visiting ? 'warning' : 'tinted'}
          trailingIcon="chevron-down"
          onPress={() => setChoosing(true)}
        />
      </Header>
      {visiting && (
        <View className={`${COLUMN} pb-3`}>
          <Notice
            icon="eye-outline"
            text={t('gradeView.visiting', { grade: name })}
            action={{
              label: t('gradeView.return', { grade: t(`school.grade.${ownGrade}`) }),
              onPress: () => lookAt(ownGrade),
            }}
          />
        </View>
      )}
      <Sheet open={choosing} title={t('gradeView.title')} onClose={() => setChoosing(false)}>
        <RadioList
          label={t('gradeView.title')}
          value={grade}
          options={GRADES.map((value) => ({
            value,
            label: t(`school.grade.${value}`),
            detail: value === ownGrade ? t('gradeView.own') : undefined,
          }))}
          onChange={(chosen) => {
            lookAt(chosen);
            setChoosing(false);
          }}
        />
        <Text size="caption" tone="muted">
          {t('gradeView.hint')}
        </Text>
      </Sheet>
    </>
  );
}
