import { catalog, THIS_YEAR } from '../../../test/builders';
import { parseLabel } from './parseLabel';

const modelOn = (lines: string[]) => parseLabel(lines, catalog.makers, THIS_YEAR).model;

test.each([
  'COM2',
  'HDMI-2(ARC)',
  'D-SUB15',
  'AV-1',
  'USB3.0',
  '10BASE-T/100BASE-TX',
  'CAT5E',
  'RJ-45',
  'RS-232C',
  'IEEE1394',
  'J60950-1',
  '3G-SDI',
  'WPA2-AES',
  'W52/W53',
  'MPEG-4',
  '4K120P',
  '110CS-IF',
  'DC-IN12V',
  'i.LINK S400',
  'MD-8P 端子',
  'SDI-3G入力',
  'SDI-3G OUT',
])('%s by a socket is no model', (text) => {
  expect(modelOn([text, '32S20', 'AC100V'])).toBe('32S20');
});

test.each(['RS-1000', 'LAN-W300N', 'AV-32X1', 'BS-161H'])(
  '%s only starts like a standard',
  (model) => {
    expect(modelOn([model, 'AC100V'])).toBe(model);
  },
);

test('a socket between a keyword and its value is passed over', () => {
  expect(modelOn(['型名', 'HDMI2', '115-1076'])).toBe('115-1076');
});

test('a keyword makes a model of a standard’s name', () => {
  expect(modelOn(['型番 HDMI-4P'])).toBe('HDMI-4P');
});
