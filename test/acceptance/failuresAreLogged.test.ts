import { anItem } from '../builders';
import { aPhone, type Phone } from '../phone';
import { openItem, openTab, settle, start, tap } from './app';

const error = new Error('The cause');
const fail = () => Promise.reject(error);

async function scan() {
  await tap('Scan');
  await tap('Take a photo');
}

async function openALink() {
  await openItem('Refrigerator');
  await tap(/^Check for recalls/, 'link');
}

test.each<[string, (phone: Phone) => unknown, () => Promise<unknown>]>([
  ['reading a label', ({ services }) => (services.labelReader.read = fail), scan],
  ['taking a picture', ({ services }) => (services.pictures.pick = fail), scan],
  ['removing a file', ({ services }) => (services.files.remove = fail), scan],
  [
    'emptying the scratch folder',
    ({ services }) => (services.files.emptyScratch = fail),
    () => settle(),
  ],
  [
    'scheduling reminders',
    ({ services }) => (services.notifications.replaceSchedule = fail),
    () => settle(),
  ],
  [
    'asking about notifications',
    ({ services }) => (services.notifications.isAllowed = fail),
    () => openTab('Settings'),
  ],
  ['checking the network', ({ services }) => (services.webPages.looksOffline = fail), openALink],
  ['opening the browser', ({ services }) => (services.webPages.open = fail), openALink],
  [
    'opening the phone’s settings',
    ({ services, outside }) => {
      outside.cameraAllowed = false;
      services.openPhoneSettings = fail;
    },
    () => scan().then(() => tap('Open Settings')),
  ],
])('a failure in %s reaches the log', async (_, breakIt, use) => {
  const phone = await aPhone([anItem()]);
  breakIt(phone);
  await start(phone);
  await use();

  expect(phone.outside.logged).toContain(error);
});
