import { router } from 'expo-router';
import type { ReactElement, ReactNode } from 'react';
import { Pressable, StyleSheet, useWindowDimensions, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';

import type { SheetSession } from '../hooks/useSheetSession';
import { defineStyles } from '../theme/defineStyles';
import { MAX_CONTENT_WIDTH, MOTION_DURATION_MS, RADIUS, SPACE } from '../theme/tokens';
import { ActionFooter } from './ActionFooter';
import { FormScrollView } from './FormScrollView';
import { Screen } from './Screen';
import { SheetHeading, type SheetHeadingProps } from './SheetHeading';

const DRAG_ACTIVATION_DISTANCE = 5;
const DRAG_CLOSE_DISTANCE = 80;

interface SheetProps extends Omit<SheetHeadingProps, 'onClose'> {
  session: SheetSession;
  /** The main action, which stays above the keyboard. */
  footer: ReactNode;
  children: ReactNode;
}

/** The session intercepts this navigation, and decides whether and when the route closes. */
function requestClose(): void {
  router.back();
}

/** A bottom sheet. It is the whole content of a transparentModal route. */
export function Sheet({ session, footer, children, ...headingProps }: SheetProps): ReactElement {
  const styles = useStyles();
  const { height: windowHeight } = useWindowDimensions();
  const { openFraction } = session;
  const dragOffset = useSharedValue(0);

  // Only a downward drag activates, so that an upward drag on the heading scrolls the body.
  const dragGesture = Gesture.Pan()
    .runOnJS(true)
    .enabled(!session.isPending)
    .activeOffsetY(DRAG_ACTIVATION_DISTANCE)
    .failOffsetY(-DRAG_ACTIVATION_DISTANCE)
    .onUpdate(({ translationY }) => dragOffset.set(Math.max(0, translationY)))
    .onEnd(({ translationY }) => {
      dragOffset.set(withTiming(0, { duration: MOTION_DURATION_MS }));
      if (translationY > DRAG_CLOSE_DISTANCE) requestClose();
    });

  const scrimStyle = useAnimatedStyle(() => ({ opacity: openFraction.get() }));
  const panelStyle = useAnimatedStyle(() => ({
    transform: [{ translateY: (1 - openFraction.get()) * windowHeight + dragOffset.get() }],
  }));

  return (
    <View style={styles.route}>
      <Animated.View style={[StyleSheet.absoluteFill, styles.scrim, scrimStyle]} />
      <Screen background="transparent">
        <Pressable
          testID="sheet-scrim"
          accessible={false}
          tabIndex={-1}
          onPress={requestClose}
          style={styles.scrimTouchArea}
        />
        <Animated.View
          role="dialog"
          aria-modal
          accessibilityViewIsModal
          aria-label={headingProps.title}
          onAccessibilityEscape={requestClose}
          style={[styles.panel, panelStyle]}
        >
          <FormScrollView bounces={false} contentContainerStyle={styles.body}>
            <GestureDetector gesture={dragGesture}>
              <View collapsable={false}>
                <SheetHeading {...headingProps} onClose={requestClose} />
              </View>
            </GestureDetector>
            {children}
          </FormScrollView>
          <ActionFooter errorMessage={session.errorMessage}>{footer}</ActionFooter>
        </Animated.View>
      </Screen>
    </View>
  );
}

const useStyles = defineStyles((palette) => ({
  route: { flex: 1, overflow: 'hidden' },
  scrim: { backgroundColor: palette.scrim },
  scrimTouchArea: { flexGrow: 1, minHeight: SPACE.md },
  panel: {
    flexShrink: 1,
    alignSelf: 'center',
    width: '100%',
    maxWidth: MAX_CONTENT_WIDTH,
    overflow: 'hidden',
    borderTopLeftRadius: RADIUS.sheet,
    borderTopRightRadius: RADIUS.sheet,
    backgroundColor: palette.cardBackground,
  },
  body: { gap: SPACE.md, paddingHorizontal: SPACE.lg, paddingBottom: SPACE.lg },
}));
