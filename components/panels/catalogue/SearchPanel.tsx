import { useRef } from 'react';
import { useTranslation } from 'react-i18next';
import type { TextInput } from 'react-native';

import { GradeHeader } from '@/components/domain/grade/GradeHeader';
import { Screen } from '@/components/domain/screen/Screen';
import { Icon } from '@/components/ui/Icon';
import { IconButton } from '@/components/ui/IconButton';
import { COLUMN } from '@/components/ui/ScrollBody';
import { TextField } from '@/components/ui/TextField';
import { useSearch } from '@/hooks/catalogue/useSearch';
import { validationMessage } from '@/lib/i18n/messages';

import { SearchRecents } from './SearchRecents';
import { SearchResults } from './SearchResults';

export function SearchPanel() {
  const { t } = useTranslation();
  const search = useSearch();
  const { active, offline } = search;
  const box = useRef<TextInput>(null);

  function clear(): void {
    search.setTyped('');
    box.current?.focus();
  }

  return (
    <Screen title={t('search.title')} inTabs>
      <GradeHeader title={t('search.title')} large />
      <TextField
        ref={box}
        className={`${COLUMN} pb-3`}
        label={t('search.field')}
        labelHidden
        placeholder={t('search.placeholder')}
        value={search.typed}
        onChangeText={search.setTyped}
        onSubmitEditing={search.remember}
        error={validationMessage(search.problem)}
        role="searchbox"
        enterKeyHint="search"
        autoCapitalize="none"
        autoCorrect={false}
        leading={<Icon name="search" tone="muted" />}
        trailing={
          search.typed !== '' && (
            <IconButton
              icon="close-circle"
              tone="muted"
              label={t('search.clear')}
              onPress={clear}
            />
          )
        }
      />
      {active && !offline ? (
        <SearchResults search={search} />
      ) : (
        <SearchRecents offline={offline} onSearch={search.setTyped} />
      )}
    </Screen>
  );
}
