import {
  BottomSheetBackdrop,
  BottomSheetModal,
  BottomSheetScrollView,
  type BottomSheetBackdropProps,
} from '@gorhom/bottom-sheet';
import X from 'lucide-react-native/icons/x';
import { memo, useEffect, useRef, useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useTranslation } from '../../i18n';
import { spacing } from '../../theme';
import { IconButton } from './IconButton';
import {
  SheetStateContext,
  SHEET_ACCESSIBILITY_PROPS,
  SheetBackground,
  useSheetStyles,
} from './sheetParts';
import { Text } from './Text';
import { useBackHandler } from './useBackHandler';

const FULL_HEIGHT_SNAP_POINTS = ['100%'];

interface ModalSheetProps {
  isVisible: boolean;
  /** Called when the user closes the sheet, never when `isVisible` turns false. Must clear `isVisible`. */
  onClose: () => void;
  /** Adds a heading with a close button. */
  title?: string;
  /** Fills the screen instead of fitting the content, for content whose height keeps changing. */
  isFullHeight?: boolean;
  /** Ignores taps outside the sheet and swipes, for a question that a stray touch must not answer. */
  isAnswerRequired?: boolean;
  children: ReactNode;
  testID?: string;
}

function Backdrop(props: BottomSheetBackdropProps) {
  const { t } = useTranslation('ui');
  return (
    <BottomSheetBackdrop
      {...props}
      appearsOnIndex={0}
      disappearsOnIndex={-1}
      accessibilityLabel={t('closeSheet')}
      accessibilityHint=""
    />
  );
}

function InertBackdrop(props: BottomSheetBackdropProps) {
  return (
    <BottomSheetBackdrop
      {...props}
      appearsOnIndex={0}
      disappearsOnIndex={-1}
      pressBehavior="none"
      accessible={false}
    />
  );
}

function Handle() {
  const sheetStyles = useSheetStyles();
  return (
    <View style={sheetStyles.handle}>
      <View style={sheetStyles.grabber} />
    </View>
  );
}

function BlankHandle() {
  return <View style={useSheetStyles().handle} />;
}

/**
 * A sheet above the whole app. Sheets stack, so an alert can open over another sheet.
 * The content renders in a portal and cannot use the screen's navigation context.
 */
export function ModalSheet({ isVisible, ...props }: ModalSheetProps) {
  const [isMounted, setIsMounted] = useState(isVisible);
  const [wasVisible, setWasVisible] = useState(isVisible);
  // The library cannot reopen a sheet that is still closing, so each presentation is a new instance.
  const [presentationCount, setPresentationCount] = useState(0);
  if (isVisible !== wasVisible) {
    setWasVisible(isVisible);
    if (isVisible) {
      setPresentationCount(presentationCount + 1);
    }
  }
  if (isVisible && !isMounted) {
    setIsMounted(true);
  }
  return isMounted ? (
    <PresentedSheet
      key={presentationCount}
      {...props}
      isVisible={isVisible}
      onDismissed={() => setIsMounted(false)}
    />
  ) : null;
}

/** Keeps its last children while the sheet closes, because a change of height would reopen it. */
const SheetContent = memo(
  ({ children }: Pick<ModalSheetProps, 'isVisible' | 'children'>) => children,
  (_previous, next) => !next.isVisible,
);

function PresentedSheet({
  isVisible,
  onClose,
  onDismissed,
  title,
  isFullHeight = false,
  isAnswerRequired = false,
  children,
  testID,
}: ModalSheetProps & { onDismissed: () => void }) {
  const { t } = useTranslation('ui');
  const { top, bottom } = useSafeAreaInsets();
  const sheetRef = useRef<BottomSheetModal>(null);
  const [hasOpened, setHasOpened] = useState(false);
  // The library keeps the first `onDismiss` that it receives, so the handler reads current props from a ref.
  const latestProps = useRef({ isVisible, onClose });
  useEffect(() => {
    latestProps.current = { isVisible, onClose };
  });

  useBackHandler(isVisible, onClose);
  useEffect(() => {
    sheetRef.current?.present();
  }, []);
  // The library ignores a dismissal that comes before the sheet has opened, as when the phone is locked.
  useEffect(() => {
    if (!isVisible && hasOpened) {
      sheetRef.current?.dismiss();
    }
  }, [isVisible, hasOpened]);

  function handleDismiss() {
    if (latestProps.current.isVisible) {
      latestProps.current.onClose();
    }
    onDismissed();
  }

  return (
    <BottomSheetModal
      {...SHEET_ACCESSIBILITY_PROPS}
      ref={sheetRef}
      stackBehavior="push"
      topInset={top + spacing.sm}
      enableDynamicSizing={!isFullHeight}
      snapPoints={isFullHeight ? FULL_HEIGHT_SNAP_POINTS : undefined}
      keyboardBlurBehavior="restore"
      enablePanDownToClose={!isAnswerRequired}
      backdropComponent={isAnswerRequired ? InertBackdrop : Backdrop}
      backgroundComponent={SheetBackground}
      handleComponent={isAnswerRequired ? BlankHandle : Handle}
      onChange={() => setHasOpened(true)}
      onDismiss={handleDismiss}
    >
      <BottomSheetScrollView keyboardShouldPersistTaps="handled">
        <View
          testID={testID}
          role="dialog"
          aria-modal
          aria-label={title}
          onAccessibilityEscape={onClose}
          style={[
            styles.content,
            { paddingBottom: Math.max(bottom, spacing.lg) },
          ]}
        >
          {title !== undefined && (
            <View style={styles.titleRow}>
              <Text role="heading" variant="heading" style={styles.title}>
                {title}
              </Text>
              <IconButton
                icon={X}
                label={t('close')}
                color="textSecondary"
                onPress={onClose}
              />
            </View>
          )}
          <SheetStateContext value={hasOpened ? 'open' : 'opening'}>
            <SheetContent isVisible={isVisible}>{children}</SheetContent>
          </SheetStateContext>
        </View>
      </BottomSheetScrollView>
    </BottomSheetModal>
  );
}

const styles = StyleSheet.create({
  content: { gap: spacing.md, paddingHorizontal: spacing.lg },
  titleRow: {
    flexDirection: 'row',
    alignItems: 'center',
    marginRight: -spacing.sm,
    marginBottom: -spacing.xs,
  },
  title: { flex: 1 },
});
