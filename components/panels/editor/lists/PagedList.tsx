import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { CardList } from '@/components/domain/listing/CardList';
import { Pending } from '@/components/domain/screen/Pending';
import { PAGE } from '@/components/panels/editor/shell/ConsolePage';
import { Button } from '@/components/ui/Button';
import { useEditorTexts } from '@/hooks/editor/useEditorTexts';
import type { Pages } from '@/hooks/editor/usePages';

interface Props<T> {
  pages: Pages<T>;
  row(item: T): ReactElement;
  /** Scrolls away with the rows. */
  header?: ReactNode;
  empty: ReactNode;
}

/** What follows the rows: their skeleton, the reason why there are none, or the way to more. */
export function ListEnd({ pages, empty }: Pick<Props<unknown>, 'pages' | 'empty'>) {
  const t = useEditorTexts();
  const { data, more } = pages;
  if (!data) return <Pending load={pages} height={78} />;
  if (!more) return data.length === 0 && empty;
  return (
    <Button variant="tinted" label={t('editor:list.more')} busy={more.busy} onPress={more.run} />
  );
}

export function PagedList<T extends { id: string }>({ pages, row, header, empty }: Props<T>) {
  return (
    <CardList
      request={[]}
      data={pages.data}
      initialNumToRender={12}
      renderItem={({ item }) => <View className="pb-2.5">{row(item)}</View>}
      ListHeaderComponent={header ? <View className="gap-3 pb-3">{header}</View> : null}
      ListFooterComponent={<ListEnd pages={pages} empty={empty} />}
      contentContainerClassName={`${PAGE} pb-6`}
    />
  );
}
