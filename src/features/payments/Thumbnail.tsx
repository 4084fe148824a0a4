import { Image } from 'expo-image';
import { useState, type ReactElement } from 'react';
import { Pressable, View } from 'react-native';
import { Icon } from '../../components/Icon';
import { layout } from '../../components/layout';
import { usePhotoPreview, useReceiptUri } from '../../context/receipts';
import { themedStyles, usePalette } from '../../design/theme';
import { RADIUS } from '../../design/tokens';
import { PDF } from '../../domain/receipts';
import type { Attachment } from '../../domain/records';

export interface ThumbnailPress {
  name: string;
  onPress: () => void;
  /** Marks it as one that a tap removes. */
  removes?: boolean;
}

export function Thumbnail({
  uri,
  mimeType,
  press,
}: {
  uri?: string | null;
  mimeType: string;
  press: ThumbnailPress;
}): ReactElement {
  const styles = useStyles();
  const palette = usePalette();
  const [unreadable, setUnreadable] = useState(false);
  const preview = usePhotoPreview(mimeType === PDF ? null : uri);
  return (
    <Pressable
      role="button"
      aria-label={press.name}
      onPress={press.onPress}
      style={({ pressed }) => [styles.frame, pressed && layout.pressed]}
    >
      {preview && !unreadable ? (
        <Image
          aria-hidden
          alt=""
          source={{ uri: preview }}
          cachePolicy="none"
          enforceEarlyResizing
          onError={() => setUnreadable(true)}
          style={styles.image}
        />
      ) : (
        <Icon name={mimeType === PDF ? 'file-text' : 'image'} color={palette.muted} size={26} />
      )}
      {press.removes && (
        <View style={styles.badge}>
          <Icon name="x" color={palette.overdue} size={14} />
        </View>
      )}
    </Pressable>
  );
}

export function StoredThumbnail({
  attachment,
  press,
}: {
  attachment: Attachment;
  press: ThumbnailPress;
}): ReactElement {
  return <Thumbnail uri={useReceiptUri(attachment)} mimeType={attachment.mimeType} press={press} />;
}

const useStyles = themedStyles((palette) => ({
  frame: {
    width: 60,
    height: 60,
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    borderRadius: RADIUS.control,
    borderWidth: 1,
    borderColor: palette.border,
    backgroundColor: palette.fill,
  },
  image: { width: 60, height: 60 },
  badge: {
    position: 'absolute',
    top: 2,
    right: 2,
    padding: 3,
    borderRadius: RADIUS.pill,
    backgroundColor: palette.overdueTint,
  },
}));
