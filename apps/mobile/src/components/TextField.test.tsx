import { fireEvent, screen } from '@testing-library/react-native';
import { useState } from 'react';

import { mockApi } from '../../test/api';
import { renderComponent } from '../../test/render';
import type { Language } from '../locales';
import { LanguagePicker } from './LanguagePicker';
import { TextField } from './TextField';

beforeEach(() => void mockApi());

test('typing past the limit is counted and not cut', async () => {
  const onChangeText = jest.fn();
  const { user } = await renderComponent(<TextField label="Name" characterLimit={2} onChangeText={onChangeText} />);

  await user.type(screen.getByLabelText('Name'), '김민준');

  expect(onChangeText).toHaveBeenLastCalledWith('김민준');
  expect(screen.getByText('3 / 2')).toBeOnTheScreen();
});

test('text that the parent echoes is not written back during a composition', async () => {
  function EchoingForm() {
    const [name, setName] = useState('민');
    return <TextField label="Name" defaultValue={name} onChangeText={setName} />;
  }
  await renderComponent(<EchoingForm />);

  await fireEvent.changeText(screen.getByLabelText('Name'), '민ㅈ');

  expect(screen.getByLabelText('Name')).toHaveProp('defaultValue', '민');
});

test('a font change does not restore the text from before typing', async () => {
  function LanguageForm() {
    const [language, setLanguage] = useState<Language>('en');
    return (
      <>
        <TextField label="Title" language={language} defaultValue="Draft" />
        <LanguagePicker value={language} onChange={setLanguage} />
      </>
    );
  }
  const { user } = await renderComponent(<LanguageForm />);
  await fireEvent.changeText(screen.getByLabelText('Title'), 'Edited');

  await user.press(screen.getByRole('radio', { name: '한국어' }));

  expect(screen.getByLabelText('Title')).toHaveProp('defaultValue', 'Edited');
});

test('an error is an alert that replaces the hint', async () => {
  await renderComponent(<TextField label="Name" hint="As the book says it." error="Enter a name." />);

  expect(screen.getByRole('alert')).toHaveTextContent('Enter a name.');
  expect(screen.queryByText('As the book says it.')).not.toBeOnTheScreen();
});

describe('spaced kana that is edited in place', () => {
  const joinedText = 'つ\u2060き\u2060の う\u2060さ\u2060ぎ';
  const field = <TextField bare multiline label="Page" language="ja" defaultValue="つきの うさぎ" />;

  test('breaks between words until the field has focus', async () => {
    await renderComponent(field);

    expect(screen.getByText(joinedText, { includeHiddenElements: true })).toBeOnTheScreen();
  });

  test('is uncovered for typing', async () => {
    await renderComponent(field);

    await fireEvent(screen.getByLabelText('Page'), 'focus');

    expect(screen.queryByText(joinedText, { includeHiddenElements: true })).toBeNull();
  });
});
