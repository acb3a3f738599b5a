import { BlurView } from '@react-native-community/blur';
import { render } from '@testing-library/react-native';

import { NativeBlurView } from './blurView';

jest.mock('@react-native-community/blur', () => ({ BlurView: jest.fn(() => null) }));

test('fills its parent with a dark blur that has a fallback for reduced transparency', () => {
  render(<NativeBlurView />);
  expect(BlurView.mock.lastCall[0]).toMatchObject({
    blurType: 'dark',
    reducedTransparencyFallbackColor: '#0f172a',
    style: { position: 'absolute', top: 0, bottom: 0 },
  });
});
