import type { ReactNode } from 'react';

import { useAnnouncement } from '../../hooks/ui/useAnnouncement';
import { Banner } from './Banner';

/** Says why an action failed, beside the button that tries it again. */
export function FailureBanner({ message }: { message: string | null | undefined }): ReactNode {
  useAnnouncement(message);
  return message ? <Banner tone="red" icon="alert-circle-outline" title={message} /> : null;
}
