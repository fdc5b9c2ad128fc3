import { linesAt, type CartLine } from '@lukoshko/core';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useStores } from '@/hooks/stores';
import { useSession } from '@/stores/session';
import { ChoiceRow, Note, NotYet, Pill } from '../common';

function Coverage({ has, of }: { has: number; of: number }): ReactNode {
  if (has === of) return <Pill text="Есть всё" />;
  return has === 0 ? <Pill tone="neutral" text="Ничего нет" /> : <Pill tone="bonus" text={`Есть ${has} из ${of}`} />;
}

/** Chooses the pickup store. Those that have the most of these lines come first. */
export function StorePicker({
  lines,
  chosenId,
  onChosen,
}: {
  lines: CartLine[];
  chosenId?: string;
  onChosen?(): void;
}): ReactNode {
  const stores = useStores();
  if (!stores.data) return <NotYet query={stores} />;
  if (stores.data.length === 0) return <Note text="Самовывоза пока нет." />;
  const ranked = stores.data
    .map((store) => ({ ...store, has: linesAt(lines, store.id) }))
    .sort((a, b) => b.has - a.has);
  return (
    <View>
      {ranked.map(({ id, title, city, address, has }) => (
        <ChoiceRow
          key={id}
          title={title}
          caption={`${city}, ${address}`}
          below={lines.length > 0 && <Coverage has={has} of={lines.length} />}
          chosen={id === chosenId}
          onPress={() => {
            useSession.setState({ storeId: id });
            onChosen?.();
          }}
        />
      ))}
    </View>
  );
}
