import { QueryClient, QueryClientProvider } from '@tanstack/react-query';
import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { createFakeDevice } from '../../../dev/services/fakeDevice';
import { ActiveMembershipContext } from '../../session';
import { renderScreen } from '../../testing/renderScreen';
import { Button } from '../../ui';
import { getOrganizationQuery } from '../organizations';
import { useReminder } from './useReminder';

const REMINDER = { name: 'Sunita & Co', phone: '+919812345678', amountPaise: 150_000 };

function ReminderButton({ reminder }) {
  const sendReminder = useReminder();
  return <Button label="Remind" onPress={() => sendReminder(reminder)} />;
}

async function captureReminder(reminder, device = createFakeDevice()) {
  const queryClient = new QueryClient({ defaultOptions: { queries: { staleTime: Infinity, gcTime: Infinity } } });
  queryClient.setQueryData(getOrganizationQuery('org').queryKey, { upiId: 'jyoti@upi' });
  renderScreen(
    <QueryClientProvider client={queryClient}>
      <ActiveMembershipContext value={{ orgId: 'org', organization: { name: 'Jyoti' } }}>
        <ReminderButton reminder={reminder} />
      </ActiveMembershipContext>
    </QueryClientProvider>,
    device,
  );
  fireEvent.press(await screen.findByRole('button'));
  await waitFor(() => expect(device.outputs.getState()).toHaveLength(1));
  return device.outputs.getState()[0];
}

test('the WhatsApp link has the number and the encoded text', async () => {
  const { value } = await captureReminder(REMINDER);
  const [, encodedText] = value.match(/^whatsapp:\/\/send\?phone=919812345678&text=([^&]+)$/);
  expect(decodeURIComponent(encodedText)).toMatch(/Sunita & Co.*₹1,500 is due to Jyoti.*\nUPI ID: jyoti@upi$/);
});

test('the share sheet opens when WhatsApp is not installed', async () => {
  const device = createFakeDevice();
  device.services.links.openUrl = async () => false;
  expect((await captureReminder(REMINDER, device)).kind).toBe('share');
});

test('the share sheet opens when there is no phone number', async () => {
  expect((await captureReminder({ ...REMINDER, phone: null })).kind).toBe('share');
});

test("a reminder of a debt to a member omits the organization's UPI id", async () => {
  const { value } = await captureReminder({ ...REMINDER, phone: null, creditorName: 'Meena' });
  expect(value).toContain('is due to Meena');
  expect(value).not.toContain('jyoti@upi');
});
