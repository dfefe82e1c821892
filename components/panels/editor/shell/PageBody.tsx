import type { ComponentProps } from 'react';

import { ScrollBody } from '@/components/ui/ScrollBody';

import { PAGE } from './ConsolePage';

export function PageBody(props: ComponentProps<typeof ScrollBody>) {
  return <ScrollBody contentContainerClassName={`${PAGE} gap-3 pb-6`} {...props} />;
}
