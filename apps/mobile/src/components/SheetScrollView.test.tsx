import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { DeviceEventEmitter, ScrollView, TextInput, type HostInstance } from 'react-native';

import { SheetScrollView } from './SheetScrollView';

const VIEWPORT_HEIGHT = 200;
const scrollView = jest.mocked(
  ScrollView as unknown as { prototype: Record<'getInnerViewRef' | 'scrollTo', () => unknown> },
).prototype;

async function showKeyboard(field: { top: number; height: number }) {
  const input: Pick<HostInstance, 'measureLayout'> = {
    measureLayout: (_content, onSuccess) => onSuccess(0, field.top, 300, field.height),
  };
  jest.spyOn(TextInput.State, 'currentlyFocusedInput').mockReturnValue(input as HostInstance);
  scrollView.getInnerViewRef.mockReturnValue({});
  await render(<SheetScrollView />);
  await fireEvent(screen.root!, 'layout', { nativeEvent: { layout: { height: VIEWPORT_HEIGHT } } });
  await act(() => DeviceEventEmitter.emit('keyboardDidShow', {}));
}

beforeEach(() => jest.clearAllMocks());

test('a field below the viewport scrolls into view', async () => {
  await showKeyboard({ top: 250, height: 80 });

  expect(scrollView.scrollTo).toHaveBeenCalledWith({ y: 146 });
});

test.each([
  ['is in view', { top: 20, height: 80 }],
  ['is taller than the viewport', { top: 20, height: 600 }],
])('a field that %s does not scroll', async (_description, field) => {
  await showKeyboard(field);

  expect(scrollView.scrollTo).not.toHaveBeenCalled();
});
