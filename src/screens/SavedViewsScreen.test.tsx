import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { act, fireEvent, screen, userEvent } from '@testing-library/react-native';

import type { SavedView } from '@/api';
import { EMPTY_FILTER } from '@/services/inbox/ticketFilter';
import { selectAppliedViewId, selectFilter } from '@/store/slices/filterSlice';
import { fakeServer, renderWithStore, setOnline } from '@/testing';
import { advanceTime } from '@/testing/fakeTimers';
import { buildSavedView } from '@/testing/inbox';

import { SavedViewsScreen } from './SavedViewsScreen';

jest.useFakeTimers();

const Tab = createBottomTabNavigator();

function serveViews(initialViews: SavedView[]) {
  let views = initialViews;
  fakeServer.respond('GET /saved-views', () => ({ items: views }));
  fakeServer.respond('POST /saved-views', ({ body }) => {
    views = [buildSavedView({ ...body, id: 'view-2' })];
    return views[0];
  });
  fakeServer.respond('PATCH /saved-views/:viewId', ({ body }) => {
    views = views.map((view) => ({ ...view, ...body }));
    return views[0];
  });
  fakeServer.respond('DELETE /saved-views/:viewId', () => void (views = []));
}

async function renderSavedViews(...views: SavedView[]) {
  serveViews(views);
  const result = await renderWithStore(
    <Tab.Navigator screenOptions={{ headerShown: false }}>
      <Tab.Screen name="Tabs" component={SavedViewsScreen} />
    </Tab.Navigator>,
  );
  await advanceTime(100);
  return result;
}

const getViewRow = () => screen.getByRole('button', { name: /^Test View,/ });

async function runAction(actionName: string) {
  await fireEvent(getViewRow(), 'accessibilityAction', { nativeEvent: { actionName } });
  await advanceTime(400);
}

it('shows the empty state when there are no views', async () => {
  await renderSavedViews();

  expect(screen.getByText('Save a filter from the Inbox.')).toBeVisible();
});

it('loads the views on "Try again" after a failure', async () => {
  fakeServer.failNextRequest('GET /saved-views', 500);
  await renderSavedViews(buildSavedView());

  await userEvent.press(screen.getByRole('button', { name: 'Try again' }));

  expect(await screen.findByText('Test View')).toBeVisible();
});

it('summarizes the filter of a view', async () => {
  await renderSavedViews(
    buildSavedView({ storeIds: ['store-1'], statuses: ['new', 'open'], assignee: 'me' }),
  );

  expect(screen.getByText('Test Store · New, Open · Me')).toBeVisible();
});

it('keeps an unavailable store and agent in the filter, so that it does not widen', async () => {
  const criteria = { storeIds: ['revoked-store'], assignee: 'deactivated-user' };
  const { store } = await renderSavedViews(buildSavedView(criteria));

  await userEvent.press(screen.getByText('Unavailable store · Unavailable agent'));

  expect(selectFilter(store.getState())).toMatchObject(criteria);
});

it('shows the new name after a rename', async () => {
  await renderSavedViews(buildSavedView());

  await runAction('rename');
  await fireEvent.changeText(screen.getByLabelText('Name'), 'Renamed View');
  await userEvent.press(screen.getByRole('button', { name: 'Save' }));
  await advanceTime(400);

  expect(await screen.findByText('Renamed View')).toBeVisible();
});

it('clears the filter when the applied view is deleted', async () => {
  const { store } = await renderSavedViews(buildSavedView({ priorities: ['urgent'] }));
  await userEvent.press(getViewRow());

  await runAction('delete');

  expect(selectFilter(store.getState())).toEqual(EMPTY_FILTER);
});

it('recreates and reapplies a deleted view on Undo', async () => {
  const { store } = await renderSavedViews(buildSavedView({ priorities: ['urgent'] }));
  await userEvent.press(getViewRow());
  await runAction('delete');

  await userEvent.press(screen.getByRole('button', { name: 'Undo' }));

  expect(await screen.findByText('All stores · Urgent')).toBeVisible();
  expect(selectAppliedViewId(store.getState())).toBe('view-2');
});

it('brings the view back when deleting fails', async () => {
  await renderSavedViews(buildSavedView());
  fakeServer.failNextRequest('DELETE /saved-views/:viewId', 500);

  await runAction('delete');

  expect(getViewRow()).toBeVisible();
  expect(screen.getByText("Couldn't delete the view. Try again.")).toBeOnTheScreen();
});

it('offers neither Rename nor Delete while offline', async () => {
  const { store } = await renderSavedViews(buildSavedView());

  await act(async () => setOnline(store, false));

  expect(getViewRow()).toHaveProp('accessibilityActions', []);
});
