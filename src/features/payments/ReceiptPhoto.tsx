import { Image } from 'expo-image';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { fitContainer, ResumableZoom } from 'react-native-zoom-toolkit';

const MOST_ZOOM = 6;

/** Pinch or double tap to zoom. */
export function ReceiptPhoto({ uri, onError }: { uri: string; onError: () => void }): ReactElement {
  const { t } = useTranslation();
  const [frame, setFrame] = useState({ width: 1, height: 1 });
  const [aspectRatio, setAspectRatio] = useState(1);
  return (
    <GestureHandlerRootView style={styles.frame} onLayout={({ nativeEvent }) => setFrame(nativeEvent.layout)}>
      <ResumableZoom extendGestures maxScale={MOST_ZOOM}>
        {/* At full size, so that small print stays sharp, and uncached, so that a removed receipt leaves no copy. */}
        <Image
          accessible
          accessibilityLabel={t('receipts.image')}
          source={{ uri }}
          contentFit="contain"
          allowDownscaling={false}
          cachePolicy="none"
          onLoad={({ source }) => setAspectRatio(source.width / source.height)}
          onError={onError}
          style={fitContainer(aspectRatio, frame)}
        />
      </ResumableZoom>
    </GestureHandlerRootView>
  );
}

const styles = StyleSheet.create({ frame: { flex: 1, overflow: 'hidden' } });
