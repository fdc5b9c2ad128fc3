import type { Page, Tile } from '@lukoshko/core';
import type { ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';
import type { Paged } from '@/api/types';
import { Bone, PagedList, Skeleton, type EmptyStateProps } from '../common';
import { ProductTile } from './ProductTile';

const WIDEST_TILE = 240;

export function GridSkeleton(): ReactNode {
  return (
    <Skeleton>
      {[0, 1].map((row) => (
        <View key={row} className="flex-row gap-3">
          {[0, 1].map((column) => (
            <View key={column} className="flex-1 gap-2 pb-4">
              <Bone className="h-36" />
              <Bone className="h-4 w-1/2" />
              <Bone className="h-4" />
            </View>
          ))}
        </View>
      ))}
    </Skeleton>
  );
}

export function ProductGrid(props: {
  query: Paged<Page<Tile>>;
  empty: EmptyStateProps;
  header?: ReactNode;
}): ReactNode {
  const columns = Math.max(2, Math.ceil(useWindowDimensions().width / WIDEST_TILE));
  return (
    <PagedList
      {...props}
      columns={columns}
      skeleton={<GridSkeleton />}
      renderItem={(tile) => <ProductTile tile={tile} />}
    />
  );
}
