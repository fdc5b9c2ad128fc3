import { formatPhone } from '@lukoshko/core';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { Body, Button, Loaded, Row, RowGroup, Screen, Section, SwitchRow } from '@/components/common';
import { NameRow } from '@/components/profile/NameRow';
import { useMe, useUpdateMe } from '@/hooks/profile';
import { useSignOut } from '@/hooks/session';
import { askToConfirm } from '@/stores/overlays';

export default function Settings(): ReactNode {
  const { mutate: update } = useUpdateMe();
  const onConfirm = useSignOut();
  const signOut = (): void =>
    askToConfirm({
      title: 'Выйти из аккаунта?',
      text: 'Карта и заказы сохранятся. Неотправленные сообщения пропадут.',
      action: 'Да, выйти',
      onConfirm,
    });
  return (
    <Screen title="Настройки" guest={{ icon: 'notices', text: 'Здесь можно изменить имя и уведомления.' }}>
      <Loaded query={useMe()}>
        {(me) => (
          <Body>
            <RowGroup>
              <NameRow name={me.name} />
              <Row glyph="smartphone" tone="info" title="Телефон" caption={formatPhone(me.phone)} />
            </RowGroup>
            <Section title="Уведомления">
              <RowGroup>
                <SwitchRow
                  glyph="inventory-2"
                  title="О заказах"
                  caption="Когда меняется статус"
                  on={me.pushOrders}
                  onChange={(pushOrders) => update({ pushOrders })}
                />
                <SwitchRow
                  glyph="local-offer"
                  tone="bonus"
                  title="Об акциях"
                  caption="По возрасту детей"
                  on={me.pushPromo}
                  onChange={(pushPromo) => update({ pushPromo })}
                />
              </RowGroup>
            </Section>
            <RowGroup>
              <Row
                glyph="description"
                tone="neutral"
                title="Условия использования"
                onPress={() => router.push('/legal/terms')}
              />
              <Row glyph="lock" tone="neutral" title="Ваши данные" onPress={() => router.push('/legal/privacy')} />
              <Row glyph="delete" tone="error" title="Удалить аккаунт" onPress={() => router.push('/delete-account')} />
            </RowGroup>
            <Button look="danger" title="Выйти из аккаунта" onPress={signOut} />
          </Body>
        )}
      </Loaded>
    </Screen>
  );
}
