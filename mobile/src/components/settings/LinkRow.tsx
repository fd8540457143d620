import { router, type Href } from 'expo-router';
import type { ComponentProps, ReactElement } from 'react';
import { ListRow } from '@/components/ui';

type LinkRowProps = Omit<ComponentProps<typeof ListRow>, 'onPress'> & { href: Href };

export function LinkRow({ href, ...rowProps }: LinkRowProps): ReactElement {
  return <ListRow {...rowProps} onPress={() => router.navigate(href)} />;
}
