import { screen } from '@testing-library/react-native';

import { mockApi } from '../../test/api';
import { renderComponent } from '../../test/render';
import { SeniorMode } from '../theme';
import { Text } from './Text';
import { TextSizeButton } from './TextSizeButton';

beforeEach(() => void mockApi());

test('text takes the font of the UI language', async () => {
  await renderComponent(<Text>直 骨 今</Text>, { language: 'zh' });

  expect(screen.getByText('直 骨 今')).toHaveStyle({ fontFamily: 'NotoSansSC_400Regular' });
});

test('a Japanese record keeps Japanese glyph forms under a Chinese UI', async () => {
  await renderComponent(<Text language="ja">直 骨 今</Text>, { language: 'zh' });

  expect(screen.getByText('直 骨 今')).toHaveStyle({ fontFamily: 'NotoSansJP_400Regular' });
});

test.each([
  ['ko', 'NotoSansKR_600SemiBold'],
  ['zh', 'NotoSansSC_600SemiBold'],
  ['ja', 'NotoSansJP_600SemiBold'],
] as const)('a heading in %s is semibold', async (language, fontFamily) => {
  await renderComponent(<Text variant="heading">Dotori</Text>, { language });

  expect(screen.getByRole('heading')).toHaveStyle({ fontFamily });
});

test('nested text does not reset the size of its parent', async () => {
  await renderComponent(
    <Text variant="book" color="nightText">
      Once <Text>upon</Text>
    </Text>,
  );

  expect(screen.getByText('upon')).not.toHaveStyle({ fontSize: 16 });
});

test('the chosen text size applies to Senior text only', async () => {
  const { user } = await renderComponent(
    <>
      <TextSizeButton />
      <Text>Standard text</Text>
      <SeniorMode>
        <Text>Senior text</Text>
      </SeniorMode>
    </>,
  );

  await user.press(screen.getByRole('button', { name: 'Text size' }));
  await user.press(screen.getByRole('radio', { name: 'Extra large' }));
  await user.press(screen.getByRole('button', { name: 'Close' }));

  expect(screen.getByText('Senior text')).toHaveStyle({ fontSize: 25 });
  expect(screen.getByText('Standard text')).toHaveStyle({ fontSize: 16 });
});

test('spaced kana breaks only between words', async () => {
  await renderComponent(<Text language="ja">つきの うさぎ</Text>);

  expect(screen.getByText('つ\u2060き\u2060の う\u2060さ\u2060ぎ')).toBeOnTheScreen();
});

test('a Japanese heading breaks only between phrases', async () => {
  await renderComponent(<Text variant="heading">月のウサギ</Text>, { language: 'ja' });

  expect(screen.getByText('月\u2060のウ\u2060サ\u2060ギ')).toBeOnTheScreen();
});

test('Japanese book text breaks between any two letters', async () => {
  await renderComponent(<Text variant="book">柿の木がありました。</Text>, { language: 'ja' });

  expect(screen.getByText('柿の木がありました。')).toBeOnTheScreen();
});

test('a span of Japanese wraps as its paragraph does', async () => {
  await renderComponent(
    <Text variant="book">
      門のそばに<Text color="link">柿の木</Text>
    </Text>,
    { language: 'ja' },
  );

  expect(screen.getByText('門のそばに柿の木')).toBeOnTheScreen();
});

test('a screen reader gets a Japanese heading without its word joiners', async () => {
  await renderComponent(<Text variant="heading">月のウサギ</Text>, { language: 'ja' });

  expect(screen.getByRole('heading')).toHaveAccessibleName('月のウサギ');
});
