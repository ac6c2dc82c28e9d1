import { fireEvent, screen } from '@testing-library/react-native';
import { launchApp, loadFixture } from './phoneApp';

async function pressText(text) {
  fireEvent.press(await screen.findByText(text));
}

test('a discounted line and the cash received give the change', async () => {
  const consoleError = jest.spyOn(console, 'error');
  await launchApp(loadFixture('screenCases')['Checkout-empty']);

  await pressText('Add item');
  await pressText('Express facial');
  await pressText('Express facial');
  fireEvent.changeText(await screen.findByLabelText('Discount'), '5,50');
  fireEvent.changeText(await screen.findByLabelText('Reason'), 'Kept waiting');
  await pressText('Done');
  await screen.findByText('$5.50 off');
  fireEvent.changeText(screen.getByLabelText('Cash received'), '60');

  expect(await screen.findByText('Charge $49.50 · $10.50 change')).toBeOnTheScreen();
  expect(consoleError).not.toHaveBeenCalled();
});
