import { router, useFocusEffect } from 'expo-router';
import { useCallback, useRef } from 'react';

import { useStoreState } from '@/hooks/use-app';

/** Opens the notices sheet as soon as no other sheet, the player or a ringing alarm covers the tabs. */
export function NoticePresenter(): null {
  const firstNotice = useStoreState('noticeStore', (state) => state.notices[0]);
  const isRinging = useStoreState('alarmStore', (state) => state.ringing !== null);
  // The tabs regain the focus before the closing sheet has cleared its notices.
  const presentedNoticeRef = useRef<typeof firstNotice>(undefined);

  useFocusEffect(
    useCallback(() => {
      if (!firstNotice || firstNotice === presentedNoticeRef.current || isRinging) return;
      presentedNoticeRef.current = firstNotice;
      router.push('/notices');
    }, [firstNotice, isRinging]),
  );

  return null;
}
