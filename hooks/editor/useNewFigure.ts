import { t } from 'i18next';
import { useEffect, useRef } from 'react';

import { showToast } from '@/components/ui/toasts';
import { useAccount } from '@/hooks/account/AccountProvider';
import { useAction } from '@/hooks/useAction';
import { fitPicture, pickPicture, type Picture } from '@/lib/editor/pictures';
import { saveFigure } from '@/lib/firebase/editor/figures';

/** Asks for a picture, makes it fit and stores it. A retry sends the same one. */
export function useNewFigure(onStored: (figureId: string) => void) {
  const { server } = useAccount();
  // The typing goes on while the picture is sent.
  const latest = useRef(onStored);
  useEffect(() => void (latest.current = onStored));

  const send = useAction(async (picture: Picture) => {
    const dataUri = await fitPicture(picture).catch(() => null);
    if (dataUri) return latest.current(await saveFigure(server, dataUri));
    showToast({ message: t(`editor:tools.${dataUri === null ? 'unreadable' : 'tooHeavy'}`) });
  });
  const pick = useAction(async () => {
    const picture = await pickPicture();
    if (picture) void send.run(picture);
  });
  return { run: pick.run, busy: send.busy };
}
