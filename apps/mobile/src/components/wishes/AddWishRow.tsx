import { formatAge } from '@lukoshko/core';
import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { useChildren } from '@/hooks/children';
import { useAddWish } from '@/hooks/wishes';
import { toast } from '@/stores/overlays';
import { Row, Sheet } from '../common';

export function AddWishRow({ variantId }: { variantId: string }): ReactNode {
  const { data: children = [] } = useChildren();
  const adding = useAddWish();
  const [asking, setAsking] = useState(false);
  const [first, second] = children;
  if (!first) return null;
  const add = (childId: string): void => {
    setAsking(false);
    adding.mutate({ childId, variantId }, { onSuccess: ({ childName }) => toast(`${childName}: желание добавлено`) });
  };
  return (
    <>
      <Row
        glyph="auto-awesome"
        tone="gift"
        title="В список желаний"
        caption="Близкие увидят, что подарить"
        onPress={() => (second ? setAsking(true) : add(first.id))}
      />
      <Sheet open={asking} title="Чьё это желание?" onClose={() => setAsking(false)}>
        <View>
          {children.map(({ id, name, ageMonths }) => (
            <Row
              key={id}
              glyph="child-care"
              tone="bonus"
              title={name}
              caption={formatAge(ageMonths)}
              onPress={() => add(id)}
            />
          ))}
        </View>
      </Sheet>
    </>
  );
}
