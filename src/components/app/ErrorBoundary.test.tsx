import { render, screen, userEvent } from '@testing-library/react-native';
import { Text } from 'react-native';

import { ErrorBoundary } from './ErrorBoundary';

it('recovers from a render error on "Start again"', async () => {
  jest.spyOn(console, 'error').mockImplementation(() => {});
  const Content = jest.fn().mockImplementation(() => {
    throw new Error('render failed');
  });
  await render(
    <ErrorBoundary>
      <Content />
    </ErrorBoundary>,
  );
  Content.mockImplementation(() => <Text>Recovered</Text>);

  await userEvent.press(screen.getByRole('button', { name: 'Start again' }));

  expect(screen.getByText('Recovered')).toBeVisible();
});
