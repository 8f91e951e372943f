import { ThemeProvider } from '@rneui/themed';
import { fireEvent, render, screen } from '@testing-library/react-native';
import { Text } from 'react-native';

import { ErrorBoundary } from '@/components/states/ErrorBoundary';
import '@/lib/i18n';
import { THEMES } from '@/lib/theme';

let shouldThrow: boolean;

function Content() {
  if (shouldThrow) throw new Error('render failed');
  return <Text>Content</Text>;
}

beforeEach(() => {
  shouldThrow = true;
  jest.spyOn(console, 'error').mockImplementation(() => {});
  render(
    <ThemeProvider theme={THEMES.dark}>
      <ErrorBoundary>
        <Content />
      </ErrorBoundary>
    </ThemeProvider>,
  );
});

test('a rendering error shows a message instead of a blank screen', () => {
  expect(screen.getByText('Something went wrong')).toBeOnTheScreen();
});

test('Retry renders the content again', () => {
  shouldThrow = false;

  fireEvent.press(screen.getByText('Retry'));

  expect(screen.getByText('Content')).toBeOnTheScreen();
});
