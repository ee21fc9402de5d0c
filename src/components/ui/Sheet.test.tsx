import { act, screen, userEvent } from '@testing-library/react-native';

import { renderWithStore } from '@/testing';
import { finishSheetAnimations } from '@/testing/fakeTimers';
import { showToast } from '@/utils/toast';

import { Sheet } from './Sheet';

jest.useFakeTimers();

function Sheets({ visibleTitle, onHidden }: { visibleTitle?: string; onHidden?: () => void }) {
  return ['First', 'Second'].map((title) => (
    <Sheet
      key={title}
      title={title}
      isVisible={title === visibleTitle}
      onClose={jest.fn()}
      onHidden={onHidden}
    />
  ));
}

async function renderFirstSheet() {
  const result = await renderWithStore(<Sheets visibleTitle="First" />);
  await finishSheetAnimations();
  return result;
}

it('presents a sibling only after the previous sheet has left', async () => {
  const { rerender } = await renderFirstSheet();

  await rerender(<Sheets visibleTitle="Second" />);
  expect(screen.queryByText('Second')).toBeNull();

  await finishSheetAnimations();
  expect(screen.getByText('Second')).toBeOnTheScreen();
  expect(screen.queryByText('First')).toBeNull();
});

it('presents a child sheet over its parent', async () => {
  await renderWithStore(
    <Sheet isVisible title="Parent" onClose={jest.fn()}>
      <Sheet isVisible title="Child" onClose={jest.fn()} />
    </Sheet>,
  );
  await finishSheetAnimations();

  expect(screen.getByText('Child')).toBeOnTheScreen();
});

it('stays presented until its child sheet has left', async () => {
  const onHidden = jest.fn();
  const buildSheets = (isParentVisible: boolean, isChildVisible: boolean) => (
    <Sheet
      isVisible={isParentVisible}
      title="Parent"
      onClose={jest.fn()}
      onHidden={() => onHidden('Parent')}
    >
      <Sheet
        isVisible={isChildVisible}
        title="Child"
        onClose={jest.fn()}
        onHidden={() => onHidden('Child')}
      />
    </Sheet>
  );
  const { rerender } = await renderWithStore(buildSheets(true, true));
  await finishSheetAnimations();

  await rerender(buildSheets(false, false));
  await finishSheetAnimations();
  await finishSheetAnimations();

  expect(onHidden.mock.calls).toEqual([['Child'], ['Parent']]);
});

it('calls onHidden once, after it has left', async () => {
  const onHidden = jest.fn();
  const { rerender } = await renderFirstSheet();

  await rerender(<Sheets onHidden={onHidden} />);
  expect(onHidden).not.toHaveBeenCalled();

  await finishSheetAnimations();
  expect(onHidden).toHaveBeenCalledTimes(1);
});

it('calls onClose from the close button', async () => {
  const onClose = jest.fn();
  await renderWithStore(<Sheet isVisible title="First" onClose={onClose} />);

  await userEvent.press(screen.getByRole('button', { name: 'Close' }));

  expect(onClose).toHaveBeenCalledTimes(1);
});

it('leaves a toast on screen when it closes', async () => {
  const { rerender } = await renderFirstSheet();
  await act(async () => showToast('Saved'));

  await rerender(<Sheets />);
  await finishSheetAnimations();

  expect(screen.getByText('Saved')).toBeOnTheScreen();
});
