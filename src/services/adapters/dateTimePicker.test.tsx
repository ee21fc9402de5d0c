import { screen } from '@testing-library/react-native';

import { Sheet } from '@/components/ui';
import { renderWithStore } from '@/testing';
import { finishSheetAnimations } from '@/testing/fakeTimers';

import { DeviceDateTimePicker } from './dateTimePicker';

jest.useFakeTimers();
jest.mock('@react-native-community/datetimepicker', () => 'NativeDateTimePicker');

function PickerInSheet({ isSheetVisible = true, isPickerVisible = true }) {
  return (
    <Sheet isVisible={isSheetVisible} title="Filter" onClose={jest.fn()}>
      <DeviceDateTimePicker
        isVisible={isPickerVisible}
        mode="date"
        label="Created from"
        value={new Date(2020, 0, 15)}
        onConfirm={jest.fn()}
        onCancel={jest.fn()}
      />
    </Sheet>
  );
}

it('keeps the sheet below it presented', async () => {
  const { rerender } = await renderWithStore(<PickerInSheet />);
  await finishSheetAnimations();

  await rerender(<PickerInSheet isSheetVisible={false} />);
  await finishSheetAnimations();

  expect(screen.getByLabelText('Created from')).toBeOnTheScreen();
});

it('lets the sheet below it close once it has closed', async () => {
  const { rerender } = await renderWithStore(<PickerInSheet />);
  await finishSheetAnimations();

  await rerender(<PickerInSheet isSheetVisible={false} isPickerVisible={false} />);
  await finishSheetAnimations();

  expect(screen.queryByText('Filter')).toBeNull();
});
