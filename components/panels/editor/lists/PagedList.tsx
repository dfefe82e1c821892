import { Fragment, type ReactNode } from 'react';

import { Pending } from '@/components/domain/screen/Pending';
import { PullToRefresh } from '@/components/domain/screen/PullToRefresh';
import { PageBody } from '@/components/panels/editor/shell/PageBody';
import { Button } from '@/components/ui/Button';
import { useEditorTexts } from '@/hooks/editor/useEditorTexts';
import type { Pages } from '@/hooks/editor/usePages';

interface Props<T> {
  pages: Pages<T>;
  row(item: T): ReactNode;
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
    <PageBody refreshControl={<PullToRefresh />}>
      {header}
      {pages.data?.map((item) => (
        <Fragment key={item.id}>{row(item)}</Fragment>
      ))}
      <ListEnd pages={pages} empty={empty} />
    </PageBody>
  );
}
