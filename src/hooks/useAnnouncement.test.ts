import { renderHook } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';

import { useAnnouncement } from './useAnnouncement';

it('announces a text once, when it appears', async () => {
  const { rerender } = await renderHook(useAnnouncement, { initialProps: null });

  await rerender('Enter a subject.');
  await rerender('Enter a subject.');

  expect(jest.mocked(AccessibilityInfo.announceForAccessibility).mock.calls).toEqual([
    ['Enter a subject.'],
  ]);
});
