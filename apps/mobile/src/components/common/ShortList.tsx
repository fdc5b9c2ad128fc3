import type { UseQueryResult } from '@tanstack/react-query';
import { Fragment, type ReactNode } from 'react';
import { Button } from './Button';
import { EmptyState, type EmptyStateProps } from './EmptyState';
import { Loaded } from './Loaded';
import { Body } from './Screen';

interface Props<Item> {
  query: UseQueryResult<Item[]>;
  renderItem(item: Item): ReactNode;
  empty: Omit<EmptyStateProps, 'action'>;
  /** The empty state's button, and otherwise the one pinned below the list. */
  action: NonNullable<EmptyStateProps['action']>;
}

/** A person's few records with a button to add one. It takes the place of a screen's Body. */
export function ShortList<Item extends { id: string }>({ query, renderItem, empty, action }: Props<Item>): ReactNode {
  return (
    <Loaded query={query}>
      {(items) => (
        <Body onRefresh={query.refetch} footer={items.length > 0 && <Button {...action} />}>
          {items.length === 0 && <EmptyState {...empty} action={action} />}
          {items.map((item) => (
            <Fragment key={item.id}>{renderItem(item)}</Fragment>
          ))}
        </Body>
      )}
    </Loaded>
  );
}
