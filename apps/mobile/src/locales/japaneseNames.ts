const JAPANESE_NAME = /^[ぁ-んァ-ヶー一-龯々 \u3000]{2,}$/;
const FORM_OF_ADDRESS = /(さん|ちゃん|さま|様|先生|母|父|ばあば|じいじ|ママ|パパ|わたし|ぼく|自分)$/;

/** 山田和子 becomes 山田和子さん. おばあちゃん stays. */
function toHonorific(name: string): string {
  return JAPANESE_NAME.test(name) && !FORM_OF_ADDRESS.test(name) ? `${name}さん` : name;
}

/** i18next formats, by the name that a message uses: `{{name, japaneseHonorific}}`. */
export const japaneseNameFormats = { japaneseHonorific: toHonorific };
