import { act, renderHook } from '@testing-library/react-native';
import { FRAME_DURATION_MS, usePlayback } from '../hooks/usePlayback';

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

function advanceTime(durationMs: number): void {
  act(() => jest.advanceTimersByTime(durationMs));
}

it('plays to the last frame and stops there', () => {
  const { result } = renderHook(() => usePlayback(3));
  [1, 2, 3].forEach(() => advanceTime(FRAME_DURATION_MS));
  expect(result.current).toMatchObject({ frameIndex: 2, isPlaying: false });
});

it('restarts from the first frame when it is played at the end', () => {
  const { result } = renderHook(() => usePlayback(2));
  advanceTime(FRAME_DURATION_MS);
  act(() => result.current.togglePlayback());
  expect(result.current).toMatchObject({ frameIndex: 0, isPlaying: true });
});

it('stays on its frame while it is paused', () => {
  const { result } = renderHook(() => usePlayback(3));
  act(() => result.current.togglePlayback());
  advanceTime(FRAME_DURATION_MS);
  expect(result.current.frameIndex).toBe(0);
});

it('halves the frame duration at double speed', () => {
  const { result } = renderHook(() => usePlayback(3));
  act(() => result.current.cycleSpeed());
  advanceTime(FRAME_DURATION_MS / 2);
  expect(result.current.frameIndex).toBe(1);
});
