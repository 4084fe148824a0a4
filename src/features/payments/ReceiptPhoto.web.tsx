import { useLayoutEffect, useRef, useState, type CSSProperties, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../components/Button';
import { layout } from '../../components/layout';
import { GUTTER } from '../../design/tokens';

const FRAME: CSSProperties = { position: 'absolute', inset: 0, overflow: 'auto' };

/** A browser pinches the page by itself. The button is for a mouse or keyboard. */
export function ReceiptPhoto({ uri, onError }: { uri: string; onError: () => void }): ReactElement {
  const { t } = useTranslation();
  const frame = useRef<HTMLDivElement>(null);
  const [zoomed, setZoomed] = useState(false);
  const size = zoomed ? '300%' : '100%';
  useLayoutEffect(() => {
    const box = frame.current;
    box?.scrollTo((box.scrollWidth - box.clientWidth) / 2, (box.scrollHeight - box.clientHeight) / 2);
  }, [zoomed]);

  return (
    <View style={layout.fill}>
      <View style={layout.fill}>
        <div ref={frame} tabIndex={0} style={FRAME}>
          <img
            src={uri}
            alt={t('receipts.image')}
            onError={onError}
            style={{ display: 'block', width: size, height: size, objectFit: 'contain' }}
          />
        </div>
      </View>
      <Button
        kind="text"
        icon={zoomed ? 'zoom-out' : 'zoom-in'}
        label={t(zoomed ? 'receipts.zoomOut' : 'receipts.zoomIn')}
        onPress={() => setZoomed(!zoomed)}
        style={styles.zoom}
      />
    </View>
  );
}

const styles = StyleSheet.create({ zoom: { alignSelf: 'center', marginBottom: -GUTTER / 2, marginTop: GUTTER / 2 } });
