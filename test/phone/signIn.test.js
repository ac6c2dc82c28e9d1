import { screen, userEvent } from '@testing-library/react-native';
import { randomUUID } from 'node:crypto';
import { listOutboxMessages } from '../../dev/customerClient';
import { launchApp } from './phoneApp';

jest.mock('expo-localization', () => ({
  getLocales: () => [{ regionCode: 'VN' }],
  getCalendars: () => [{ timeZone: 'Asia/Ho_Chi_Minh' }],
}));

test('a new user signs in with a pasted code, creates a business and sees 15 days left', async () => {
  const user = userEvent.setup();
  const email = `${randomUUID()}@example.com`;
  await launchApp({});

  await user.paste(await screen.findByLabelText('E-mail'), email);
  await user.press(screen.getByRole('button', { name: 'Send me a code' }));
  const codeField = await screen.findByLabelText('Six-digit code');
  const [message] = await listOutboxMessages(email);
  await user.paste(codeField, /\d{6}/.exec(message.text)[0]);

  await user.paste(await screen.findByLabelText('Business name'), 'Sen Spa');
  await user.paste(screen.getByLabelText('Your name'), 'Đặng Thị Mẫu');
  await user.press(screen.getByRole('button', { name: 'Create business' }));

  expect(await screen.findByText('15 days left')).toBeOnTheScreen();
});
