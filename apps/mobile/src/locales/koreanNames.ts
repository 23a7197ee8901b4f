/** A longer Hangul name includes a surname, or already is a familiar form. */
const GIVEN_NAME = /^[가-힣]{1,2}$/;
const HANGUL_NAME = /^[가-힣]{2,4}$/;
const KINSHIP_TERM = /^(아들|딸|동생)$/;
const FORM_OF_ADDRESS =
  /(할머니|할아버지|할매|할배|할미|어머니|아버지|엄마|아빠|이모|고모|삼촌|이모부|고모부|숙모|아주머니|언니|누나|오빠|아내|남편|님|씨)$/;

function hasFinalConsonant(name: string): boolean {
  return /[\u11A8-\u11C2]$/.test(name.normalize('NFD'));
}

/** 서윤 becomes 서윤이, as the story's text has it. 지호 stays. */
function toFamiliar(name: string): string {
  return GIVEN_NAME.test(name) && !KINSHIP_TERM.test(name) && hasFinalConsonant(name) ? `${name}이` : name;
}

/** 서윤 becomes 서윤아, and 지호 becomes 지호야. */
function toVocative(name: string): string {
  if (!GIVEN_NAME.test(name)) return name;
  return name + (hasFinalConsonant(name) ? '아' : '야');
}

/** 김순자 becomes 김순자 님. 할머니 stays. */
function toHonorific(name: string): string {
  return HANGUL_NAME.test(name) && !FORM_OF_ADDRESS.test(name) ? `${name} 님` : name;
}

/** i18next formats, by the name that a message uses: `{{name, koreanFamiliar}}`. */
export const koreanNameFormats = {
  koreanFamiliar: toFamiliar,
  koreanVocative: toVocative,
  koreanHonorific: toHonorific,
};
