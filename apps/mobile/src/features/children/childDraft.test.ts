import { buildChild } from '../../../test/records/stories';
import { checkChildDraft, type ChildDraft, createChildDraft, toChildInput } from './childDraft';
import { addTypedInterests } from './interests';

function buildDraft(fields: Partial<ChildDraft>): ChildDraft {
  return { ...createChildDraft(buildChild()), ...fields };
}

describe('age', () => {
  test.each(['5', ' 5 ', '05', '５', '５歳', '5살'])('reads %p as 5', (age) => {
    expect(toChildInput(buildDraft({ age })).age).toBe(5);
  });

  test.each(['', '1', '13', 'five', '1.1', '-5'])('rejects %p', (age) => {
    expect(checkChildDraft(buildDraft({ age })).age).toEqual({ key: 'ageRange', min: 2, max: 12 });
  });
});

describe('name', () => {
  test.each(["D'Arcy-Lee", 'たろう', '🦕'.repeat(30), '민'.repeat(30).normalize('NFD')])('accepts %p', (name) => {
    expect(checkChildDraft(buildDraft({ name })).name).toBeUndefined();
  });

  test('rejects white space alone', () => {
    expect(checkChildDraft(buildDraft({ name: ' \u3000' })).name).toEqual({ key: 'nameRequired' });
  });

  test('rejects 31 characters', () => {
    expect(checkChildDraft(buildDraft({ name: 'a'.repeat(31) })).name).toEqual({ key: 'tooLong', limit: 30 });
  });
});

describe('interests', () => {
  test('splits typed text at commas of any script', () => {
    expect(addTypedInterests([], 'kites, 折り紙、ballet，')).toEqual(['kites', '折り紙', 'ballet']);
  });

  test('selects the preset whose label was typed', () => {
    expect(addTypedInterests([], '공룡, The Sea')).toEqual(['dinosaurs', 'ocean']);
  });

  test('ignores a duplicate in another case', () => {
    expect(addTypedInterests(['Kites'], 'kites')).toEqual(['Kites']);
  });

  test('rejects a sixth interest', () => {
    const interests = ['a', 'b', 'c', 'd', 'e', 'f'];

    expect(checkChildDraft(buildDraft({ interests })).interests).toEqual({ key: 'tooManyInterests', limit: 5 });
  });
});
