import { formatAge, type Child } from '@lukoshko/core';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useSession } from '@/stores/session';
import { Art, Button, Note, Row, RowGroup } from '../common';

export function ChildCard({ child }: { child: Child }): ReactNode {
  const mine = useSession((session) => session.profileId) === child.createdBy;
  return (
    <RowGroup>
      <Row
        leading={<Art name="baby" size={48} />}
        title={child.name}
        caption={formatAge(child.ageMonths) + (child.clothingSize ? ` · размер ${child.clothingSize}` : '')}
        onPress={mine ? () => router.push(`/children/${child.id}`) : undefined}
      />
      {child.healthNotes ? <Note tone="neutral" glyph="lock" text={child.healthNotes} className="mb-2" /> : null}
      <View className="flex-row flex-wrap gap-2 pb-2.5">
        {mine && (
          <Button
            small
            look="soft"
            glyph="medical-services"
            className="grow"
            title="Чат с врачом"
            onPress={() => router.push(`/doctor/${child.id}`)}
          />
        )}
        <Button
          small
          look="soft"
          glyph="auto-awesome"
          className="grow"
          title="Желания"
          onPress={() => router.push(`/wishes?childId=${child.id}`)}
        />
      </View>
    </RowGroup>
  );
}
