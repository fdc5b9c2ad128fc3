import { unitsAt, type Store, type Variant } from '@lukoshko/core';
import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { goBack } from '@/hooks/navigation';
import { useWhereabouts } from '@/hooks/whereabouts';
import { useSession } from '@/stores/session';
import { formatDistance, kilometresBetween } from '@/utils/distance';
import { describeUnits } from '@/utils/stock-words';
import { Button, Note, Pill, Row, RowGroup, Section, Sheet } from '../common';
import { useLast } from '../overlays/useLast';
import { CAN_SHOW_MAP, StoreMap } from './StoreMap';

/** The stores on a map and in a list: nearest first, or by city when we don't know where the phone is. */
export function StoreFinder({ stores, variant }: { stores: Store[]; variant?: Variant }): ReactNode {
  const [whereabouts, locate] = useWhereabouts();
  const here = typeof whereabouts === 'object' ? whereabouts : undefined;
  const chosenId = useSession((session) => session.storeId);
  const [opened, setOpened] = useState<Store | null>(null);
  const shown = useLast(opened);

  const sorted = here ? [...stores].sort((a, b) => kilometresBetween(here, a) - kilometresBetween(here, b)) : stores;
  const groupOf = (store: Store): string => (here ? 'Рядом с вами' : store.city);
  const pills = ({ id }: Store): ReactNode => (
    <>
      {variant && (
        <Pill tone={unitsAt(variant, id) > 0 ? 'primary' : 'neutral'} text={describeUnits(unitsAt(variant, id))} />
      )}
      {id === chosenId && <Pill tone="family" text="Ваш магазин" />}
    </>
  );
  const choose = ({ id }: Store): void => {
    useSession.setState({ storeId: id });
    setOpened(null);
    if (variant) goBack();
  };

  return (
    <>
      {CAN_SHOW_MAP && whereabouts !== 'denied' && (
        <View className="h-56 overflow-hidden rounded-2xl">
          <StoreMap stores={stores} city={here && sorted[0]?.city} onOpen={setOpened} />
        </View>
      )}
      {whereabouts === 'unasked' && <Button look="soft" glyph="near-me" title="Показать ближайшие" onPress={locate} />}
      {whereabouts === 'denied' && (
        <Note glyph="location-off" text="Геопозиция недоступна, поэтому магазины показаны по городам." />
      )}
      {[...new Set(sorted.map(groupOf))].map((group) => (
        <Section key={group} title={group}>
          <RowGroup>
            {sorted
              .filter((store) => groupOf(store) === group)
              .map((store) => (
                <Row
                  key={store.id}
                  glyph="storefront"
                  tone="info"
                  title={store.title}
                  caption={
                    here
                      ? `${formatDistance(kilometresBetween(here, store))} · ${store.city}, ${store.address}`
                      : store.address
                  }
                  below={pills(store)}
                  onPress={() => setOpened(store)}
                />
              ))}
          </RowGroup>
        </Section>
      ))}
      {shown && (
        <Sheet open={opened !== null} title={shown.title} onClose={() => setOpened(null)}>
          <View>
            <Row glyph="place" tone="info" title={shown.address} caption={shown.city} below={pills(shown)} />
            <Row glyph="schedule" tone="bonus" title={shown.hours} caption="Часы работы" />
          </View>
          <Button title="Забирать заказы здесь" onPress={() => choose(shown)} />
        </Sheet>
      )}
    </>
  );
}
