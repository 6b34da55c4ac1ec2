import {screen} from '@testing-library/react-native';
import {Platform} from 'react-native';
import {renderWithStore} from '../../../test/renderWithStore';
import ReadingLine from './ReadingLine';

test('only bold italic on iOS leaves the bundled font', async () => {
  const html = '<strong>bold<em>both</em></strong><em>italic</em>';
  await renderWithStore(<ReadingLine line={{kind: 'p', html}} />);
  const inSystemBold = ['bold', 'both', 'italic'].filter(text => {
    const {fontFamily, fontWeight} = screen.getByText(text).props.style;
    return fontFamily === 'System' && fontWeight === '700';
  });
  expect(inSystemBold).toEqual(Platform.OS === 'ios' ? ['both'] : []);
});
