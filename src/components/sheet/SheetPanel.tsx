import BottomSheet, { BottomSheetScrollView, BottomSheetTextInput } from '@gorhom/bottom-sheet';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform, Pressable, TextInput, useWindowDimensions, View } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { Easing } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { themedStyles } from '../../design/theme';
import { CONTENT_WIDTH, GUTTER } from '../../design/tokens';
import { IconButton } from '../Button';
import { InputContext, type InputComponent } from '../fields/TextField';
import { Inline, layout } from '../layout';
import { Heading, InBar } from '../Txt';
import type { SheetProps } from './Sheet';

// The sheet's own input throws in a browser.
const INPUT = { Input: (Platform.OS === 'web' ? TextInput : BottomSheetTextInput) as InputComponent };
const SNAP_POINTS = ['88%'];
const ANIMATION = { duration: 220, easing: Easing.out(Easing.cubic) };

export function SheetPanel({ title, action, onClose, children }: SheetProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const { top, bottom } = useSafeAreaInsets();
  const marginHorizontal = Math.max(0, (useWindowDimensions().width - CONTENT_WIDTH) / 2);
  return (
    <GestureHandlerRootView style={layout.fill}>
      <Pressable aria-hidden tabIndex={-1} onPress={onClose} style={styles.scrim} />
      <BottomSheet
        accessible={false}
        accessibilityRole={null}
        accessibilityLabel={null}
        snapPoints={SNAP_POINTS}
        enableDynamicSizing={false}
        enablePanDownToClose
        enableContentPanningGesture={Platform.OS !== 'web'}
        animationConfigs={ANIMATION}
        topInset={top}
        onClose={onClose}
        // Over-dragging needs hidden room below, which a browser scrolls into on its way to the focus.
        enableOverDrag={false}
        overDragResistanceFactor={0}
        style={{ marginHorizontal }}
        backgroundComponent={Background}
        handleComponent={Handle}
      >
        <InBar>
          <Inline gap={4} style={styles.header}>
            <IconButton icon="x" name={t('actions.close')} color="text" onPress={onClose} />
            <Heading numberOfLines={1} style={layout.grow}>
              {title}
            </Heading>
            {action}
          </Inline>
        </InBar>
        <BottomSheetScrollView keyboardShouldPersistTaps="handled">
          <View style={[styles.content, { paddingBottom: bottom + GUTTER }]}>
            <InputContext value={INPUT}>{children}</InputContext>
          </View>
        </BottomSheetScrollView>
      </BottomSheet>
    </GestureHandlerRootView>
  );
}

// The library's own background and handle announce themselves as sliders.
function Background(): ReactElement {
  return <View style={useStyles().background} />;
}

function Handle(): ReactElement {
  return <View style={useStyles().handle} />;
}

const useStyles = themedStyles((palette) => ({
  scrim: { position: 'absolute', inset: 0, backgroundColor: palette.scrim },
  background: {
    position: 'absolute',
    inset: 0,
    pointerEvents: 'none',
    borderTopLeftRadius: 24,
    borderTopRightRadius: 24,
    borderTopWidth: 1,
    borderColor: palette.border,
    backgroundColor: palette.page,
  },
  handle: {
    alignSelf: 'center',
    width: 36,
    height: 4,
    marginVertical: 10,
    borderRadius: 2,
    backgroundColor: palette.outline,
  },
  header: { paddingLeft: 4, paddingRight: GUTTER, paddingBottom: 4 },
  content: { padding: GUTTER, gap: 18 },
}));
