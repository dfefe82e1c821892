import type { ComponentProps } from 'react';

import { ScrollBody } from '@/components/ui/ScrollBody';

import { PAGE } from './ConsolePage';

export function PageBody(props: ComponentProps<typeof ScrollBody>) {
  // A field that takes the focus for its error must stop clear of the toast that announces it.
  return (
    <ScrollBody
      className="web:scroll-pb-36"
      contentContainerClassName={`${PAGE} gap-3 pb-6`}
      {...props}
    />
  );
}
