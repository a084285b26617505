import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import {
  GestureDetector,
  usePanGesture,
  usePinchGesture,
  useSimultaneousGestures,
} from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle, useSharedValue } from 'react-native-reanimated';

import { changeZoom, NO_ZOOM, type Size, type Zoom } from './zoom.ts';
import { IconButton } from '../../ui/button.tsx';
import { ListCard } from '../../ui/card.tsx';
import { spacing } from '../../ui/theme.ts';

const BUTTON_SCALE_STEP = 1.6;

interface Props {
  uri: string;
  label: string;
  onError: () => void;
}

export function ZoomableImage({ uri, label, onError }: Props): ReactElement {
  const zoom = useSharedValue(NO_ZOOM);
  const viewport = useSharedValue<Size>({ width: 0, height: 0 });

  const applyChange = (change: Partial<Zoom>): void => {
    'worklet';
    zoom.set(changeZoom(zoom.get(), change, viewport.get()));
  };
  const pinchGesture = usePinchGesture({
    onUpdate: ({ scaleChange }) => {
      'worklet';
      applyChange({ scale: scaleChange });
    },
  });
  const panGesture = usePanGesture({
    averageTouches: true,
    onUpdate: ({ changeX, changeY }) => {
      'worklet';
      applyChange({ x: changeX, y: changeY });
    },
  });
  const gesture = useSimultaneousGestures(pinchGesture, panGesture);
  const zoomStyle = useAnimatedStyle(() => {
    const { scale, x, y } = zoom.get();
    return { transform: [{ translateX: x }, { translateY: y }, { scale }] };
  });

  return (
    <>
      <GestureDetector gesture={gesture}>
        <View
          collapsable={false}
          style={styles.flexible}
          onLayout={({ nativeEvent: { layout } }) =>
            viewport.set({ width: layout.width, height: layout.height })
          }
        >
          <Animated.Image
            accessible
            aria-label={label}
            source={{ uri }}
            resizeMode="contain"
            // Android otherwise decodes at the view's size, which blurs zoomed text.
            resizeMethod="none"
            onError={onError}
            style={[styles.flexible, zoomStyle]}
          />
        </View>
      </GestureDetector>
      <View style={styles.buttons}>
        <ListCard>
          <IconButton
            icon="magnify-plus-outline"
            label="Zoom in"
            onPress={() => applyChange({ scale: BUTTON_SCALE_STEP })}
          />
          <IconButton
            icon="magnify-minus-outline"
            label="Zoom out"
            onPress={() => applyChange({ scale: 1 / BUTTON_SCALE_STEP })}
          />
        </ListCard>
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  flexible: { flex: 1 },
  buttons: { position: 'absolute', right: spacing.medium, bottom: spacing.medium },
});
