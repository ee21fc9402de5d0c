import { renderHook } from '@testing-library/react-native';
import type { GestureResponderEvent } from 'react-native';

import { useDragToDismiss } from './useDragToDismiss';

it('claims a touch at its start, before the Modal around it does', async () => {
  const { result } = await renderHook(() => useDragToDismiss(jest.fn()));

  const { onStartShouldSetResponder } = result.current.panHandlers;

  expect(onStartShouldSetResponder?.({} as GestureResponderEvent)).toBe(true);
});
