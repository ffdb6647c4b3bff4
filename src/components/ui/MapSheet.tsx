import BottomSheet, {
  BottomSheetScrollView,
  type BottomSheetScrollViewMethods,
} from '@gorhom/bottom-sheet';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import {
  useCallback,
  useEffect,
  useMemo,
  useRef,
  useState,
  type ReactNode,
} from 'react';
import { StyleSheet, View, type LayoutChangeEvent } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useTranslation } from '../../i18n';
import { createStyles, spacing, TOUCH_TARGET } from '../../theme';
import { Icon } from './Icon';
import { useBottomPadding } from './Screen';
import {
  SheetStateContext,
  SHEET_ACCESSIBILITY_PROPS,
  SHEET_HANDLE_HEIGHT,
  SheetBackground,
  useSheetStyles,
} from './sheetParts';
import { Text } from './Text';
import { Touchable } from './Touchable';

const DEFAULT_MAX_COLLAPSED_SHARE = 0.66;
/** The expanded sheet stops below the buttons that float on the map, and the map's credit. */
const FLOATING_BUTTON_ROW_HEIGHT = TOUCH_TARGET + spacing.xxl;
const MORE_ROW_HEIGHT = 32;
const HANDLE_HIT_SLOP = (TOUCH_TARGET - SHEET_HANDLE_HEIGHT) / 2;

interface MapSheetProps {
  /** Visible when collapsed; its height sets the collapsed height. */
  summary: ReactNode;
  /** Details that dragging or tapping the handle reveals. */
  children?: ReactNode;
  /** Actions that stay visible at every height. */
  footer?: ReactNode;
  isExpanded?: boolean;
  onExpandedChange?: (isExpanded: boolean) => void;
  /** The most of the screen's height that the collapsed sheet covers, 0–1. A taller summary scrolls. */
  maxCollapsedShare?: number;
  /** The part of the screen's height that the expanded sheet leaves to the map, 0–1. */
  expandedMapShare?: number;
  /** How far the content scrolls when the sheet expands, to make room for the details. */
  expandedScrollOffset?: number;
  /** Reports the height that the sheet covers at rest, so that the map can frame content above it. */
  onHeightChange?: (height: number) => void;
}

function useMeasuredHeight() {
  const [height, setHeight] = useState(0);
  const handleLayout = useCallback(
    (event: LayoutChangeEvent) =>
      setHeight(Math.round(event.nativeEvent.layout.height)),
    [],
  );
  return [height, handleLayout] as const;
}

