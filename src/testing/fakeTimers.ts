import { act } from '@testing-library/react-native';

export function advanceTime(durationMs: number) {
  return act(() => jest.advanceTimersByTimeAsync(durationMs));
}

/** The hide animation, the native dismissal and the next sheet each start after a render. */
export async function finishSheetAnimations() {
  for (let step = 0; step < 3; step += 1) {
    await advanceTime(400);
  }
}
