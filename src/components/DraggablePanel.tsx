import type {PropsWithChildren, ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {GestureDetector, usePanGesture} from 'react-native-gesture-handler';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import {useSafeAreaInsets} from 'react-native-safe-area-context';

const ACTIVATION_DISTANCE = 8;
const DISMISS_DISTANCE = 80;

const styles = StyleSheet.create({panel: {flexShrink: 1}});

interface Props extends PropsWithChildren {
  header: ReactElement;
  onDismiss(): void;
}

/** A sheet's panel. Dragging its header down dismisses it. */
export const DraggablePanel = ({
  header,
  onDismiss,
  children,
}: Props): ReactElement => {
  const {bottom} = useSafeAreaInsets();
  const offset = useSharedValue(0);
  const animatedStyle = useAnimatedStyle(() => ({
    transform: [{translateY: offset.value}],
  }));
  const dragGesture = usePanGesture({
    runOnJS: true,
    activeOffsetY: ACTIVATION_DISTANCE,
    onUpdate: ({translationY}) => {
      offset.value = Math.max(translationY, 0);
    },
    onDeactivate: ({translationY, canceled}) => {
      offset.value = withTiming(0);
      if (translationY > DISMISS_DISTANCE && !canceled) {
        onDismiss();
      }
    },
  });
  return (
    <Animated.View style={[styles.panel, animatedStyle]}>
      <GestureDetector gesture={dragGesture}>
        <View className="rounded-t-2xl bg-card pt-2">
          <View className="h-1 w-10 self-center rounded-full bg-border" />
          {header}
        </View>
      </GestureDetector>
      <View className="shrink bg-card" style={{paddingBottom: bottom}}>
        {children}
      </View>
    </Animated.View>
  );
};
