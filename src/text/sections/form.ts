import {
  EARLIEST_YEAR,
  MAX_BUDGET_YEN,
  MAX_CUSTOM_YEARS,
  MAX_LINE_LENGTH,
  MAX_NOTE_LENGTH,
  MIN_CUSTOM_YEARS,
} from '../../domain/item/limits';
import { counted, grouped, yen } from '../numbers';

const tooLongEn = (limit: number) => `Use ${grouped(limit)} characters or fewer.`;
const tooLongJa = (limit: number) => `${grouped(limit)}文字以内で入力してください。`;
const BAD_YEN_EN = `Enter whole yen up to ${yen(MAX_BUDGET_YEN)}, written like 230000, 230,000 or 23万.`;
const BAD_YEN_JA = `「230000」「230,000」「23万」のように、1円単位で入力してください（${grouped(MAX_BUDGET_YEN)}円まで）。`;

const limitProblems = (
  tooLong: (limit: number) => string,
  badYen: string,
  badYear: string,
  badCustomYears: string,
) => ({
  purchaseYear: badYear,
  mfgYear: badYear,
  replacedYear: badYear,
  customUseYears: badCustomYears,
  customPartsYears: badCustomYears,
  budgetYen: badYen,
  pricePaidYen: badYen,
  name: tooLong(MAX_LINE_LENGTH),
  makerFree: tooLong(MAX_LINE_LENGTH),
  model: tooLong(MAX_LINE_LENGTH),
  place: tooLong(MAX_LINE_LENGTH),
  note: tooLong(MAX_NOTE_LENGTH),
});

export const en = {
  form: {
    addTitle: 'Add item',
    editTitle: 'Edit item',
    chooseKind: 'Choose a kind',
    searchKinds: 'Search kinds',
    chooseMaker: 'Choose a maker',
    searchMakers: 'Search makers',
    otherMaker: 'Other / unknown',
    makersOfKind: 'Makers of this kind',
    moreMakers: 'More makers',
    hasOwnFigure: (count: number) => `Keeps parts for ${counted(count, 'year')}`,
    scanLabel: 'Scan the label',
    yearsHint: 'One of the two years is enough.',
    madeAfterPurchase:
      'The year of manufacture is later than the purchase year. You can still save.',
    customYearsHint:
      'If your manual gives years, enter them here. They take the place of the published figure.',
    typedBefore: (count: number) => `Use ${counted(count, 'year')}, as before`,
    optional: 'Optional',
    hints: {
      name: 'e.g. Living room',
      model: 'e.g. NR-F507T',
      place: 'A room, a shop, your parents’ house',
      yen: 'In digits, or with 万',
      note: 'Serial number, where the papers are',
    },
    removePhoto: 'Remove photo',
    problems: {
      years: 'Choose a purchase year or a year of manufacture.',
      shopPhone: 'Enter one phone number, such as 03-1234-5678.',
      ...limitProblems(
        tooLongEn,
        BAD_YEN_EN,
        `Choose a year from ${EARLIEST_YEAR} to this year.`,
        `Enter ${MIN_CUSTOM_YEARS} to ${MAX_CUSTOM_YEARS} years, in steps of 0.5.`,
      ),
    },
    saveFailed:
      "Couldn't save. What you typed is still here. Check the phone's free space and try again.",
    saved: 'Saved',
    discardTitle: 'Discard your changes?',
    discardMessage: 'What you entered has not been saved.',
    discard: 'Discard',
    keepEditing: 'Keep editing',
    deleteTitle: (title: string) => `Delete “${title}”?`,
    deleteMessage: 'The item will be removed with its photos and records. This cannot be undone.',
    deleteFailed: "Couldn't delete it. Try again.",
    deleted: 'Deleted',
    noSuchKind: 'No kind matches. You can add it under the name that you typed.',
    addAsOther: 'Add as Other',
    noSuchMaker: 'No maker matches. “Other / unknown” keeps the name that you typed.',
    chooseListed: (maker: string) => `Choose ${maker} from the list`,
    checkYears: 'Are the years right?',
    replacedTooEarly:
      'This item was replaced before it was made or bought. Do these years belong to its successor?',
    saveAnyway: 'Save anyway',
    customYears: 'Years from your manual',
    customYearsRemain:
      'The custom years from the earlier kind still override this kind’s published figures.',
    clearCustomYears: 'Clear the custom years',
    moneyHint: 'The plan uses the budget, or else the price paid.',
    tooLong: tooLongEn,
    badYen: BAD_YEN_EN,
    keepRefrigerantRecords:
      'The fluorocarbon law (フロン排出抑制法) requires you to keep check records for three years after disposal. Print them first, or use “Replaced it”, which keeps them.',
  },

  picture: {
    lost: 'No photo came back from the camera. Please take it again.',
    take: 'Take a photo',
    preparing: 'Preparing the photo…',
    choose: 'Choose a photo',
    denied: 'The camera is not allowed. Allow it in Settings, or choose a photo instead.',
    failed: "Couldn't get the photo. Try again, or use another one.",
  },

  scan: {
    title: 'Scan a label',
    introTitle: 'Photograph the label',
    whereToLook:
      'Labels are usually on the side, back or underside, or inside a refrigerator’s door. Get close, and avoid glare.',
    staysOnPhone: 'Neither the photo nor its text leaves this phone.',
    reading: 'Reading the label…',
    reviewTitle: 'Review',
    photo: 'Photo of the label',
    notFound: 'not found',
    readingFailed: 'Reading failed. Enter the values yourself, or retake the photo.',
    nothingFound:
      'Nothing was found on this photo. Retake it closer, or enter the values yourself.',
    yearCandidates: (count: number) => `Year of manufacture (${count} candidates)`,
    otherKind: 'Another kind',
    needsKind: 'Choose a kind to go on.',
    nothingSavedYet: 'Nothing is saved until you save on the next screen.',
    retake: 'Retake',
    confirm: 'Confirm',
    takeUseYears: (count: number) =>
      `Use the label’s design life of ${counted(count, 'year')} for its replacement bar`,
    saveAndNext: 'Save and scan next',
  },
};

