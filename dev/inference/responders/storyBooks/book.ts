export type Language = 'ko' | 'en' | 'zh' | 'ja';

/** `{child}` and `{storyteller}` stand for names. */
export type Passage = Record<Language, string>;

export interface CannedPage {
  /** Its first sample name (cottage, dinosaur, grandmother, meadow, rabbit, rocket) selects the picture. */
  scene: string;
  text: Passage;
  /** Left out of shorter books. Every book has six required pages and four optional ones. */
  isOptional?: true;
}

export interface CannedBook {
  title: Passage;
  characters: { appearance: string; name: string }[];
  pages: CannedPage[];
}

export interface Cast {
  child: { name: string; gender: string };
  storytellerName?: string | undefined;
}

export function renderPassage(passage: Passage, language: Language, cast: Cast): string {
  return passage[language].replace(/\{(child|storyteller)\}/g, (_, role) =>
    role === 'child' ? getFamiliarName(cast.child, language) : (cast.storytellerName ?? ''),
  );
}

/** In Korean the familiar form of a Hangul name ends in a vowel, so one set of particles fits every such name. */
function getFamiliarName({ name, gender }: Cast['child'], language: Language): string {
  if (language === 'ja') return name + (gender === 'boy' ? 'くん' : 'ちゃん');
  const endsInFinalConsonant = /[\u11A8-\u11C2]$/.test(name.normalize('NFD'));
  return language === 'ko' && endsInFinalConsonant ? `${name}이` : name;
}
