import listWordsJson from './listWords.json';

/** Words for reading people's lists. They are too loose for a search or for a label. */
interface ListWords {
  /** By kind, words that say no more than its label does: レンジ. */
  shortNames: Record<string, string[]>;
  /** By kind, words that say which sort it is, and so are worth keeping as a name: ママチャリ. */
  sorts: Record<string, string[]>;
  /** A 洗濯機 is a drum washer if ドラム stands anywhere in its name. The first that fits applies. */
  narrowings: { from: string; to: string; words: string[] }[];
  makerNicknames: Record<string, string[]>;
  /** The company that is meant where only it makes the kind: a ヤマハ scooter is Yamaha Motor's. */
  sisterMakers: Record<string, string>;
  /** Makers and product lines that are also ordinary words: ブラウン is a colour. */
  everydayBrands: string[];
  unlistedMakers: string[];
  /** Accessories, consumables, taxes and services. */
  notItems: string[];
  places: string[];
  /** What a title or a group's heading ends in. */
  titles: string[];
  /** Words that leave a kind as it is (テレビ本体), or only look like one (オレンジ). */
  plainWords: string[];
}

export const listWords: ListWords = listWordsJson;
