import {useRef, useState} from 'react';
import type {
  LayoutChangeEvent,
  NativeScrollEvent,
  NativeSyntheticEvent,
} from 'react-native';

/** A distance from the end, in points, that counts as being at the end. */
const END_TOLERANCE = 12;
/** The fraction of the list's height from the end at which the end counts as far. */
const FAR_THRESHOLD = 0.5;

/**
 * Keeps a list at its end until the user scrolls up. FlashList's own autoscroll
 * falls behind in a burst of messages, and misses a resize by the keyboard.
 */
export const useEndTracking = (
  hasLatest: boolean,
  startsAtTop: boolean,
  scrollToEnd: (isAnimated: boolean) => void,
) => {
  const [isFarFromEnd, setIsFarFromEnd] = useState(false);
  /** Undefined until the first scroll event, which a short list never emits. */
  const isFollowingRef = useRef<boolean>(undefined);
  const offsetRef = useRef(0);
  const heightRef = useRef(0);
  const contentHeightRef = useRef(0);

  // A list that starts at its top emits no scroll event either.
  const measureUnscrolledList = () => {
    const height = heightRef.current;
    if (
      startsAtTop &&
      isFollowingRef.current === undefined &&
      height > 0 &&
      contentHeightRef.current - height > height * FAR_THRESHOLD
    ) {
      isFollowingRef.current = false;
      setIsFarFromEnd(true);
    }
  };

  return {
    isFarFromEnd,
    /** Scrolls to the end and stays there, even if the content grows on the way. */
    followEnd: () => {
      isFollowingRef.current = hasLatest;
      scrollToEnd(true);
    },
    onScroll: ({
      nativeEvent: {contentOffset, contentSize, layoutMeasurement},
    }: NativeSyntheticEvent<NativeScrollEvent>) => {
      const {height} = layoutMeasurement;
      const distance = contentSize.height - contentOffset.y - height;
      const isStillFollowing =
        isFollowingRef.current === true && contentOffset.y >= offsetRef.current;
      isFollowingRef.current =
        hasLatest && (isStillFollowing || distance <= END_TOLERANCE);
      offsetRef.current = contentOffset.y;
      setIsFarFromEnd(
        !isFollowingRef.current && distance > height * FAR_THRESHOLD,
      );
    },
    onContentSizeChange: (_width: number, contentHeight: number) => {
      contentHeightRef.current = contentHeight;
      measureUnscrolledList();
      if (isFollowingRef.current) {
        scrollToEnd(true);
      }
    },
    onLayout: ({nativeEvent: {layout}}: LayoutChangeEvent) => {
      const hasShrunk = layout.height > 0 && layout.height < heightRef.current;
      heightRef.current = layout.height;
      measureUnscrolledList();
      if (hasShrunk && isFollowingRef.current !== false) {
        scrollToEnd(false);
      }
    },
  };
};
