import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { IconButton } from '@/components/ui/IconButton';
import { COLUMN } from '@/components/ui/ScrollBody';
import { Text } from '@/components/ui/Text';
import { goBack } from '@/lib/links/go-back';

/** The characters that fit beside a chip on the narrowest phone. */
const LONGEST_HEADING = 11;

interface Props {
  title: string;
  /** A tab's header: a large title, and no way back. */
  large?: boolean;
  /** At the far end. */
  children?: ReactNode;
}

export function Header({ title, large, children }: Props) {
  const { t } = useTranslation();
  const largeSize = title.length > LONGEST_HEADING ? 'title' : 'heading';
  return (
    <View className={`${COLUMN} flex-row items-center gap-1 pb-3 pt-4`}>
      {!large && (
        <IconButton
          icon="chevron-back"
          label={t('common.back')}
          onPress={goBack}
          className="-ml-3"
        />
      )}
      <Text
        level={1}
        size={large ? largeSize : 'lead'}
        numberOfLines={2}
        className="mr-1 min-w-0 flex-1"
      >
        {title}
      </Text>
      {children}
    </View>
  );
}
