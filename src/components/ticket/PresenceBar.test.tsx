import { render, screen } from '@testing-library/react-native';

import type { Activity } from '@/store/slices/presenceSlice';

import { PresenceBar } from './PresenceBar';

it.each<[Activity[], string]>([
  [['viewing'], 'Agent 0 is viewing'],
  [['viewing', 'viewing'], 'Agent 0 and Agent 1 are viewing'],
  [['viewing', 'viewing', 'viewing'], 'Agent 0 and 2 others are viewing'],
  [['viewing', 'replying'], 'Agent 1 is replying'],
])('describes %j as "%s"', async (activities, expectedText) => {
  const viewers = activities.map((activity, index) => ({
    ticketId: 'ticket-1',
    userId: `user-${index}`,
    userName: `Agent ${index}`,
    activity,
  }));

  await render(<PresenceBar viewers={viewers} />);

  expect(screen.getByText(expectedText)).toBeOnTheScreen();
});
