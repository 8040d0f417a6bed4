import { LinearGradient } from 'expo-linear-gradient';
import { useEffect, useMemo, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle, useSharedValue } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { colors, gradients, radii, shadows, sizes } from '../theme';

const THUMB_SIZE = 24;
const TRACK_HEIGHT = 6;
// A drag must be horizontal by this many points, so that the slider can sit in a scroll view.
const DRAG_THRESHOLD = 4;
const ACCESSIBILITY_ACTIONS = [{ name: 'increment' }, { name: 'decrement' }];
const STEP_BY_ACTION = { increment: 1, decrement: -1 };

/** An integer slider. The thumb moves on the UI thread; `onChange` must keep its identity. */
export function Slider({ value, min, max, onChange, label, valueText, testID }) {
  const [trackWidth, setTrackWidth] = useState(0);
  const thumbValue = useSharedValue(value);
  const isDragging = useSharedValue(false);

  useEffect(() => {
    if (!isDragging.get()) thumbValue.set(value);
  }, [value, thumbValue, isDragging]);

  const gesture = useMemo(() => {
    function moveThumb({ x }) {
      'worklet';
      const fraction = Math.min(1, Math.max(0, (x - THUMB_SIZE / 2) / trackWidth));
      const nextValue = Math.round(min + fraction * (max - min));
      if (nextValue === thumbValue.get()) return;
      thumbValue.set(nextValue);
      scheduleOnRN(onChange, nextValue);
    }
    const pan = Gesture.Pan()
      .activeOffsetX([-DRAG_THRESHOLD, DRAG_THRESHOLD])
      .onStart(() => isDragging.set(true))
      .onUpdate(moveThumb)
      .onFinalize(() => isDragging.set(false));
    return Gesture.Race(pan, Gesture.Tap().onEnd(moveThumb));
  }, [trackWidth, min, max, onChange, thumbValue, isDragging]);

  const pointsPerStep = trackWidth / (max - min);
  const fillStyle = useAnimatedStyle(() => ({
    width: (thumbValue.get() - min) * pointsPerStep + THUMB_SIZE / 2,
  }));
  const thumbStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: (thumbValue.get() - min) * pointsPerStep }],
  }));

  function handleAccessibilityAction({ nativeEvent }) {
    onChange(Math.min(max, Math.max(min, value + STEP_BY_ACTION[nativeEvent.actionName])));
  }

  return (
    <GestureDetector gesture={gesture} touchAction="pan-y">
      <View
        accessible
        role="slider"
        aria-label={label}
        aria-valuemin={min}
        aria-valuemax={max}
        aria-valuenow={value}
        aria-valuetext={valueText}
        accessibilityActions={ACCESSIBILITY_ACTIONS}
        onAccessibilityAction={handleAccessibilityAction}
        onLayout={({ nativeEvent }) => setTrackWidth(nativeEvent.layout.width - THUMB_SIZE)}
        testID={testID}
        style={styles.target}
      >
        <View style={styles.track}>
          <Animated.View style={[styles.fill, fillStyle]}>
            <LinearGradient
              colors={gradients.slider}
              start={{ x: 0, y: 0 }}
              end={{ x: 1, y: 0 }}
              style={styles.fill}
            />
          </Animated.View>
        </View>
        <Animated.View style={[styles.thumb, thumbStyle]} />
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  target: { height: sizes.touchTarget, justifyContent: 'center' },
  track: { height: TRACK_HEIGHT, borderRadius: radii.round, backgroundColor: colors.track },
  fill: { height: TRACK_HEIGHT, borderRadius: radii.round },
  thumb: {
    position: 'absolute',
    width: THUMB_SIZE,
    height: THUMB_SIZE,
    borderWidth: 5,
    borderColor: colors.accent,
    borderRadius: radii.round,
    backgroundColor: colors.text,
    boxShadow: shadows.thumb,
  },
});