/** A persistent sheet over a full-screen map. Render it last in the screen's root view. */
export function MapSheet({
  summary,
  children,
  footer,
  isExpanded = false,
  onExpandedChange,
  maxCollapsedShare = DEFAULT_MAX_COLLAPSED_SHARE,
  expandedMapShare = 0,
  expandedScrollOffset = 0,
  onHeightChange,
}: MapSheetProps) {
  const { t } = useTranslation('ui');
  const styles = useStyles();
  const sheetStyles = useSheetStyles();
  const { top } = useSafeAreaInsets();
  const paddingBottom = useBottomPadding();
  const isMotionReduced = useReducedMotion();
  const sheetRef = useRef<BottomSheet>(null);
  const scrollRef = useRef<BottomSheetScrollViewMethods>(null);
  const hasDetails = Boolean(children);
  const requestedIndex = isExpanded && hasDetails ? 1 : 0;
  // The library skips `onChange` when its `index` prop changes, so later moves go through the ref.
  const [initialIndex] = useState(requestedIndex);
  const [settledIndex, setSettledIndex] = useState(initialIndex);
  const [screenHeight, handleScreenLayout] = useMeasuredHeight();
  const [summaryHeight, handleSummaryLayout] = useMeasuredHeight();
  const [footerHeight, handleFooterLayout] = useMeasuredHeight();

  const contentHeight = SHEET_HANDLE_HEIGHT + summaryHeight + footerHeight;
  const maxCollapsedHeight = Math.max(
    SHEET_HANDLE_HEIGHT,
    Math.round(screenHeight * maxCollapsedShare),
  );
  const collapsedHeight = Math.min(contentHeight, maxCollapsedHeight);
  const mapHeight = Math.max(
    top + FLOATING_BUTTON_ROW_HEIGHT,
    Math.round(screenHeight * expandedMapShare),
  );
  const expandedHeight = Math.max(
    collapsedHeight + 1,
    screenHeight - mapHeight,
  );
  const isSummaryClipped = screenHeight > 0 && contentHeight > collapsedHeight;
  const isExpandable = hasDetails || isSummaryClipped;
  const snapPoints = useMemo(
    () =>
      isExpandable ? [collapsedHeight, expandedHeight] : [collapsedHeight],
    [collapsedHeight, expandedHeight, isExpandable],
  );
  const isOpen = isExpandable && settledIndex === 1;

  const isMeasured = screenHeight > 0 && summaryHeight > 0;
  const coveredHeight = isOpen ? expandedHeight : collapsedHeight;
  useEffect(() => {
    if (isMeasured) {
      onHeightChange?.(coveredHeight);
    }
  }, [coveredHeight, isMeasured, onHeightChange]);

  useEffect(() => {
    sheetRef.current?.snapToIndex(requestedIndex);
  }, [requestedIndex]);

  const scrollOffset = isOpen ? expandedScrollOffset : 0;
  useEffect(() => {
    scrollRef.current?.scrollTo({
      y: scrollOffset,
      animated: !isMotionReduced,
    });
  }, [isMotionReduced, isOpen, scrollOffset]);

  const renderHandle = useCallback(() => {
    const grabber = <View style={sheetStyles.grabber} />;
    return isExpandable ? (
      <Touchable
        aria-label={t(isOpen ? 'hideDetails' : 'showDetails')}
        aria-expanded={isOpen}
        hitSlop={HANDLE_HIT_SLOP}
        onPress={() => sheetRef.current?.snapToIndex(isOpen ? 0 : 1)}
        style={sheetStyles.handle}
      >
        {grabber}
      </Touchable>
    ) : (
      <View style={sheetStyles.handle}>{grabber}</View>
    );
  }, [isExpandable, isOpen, sheetStyles, t]);

  return (
    <View
      onLayout={handleScreenLayout}
      style={[StyleSheet.absoluteFill, styles.overlay]}
    >
      <BottomSheet
        {...SHEET_ACCESSIBILITY_PROPS}
        ref={sheetRef}
        index={initialIndex}
        snapPoints={snapPoints}
        enableDynamicSizing={false}
        animateOnMount={false}
        backgroundComponent={SheetBackground}
        handleComponent={renderHandle}
        onChange={index => {
          setSettledIndex(index);
          onExpandedChange?.(index === 1);
        }}
      >
        <BottomSheetScrollView
          ref={scrollRef}
          keyboardShouldPersistTaps="handled"
        >
          <SheetStateContext value="open">
            <View onLayout={handleSummaryLayout} style={styles.section}>
              {summary}
            </View>
            {hasDetails && (
              <View
                aria-hidden={isMeasured && !isOpen}
                style={[styles.section, styles.details]}
              >
                {children}
              </View>
            )}
            <View style={{ height: footerHeight }} />
          </SheetStateContext>
        </BottomSheetScrollView>
      </BottomSheet>
      {isSummaryClipped && !isOpen && (
        <Touchable
          hitSlop={{ top: TOUCH_TARGET - MORE_ROW_HEIGHT }}
          onPress={() => sheetRef.current?.snapToIndex(1)}
          style={styles.moreRow}
        >
          <Icon icon={ChevronUp} size={16} color="primary" />
          <Text variant="label" color="primary" maxFontSizeMultiplier={1.5}>
            {t('showMore')}
          </Text>
        </Touchable>
      )}
      <View
        onLayout={handleFooterLayout}
        style={[
          styles.footer,
          !!footer && styles.filledFooter,
          { paddingBottom },
        ]}
      >
        {footer}
      </View>
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  overlay: {
    pointerEvents: 'box-none',
    justifyContent: 'flex-end',
    overflow: 'hidden',
  },
  section: { gap: spacing.md, paddingHorizontal: spacing.lg },
  details: { paddingTop: spacing.lg, paddingBottom: spacing.sm },
  moreRow: {
    minHeight: MORE_ROW_HEIGHT,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
    paddingTop: spacing.sm,
    borderTopWidth: 1,
    borderTopColor: colors.border,
    backgroundColor: colors.card,
  },
  footer: {
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    backgroundColor: colors.card,
  },
  filledFooter: { paddingTop: spacing.md },
}));
