import { screen, userEvent } from '@testing-library/react-native';

import { Button } from '@/components/ui';
import type { DateTimePickerProps } from '@/services/adapters/dateTimePicker';
import { selectAppliedViewId } from '@/store/slices/filterSlice';
import { buildUser, fakeServer, launchTestStore } from '@/testing';
import { finishSheetAnimations } from '@/testing/fakeTimers';
import { buildSavedView, getLastListQuery, renderInbox } from '@/testing/inbox';

jest.useFakeTimers();

async function press(role: string, name: string | RegExp) {
  await userEvent.press(screen.getByRole(role, { name }));
  await finishSheetAnimations();
}

async function openFilter(options?: Parameters<typeof renderInbox>[0]) {
  const result = await renderInbox(options);
  await press('button', 'Filter');
  return result;
}

async function saveAsView(name: string) {
  await press('button', 'Save as view');
  await userEvent.type(screen.getByLabelText('Name'), name);
  await press('button', 'Save');
}

it('applies the chosen stores, statuses, priorities and assignee', async () => {
  await openFilter();

  await press('checkbox', 'Test Store');
  await press('checkbox', 'New');
  await press('checkbox', 'Pending');
  await press('checkbox', 'Urgent');
  await press('radio', 'Me');
  await press('button', 'Apply');

  expect(getLastListQuery()).toEqual({
    storeId: ['store-1'],
    status: ['new', 'pending'],
    priority: ['urgent'],
    assignee: 'me',
    sort: 'activity',
  });
});

it('changes nothing when it is closed without Apply', async () => {
  await openFilter();

  await press('checkbox', 'Urgent');
  await press('button', 'Close');

  expect(getLastListQuery()).toEqual({ sort: 'activity' });
});

it('resets the applied filter on Clear', async () => {
  await openFilter();
  await press('checkbox', 'Urgent');
  await press('button', 'Apply');

  await press('button', 'Filter, 1 active');
  await press('button', 'Clear');

  expect(getLastListQuery()).toEqual({ sort: 'activity' });
});

it('removes one criterion with its chip', async () => {
  await openFilter();
  await press('checkbox', 'Urgent');
  await press('checkbox', 'High');
  await press('button', 'Apply');

  await press('button', 'Remove filter: Urgent');

  expect(getLastListQuery()?.priority).toEqual(['high']);
});

it('filters by a named agent', async () => {
  fakeServer.respond('GET /staff', { items: [{ id: 'user-2', name: 'Test Lead', role: 'lead' }] });
  await openFilter();

  await press('radio', 'Agent');
  await press('radio', /Test Lead/);
  await press('button', 'Apply');

  expect(getLastListQuery()?.assignee).toBe('user-2');
});

it('offers a searchable list above eight stores', async () => {
  const stores = Array.from({ length: 9 }, (_, index) => ({
    id: `store-${index}`,
    name: index === 8 ? 'Test Café' : `Store ${index}`,
    active: true,
  }));
  await openFilter({ user: buildUser({ stores }) });

  await press('button', 'Choose from 9 stores');
  await userEvent.type(screen.getByLabelText('Search'), 'cafe');

  expect(screen.getByRole('checkbox', { name: 'Test Café' })).toBeOnTheScreen();
  expect(screen.queryByRole('checkbox', { name: 'Store 1' })).toBeNull();
});

it('sends the local day of a date picked at 23:30', async () => {
  const DateTimePicker = ({ isVisible, onConfirm }: DateTimePickerProps) =>
    isVisible && <Button label="Pick" onPress={() => onConfirm(new Date(2026, 2, 1, 23, 30))} />;
  await openFilter({ adapters: { DateTimePicker } });

  await press('button', 'From, Any date');
  await press('button', 'Pick');
  await press('button', 'Apply');

  expect(getLastListQuery()?.createdFrom).toBe('2026-03-01');
});

it('keeps the filter across a restart', async () => {
  const firstLaunch = await launchTestStore();
  const { unmount } = await openFilter(firstLaunch);
  await press('checkbox', 'Urgent');
  await press('button', 'Apply');
  await unmount();
  await firstLaunch.quit();

  await renderInbox(await launchTestStore());

  expect(screen.getByRole('button', { name: 'Remove filter: Urgent' })).toBeVisible();
});

it('applies a view when it is saved', async () => {
  fakeServer.respond('POST /saved-views', ({ body }) => buildSavedView(body));
  const { store } = await openFilter();
  await press('checkbox', 'Urgent');

  await saveAsView('Urgent A');

  expect(selectAppliedViewId(store.getState())).toBe('view-1');
  expect(getLastListQuery()?.priority).toEqual(['urgent']);
});

it('refuses a blank view name', async () => {
  await openFilter();

  await saveAsView('  ');

  expect(screen.getByText('Give the view a name.')).toBeOnTheScreen();
  expect(fakeServer.getRequests('POST /saved-views')).toEqual([]);
});

it('keeps the name when saving fails', async () => {
  fakeServer.failNextRequest('POST /saved-views', 500);
  await openFilter();

  await saveAsView('Urgent A');

  expect(screen.getByText("Couldn't save the view. Try again.")).toBeOnTheScreen();
  expect(screen.getByLabelText('Name')).toHaveDisplayValue('Urgent A');
});
