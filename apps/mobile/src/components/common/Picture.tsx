import { thumbnailOf, type IconName } from '@lukoshko/core';
import { Image } from 'expo-image';
import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useServices } from '@/providers/services';
import { Art } from './Art';

interface Props {
  /** A public picture's address on our server. */
  photo: string | null | undefined;
  /** Sizes and rounds the frame. */
  className: string;
  /** Loads the picture itself and not its thumbnail. */
  full?: boolean;
  /** Drawn when there is no picture, or it can't be loaded. */
  icon?: IconName;
  iconSize?: number;
}

export function Picture({ photo, className, full, icon = 'logo', iconSize = 32 }: Props): ReactNode {
  const { baseUrl } = useServices().connection;
  const [failed, setFailed] = useState<string>();
  const thumbnail = photo && { uri: baseUrl + thumbnailOf(photo) };
  return (
    <View aria-hidden className={`items-center justify-center overflow-hidden bg-bonus-tint ${className}`}>
      {(!photo || failed === photo) && <Art name={icon} size={iconSize} />}
      {thumbnail ? (
        <Image
          source={full ? { uri: baseUrl + photo } : thumbnail}
          placeholder={full ? thumbnail : undefined}
          placeholderContentFit="cover"
          recyclingKey={photo}
          cachePolicy="memory-disk"
          accessibilityLabel=""
          onError={() => setFailed(photo)}
          style={StyleSheet.absoluteFill}
        />
      ) : null}
    </View>
  );
}
