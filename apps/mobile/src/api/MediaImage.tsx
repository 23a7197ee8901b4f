import { Image, type ImageContentFit } from 'expo-image';
import { useMemo, useState, type ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import { useApi } from './ApiContext';
import { getMediaUrl } from './mediaCache';
import { useMediaFile } from './useMediaFile';

interface MediaImageProps {
  mediaKey: string | null;
  /** Empty for a decorative image. */
  alt: string;
  style?: StyleProp<ViewStyle>;
  contentFit?: ImageContentFit;
  /** Shown while the image downloads, and when it is missing or unreadable. */
  fallback?: ReactNode;
  /** False keeps the image in memory only, as likeness photos require. */
  isCached?: boolean;
}

export function MediaImage({ mediaKey, alt, style, contentFit = 'cover', fallback, isCached = true }: MediaImageProps) {
  const api = useApi();
  const localUri = useMediaFile(isCached ? mediaKey : null).data?.uri;
  const [failedKey, setFailedKey] = useState<string | null>(null);

  const source = useMemo(() => {
    if (mediaKey === null || mediaKey === failedKey) return null;
    if (!isCached) return { uri: api.baseUrl + getMediaUrl(mediaKey), headers: api.authorizationHeaders };
    return localUri === undefined ? null : { uri: localUri };
  }, [api, failedKey, isCached, localUri, mediaKey]);

  return (
    <View style={[styles.frame, style]}>
      {source === null ? (
        fallback
      ) : (
        <Image
          source={source}
          accessibilityLabel={alt}
          accessible={alt !== ''}
          contentFit={contentFit}
          draggable={false}
          cachePolicy="memory"
          recyclingKey={mediaKey}
          onError={() => setFailedKey(mediaKey)}
          style={StyleSheet.absoluteFill}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { overflow: 'hidden' },
});
