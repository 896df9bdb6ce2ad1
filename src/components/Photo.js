import { Image } from 'expo-image';
import { useMemo } from 'react';
import { StyleSheet, View } from 'react-native';
import { color, radius } from '../constants/theme.js';
import { useWorkspace } from '../queries/session.js';
import { Icon } from './Icon.js';

const styles = StyleSheet.create({
  frame: { alignItems: 'center', justifyContent: 'center', overflow: 'hidden' },
  recessed: { backgroundColor: color.recess },
  thumb: { width: 56, height: 56, borderRadius: radius.small },
});

/** A stored photo by its key, or a file by its `uri`. With neither, or until it loads, an icon. */
export function Photo({ photoKey, uri, size = 'thumb', fit = 'cover', icon = 'home-outline', style }) {
  const { api } = useWorkspace();
  const source = useMemo(
    () => (photoKey ? api.photoSource(photoKey, size) : uri && { uri }),
    [api, photoKey, size, uri],
  );
  return (
    <View style={[styles.frame, fit === 'cover' && styles.recessed, style]}>
      {fit === 'cover' ? <Icon name={icon} size={26} ink="outline" /> : null}
      {source ? (
        <Image
          source={source}
          recyclingKey={photoKey ?? uri}
          contentFit={fit}
          accessibilityLabel=""
          style={StyleSheet.absoluteFill}
        />
      ) : null}
    </View>
  );
}

/** A property's cover, at the size of a row. */
export function Thumbnail({ property }) {
  return <Photo photoKey={property.photoKeys[0]} uri={property.coverUrl} style={styles.thumb} />;
}
