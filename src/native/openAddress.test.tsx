import {Linking} from 'react-native';
import {openAddress} from './openAddress';

test('only web and mail addresses reach the system', async () => {
  const addresses = [
    'HTTPS://a.org/B',
    'mailto:a@b.org',
    'file:///a',
    'intent://a#https://b',
    'tel:1',
  ];
  const opened = await Promise.all(addresses.map(openAddress));
  expect(opened).toEqual([true, true, false, false, false]);
  expect(Linking.openURL.mock.calls).toEqual([
    ['https://a.org/B'],
    ['mailto:a@b.org'],
  ]);
});
