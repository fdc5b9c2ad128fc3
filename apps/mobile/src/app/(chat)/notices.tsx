import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { PagedList, RoundButton, Screen } from '@/components/common';
import { NoticeTile } from '@/components/notices/NoticeTile';
import { useInboxVisit } from '@/hooks/notices';

const WHAT_COMES = 'Расскажем здесь о заказах, бонусах и ответах в чатах.';

export default function Inbox(): ReactNode {
  const { inbox, fresh } = useInboxVisit();
  return (
    <Screen
      title="Уведомления"
      action={<RoundButton glyph="tune" label="Настроить уведомления" onPress={() => router.push('/settings')} />}
      guest={{ icon: 'notices', text: WHAT_COMES }}
    >
      <PagedList
        query={inbox}
        renderItem={(notice) => <NoticeTile notice={notice} fresh={!notice.read || fresh.has(notice.id)} />}
        empty={{ icon: 'notices', title: 'Пока тихо', text: WHAT_COMES }}
      />
    </Screen>
  );
}
