import { useRef, useState, type ReactNode } from 'react';
import { ScrollView, useWindowDimensions, View } from 'react-native';
import { Picture, Tap } from '../common';

const TALLEST = 320;

/** A product's photos, edge to edge: swiped, or picked from their thumbnails. */
export function PhotoPager({ photos }: { photos: string[] }): ReactNode {
  const { width } = useWindowDimensions();
  const pager = useRef<ScrollView>(null);
  const [shown, setShown] = useState(0);
  const size = { width, height: Math.min(width * 0.8, TALLEST) };
  return (
    <View className="-mx-4 -mt-4">
      <ScrollView
        ref={pager}
        horizontal
        pagingEnabled
        tabIndex={0}
        showsHorizontalScrollIndicator={false}
        scrollEventThrottle={50}
        onScroll={({ nativeEvent }) => setShown(Math.round(nativeEvent.contentOffset.x / width))}
      >
        {(photos.length > 0 ? photos : [null]).map((photo, index) => (
          <View key={index} style={size}>
            <Picture full photo={photo} iconSize={128} className="flex-1" />
          </View>
        ))}
      </ScrollView>
      {photos.length > 1 && (
        <ScrollView
          showsVerticalScrollIndicator={false}
          className="absolute bottom-0 left-4 top-0"
          contentContainerClassName="grow justify-end gap-2 py-3"
        >
          {photos.map((photo, index) => (
            <Tap
              key={index}
              aria-label={`Фото ${index + 1} из ${photos.length}`}
              onPress={() => pager.current?.scrollTo({ x: index * width })}
            >
              <Picture
                photo={photo}
                className={`h-11 w-11 rounded-xl border-2 ${index === shown ? 'border-primary-text' : 'border-white'}`}
              />
            </Tap>
          ))}
        </ScrollView>
      )}
    </View>
  );
}
