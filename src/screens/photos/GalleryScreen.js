import { StatusBar } from 'expo-status-bar';
import { useRef, useState } from 'react';
import { FlatList, StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { IconButton, Photo, Row, Text } from '../../components/index.js';
import { color } from '../../constants/theme.js';
import { useWords } from '../../i18n/useWords.js';

const styles = StyleSheet.create({
  ground: { flex: 1, backgroundColor: color.abyss },
  bar: { position: 'absolute', left: 0, right: 0 },
});

export default function GalleryScreen({ navigation, route }) {
  const { t } = useWords();
  const { photoKeys, photoUrls = [], index: first = 0 } = route.params;
  const photos = [...photoKeys.map((photoKey) => ({ photoKey })), ...photoUrls.map((uri) => ({ uri }))];
  const { width, height } = useWindowDimensions();
  const insets = useSafeAreaInsets();
  const list = useRef(null);
  const [index, setIndex] = useState(first);
  const turn = (step) => list.current.scrollToIndex({ index: index + step });

  return (
    <View style={styles.ground}>
      <StatusBar style="light" />
      <FlatList
        ref={list}
        horizontal
        pagingEnabled
        tabIndex={0}
        showsHorizontalScrollIndicator={false}
        windowSize={3}
        initialNumToRender={1}
        initialScrollIndex={first}
        data={photos}
        keyExtractor={({ photoKey, uri }) => photoKey ?? uri}
        getItemLayout={(keys, at) => ({ index: at, length: width, offset: width * at })}
        onScroll={({ nativeEvent }) => setIndex(Math.round(nativeEvent.contentOffset.x / width))}
        renderItem={({ item }) => <Photo {...item} size="full" fit="contain" style={{ width, height }} />}
      />
      <Row pad="md" style={[styles.bar, { top: insets.top }]}>
        <IconButton icon="close" label={t('common.close')} onPress={navigation.goBack} />
      </Row>
      <Row pad="lg" gap="xl" justify="center" style={[styles.bar, { bottom: insets.bottom }]}>
        <IconButton icon="chevron-back" label={t('photos.previous')} disabled={index <= 0} onPress={() => turn(-1)} />
        <Text as="strong" ink="onDark">{`${index + 1} / ${photos.length}`}</Text>
        <IconButton
          icon="chevron-forward"
          label={t('photos.next')}
          disabled={index >= photos.length - 1}
          onPress={() => turn(1)}
        />
      </Row>
    </View>
  );
}
