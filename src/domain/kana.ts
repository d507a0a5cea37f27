const HIRAGANA = /[ぁ-ゖ]/g;
const HIRAGANA_TO_KATAKANA = 'ア'.charCodeAt(0) - 'あ'.charCodeAt(0);

const katakanaOf = (letter: string) =>
  String.fromCharCode(letter.charCodeAt(0) + HIRAGANA_TO_KATAKANA);

export const toKatakana = (text: string) => text.replace(HIRAGANA, katakanaOf);
