import { EARN_PERCENT } from '@lukoshko/core';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Art, Body, Button, Panel, Row, Screen, SIGN_IN_OFFLINE_TEXT, Txt } from '@/components/common';
import { openSignIn } from '@/hooks/session';
import { useMilestones } from '@/stores/session';

const PROMISES = [
  { icon: 'bear', title: 'Всё по возрасту', caption: 'Подборка растёт вместе с ребёнком' },
  { icon: 'family', title: 'Одна карта на семью', caption: `${EARN_PERCENT}% с покупок мамы, папы и бабушки` },
  { icon: 'doctor', title: 'Врач и родители рядом', caption: 'Спросите совета прямо в чате' },
] as const;

function enterShop(): void {
  useMilestones.setState({ welcomed: true });
  router.dismissTo('/');
}

export default function Welcome(): ReactNode {
  const footer = (
    <>
      <Button title="Войти по телефону" onPress={() => openSignIn(enterShop)} />
      <Button look="link" title="Сначала посмотрю" onPress={enterShop} />
    </>
  );
  return (
    <Screen offlineText={SIGN_IN_OFFLINE_TEXT}>
      <Body footer={footer}>
        <Panel tone="primary" className="grow items-center justify-center gap-1">
          <Art name="logo" size={128} />
          <Txt kind="display" role="heading">
            Лукошко
          </Txt>
          <Txt className="text-center">Детский магазин для всей семьи</Txt>
        </Panel>
        <View>
          {PROMISES.map(({ icon, ...words }) => (
            <Row key={icon} leading={<Art name={icon} size={44} />} {...words} />
          ))}
        </View>
      </Body>
    </Screen>
  );
}
