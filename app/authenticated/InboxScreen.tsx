import type { ReactElement } from 'react';

import { Inbox } from '@/components/inbox/Inbox';

export function InboxScreen(): ReactElement {
  return <Inbox />;
}
