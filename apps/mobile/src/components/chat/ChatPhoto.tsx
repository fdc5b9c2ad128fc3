import { photoIdOf } from '@lukoshko/core';
import { Image } from 'expo-image';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { palette } from '@/constants/theme';
import { useChatPhoto } from '@/hooks/chat-photos';
import { useServices } from '@/providers/services';
import { Glyph, Tap } from '../common';

/** In a bubble, a photo takes this share of the screen's width. */
const SHARE = 0.55;
const WIDEST = 280;

/** Very tall and very wide photos are cropped here, and seen whole on a tap. */
function PhotoFrame({ uri, ratio, side }: { uri?: string; ratio: number; side?: number }): ReactNode {
  const inBubble = Math.min(useWindowDimensions().width * SHARE, WIDEST);
  const width = side ?? inBubble;
  return (
    <View
      className="my-1 items-center justify-center overflow-hidden rounded-xl bg-line"
      style={{ width, height: width / Math.min(Math.max(ratio || 1, 0.75), 2) }}
    >
      <Glyph name="image" size={32} color={palette.outline} />
      {uri ? (
        <Image source={{ uri }} cachePolicy="none" accessibilityLabel="Фото" style={StyleSheet.absoluteFill} />
      ) : null}
    </View>
  );
}

/** A photo that is still on the phone. */
export function KeptPhoto({ name, ...size }: { name: string; ratio: number; side?: number }): ReactNode {
  return <PhotoFrame uri={useServices().photoFolder.uriOf(name)} {...size} />;
}

export function SentPhoto({ photoUrl, ratio }: { photoUrl: string; ratio: number }): ReactNode {
  return (
    <Tap aria-label="Открыть фото" onPress={() => openPhoto(photoUrl)}>
      <PhotoFrame uri={useChatPhoto(photoUrl).data} ratio={ratio} />
    </Tap>
  );
}

export function openPhoto(photoUrl: string): void {
  router.push(`/photo/${photoIdOf(photoUrl)}`);
}
