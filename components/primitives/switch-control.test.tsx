import { render, screen } from '@testing-library/react-native';

import { SwitchControl } from './switch-control';

// Testing Library also accepts `aria-label`, which the native switch ignores.
it('passes its label to the native switch as accessibilityLabel', () => {
  render(<SwitchControl label="Nearby alerts" isOn onChange={jest.fn()} />);

  expect(screen.getByRole('switch')).toHaveProp('accessibilityLabel', 'Nearby alerts');
});