export const ja: typeof en = {
  form: {
    addTitle: '持ちものを追加',
    editTitle: '持ちものを編集',
    chooseKind: '種類を選ぶ',
    searchKinds: '種類を検索',
    chooseMaker: 'メーカーを選ぶ',
    searchMakers: 'メーカーを検索',
    otherMaker: 'その他・不明',
    makersOfKind: '主なメーカー',
    moreMakers: 'ほかのメーカー',
    hasOwnFigure: (count) => `部品の保有期間 ${count}年`,
    scanLabel: 'ラベルから読み取る',
    yearsHint: '購入年と製造年は、どちらか一方で登録できます。',
    madeAfterPurchase: '製造年が購入年より後になっています。このままでも保存できます。',
    customYearsHint: '取扱説明書に年数の記載があれば入力してください。公表値の代わりに使います。',
    typedBefore: (count) => `前に入力した${count}年を使う`,
    optional: '任意',
    hints: {
      name: '例：リビング',
      model: '例：NR-F507T',
      place: '部屋、店舗、実家など',
      yen: '数字で入力（「万」も可）',
      note: '製造番号、書類の置き場所など',
    },
    removePhoto: '写真を削除',
    problems: {
      years: '購入年か製造年を選んでください。',
      shopPhone: '「03-1234-5678」のように、電話番号を1つ入力してください。',
      ...limitProblems(
        tooLongJa,
        BAD_YEN_JA,
        `${EARLIEST_YEAR}年から今年までの年を選んでください。`,
        `${MIN_CUSTOM_YEARS}〜${MAX_CUSTOM_YEARS}年の範囲で、0.5年単位で入力してください。`,
      ),
    },
    saveFailed:
      '保存できませんでした。入力した内容は残っています。端末の空き容量を確認して、もう一度お試しください。',
    saved: '保存しました',
    discardTitle: '入力した内容を破棄しますか？',
    discardMessage: 'まだ保存されていません。',
    discard: '破棄する',
    keepEditing: '入力を続ける',
    deleteTitle: (title) => `「${title}」を削除しますか？`,
    deleteMessage: '写真と記録もいっしょに削除されます。元には戻せません。',
    deleteFailed: '削除できませんでした。もう一度お試しください。',
    deleted: '削除しました',
    noSuchKind: '当てはまる種類がありません。入力した名前のまま追加できます。',
    addAsOther: '「その他」として追加',
    noSuchMaker: '一覧にないメーカーです。「その他・不明」を選ぶと、入力した名前で登録できます。',
    chooseListed: (maker) => `一覧の「${maker}」にする`,
    checkYears: '年は合っていますか？',
    replacedTooEarly:
      '買い替えた年が、製造年または購入年より前になっています。新しく買ったほうの年ではありませんか？',
    saveAnyway: 'このまま保存',
    customYears: '取扱説明書の年数',
    customYearsRemain: '前の種類で入力した年数が、この種類の公表値より優先されたままです。',
    clearCustomYears: '入力した年数を消す',
    moneyHint: '計画には予算を使います。予算がなければ購入価格を使います。',
    tooLong: tooLongJa,
    badYen: BAD_YEN_JA,
    keepRefrigerantRecords:
      'フロン排出抑制法では、点検の記録を廃棄後3年間保存することになっています。先に印刷するか、記録が残る「買い替えた」をお使いください。',
  },

  picture: {
    lost: 'カメラから写真を受け取れませんでした。もう一度撮影してください。',
    take: '写真を撮る',
    preparing: '写真を準備しています…',
    choose: '写真を選ぶ',
    denied:
      'カメラの使用が許可されていません。端末の設定で許可するか、撮影済みの写真を選んでください。',
    failed: '写真を取り込めませんでした。もう一度試すか、別の写真をお使いください。',
  },

  scan: {
    title: 'ラベルを読み取る',
    introTitle: '型番のラベルを撮影',
    whereToLook:
      'ラベルはたいてい本体の側面・背面・底面にあります。冷蔵庫はドアの内側です。光が反射しないよう、近づいて撮ってください。',
    staysOnPhone: '写真も文字も、この端末の外には出ません',
    reading: '読み取っています…',
    reviewTitle: '読み取り結果',
    photo: 'ラベルの写真',
    notFound: '見つかりませんでした',
    readingFailed: '読み取りに失敗しました。手で入力するか、撮り直してください。',
    nothingFound:
      'この写真からは何も見つかりませんでした。近づいて撮り直すか、手で入力してください。',
    yearCandidates: (count) => `製造年（候補が${count}件あります）`,
    otherKind: 'ほかの種類',
    needsKind: '種類を選んでください。',
    nothingSavedYet: '次の画面で保存するまで、何も登録されません。',
    retake: '撮り直す',
    confirm: '確定',
    takeUseYears: (count) => `ラベルの標準使用期間（${count}年）を買い替えの目安にする`,
    saveAndNext: '保存して次のラベルへ',
  },
};
