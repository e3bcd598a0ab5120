import type { ReactNode } from 'react';

import { NotFoundScreen } from '@/components/navigation/not-found-screen';

export function ShowNotFoundScreen(): ReactNode {
  return <NotFoundScreen title="This show isn’t here" />;
}
