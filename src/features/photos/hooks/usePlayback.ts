import { useEffect, useState } from 'react';
import { useReducedMotion } from 'react-native-reanimated';

export const FRAME_DURATION_MS = 800;
const MAX_SPEED = 4;

/** Steps through `frameCount` frames once. It starts by itself unless motion is reduced. */
export function usePlayback(frameCount: number) {
  const isMotionReduced = useReducedMotion();
  const [requestedIndex, setRequestedIndex] = useState(0);
  const [isPlayRequested, setIsPlayRequested] = useState(!isMotionReduced);
  const [speed, setSpeed] = useState(1);

  const lastIndex = frameCount - 1;
  const frameIndex = Math.min(requestedIndex, lastIndex);
  const isPlaying = isPlayRequested && frameIndex < lastIndex;

  useEffect(() => {
    if (!isPlaying) {
      return;
    }
    const timer = setTimeout(() => setRequestedIndex(frameIndex + 1), FRAME_DURATION_MS / speed);
    return () => clearTimeout(timer);
  }, [isPlaying, frameIndex, speed]);

  function togglePlayback(): void {
    setIsPlayRequested(!isPlaying);
    if (frameIndex === lastIndex) {
      setRequestedIndex(0);
    }
  }

  function seekToFrame(index: number): void {
    setIsPlayRequested(false);
    setRequestedIndex(index);
  }

  function cycleSpeed(): void {
    setSpeed(speed === MAX_SPEED ? 1 : speed * 2);
  }

  return { frameIndex, isPlaying, speed, togglePlayback, seekToFrame, cycleSpeed };
}
