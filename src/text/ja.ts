import {
  EARLIEST_YEAR,
  MAX_BUDGET_YEN,
  MAX_CUSTOM_YEARS,
  MAX_LINE_LENGTH,
  MAX_NOTE_LENGTH,
  MIN_CUSTOM_YEARS,
} from '../domain/item/limits';
import type { Dictionary } from './en';
import { grouped, inUnitsOf } from './numbers';

const items = (count: number) => `${grouped(count)}件`;
const changes = (added: number, updated: number, removed: number) =>
  `追加${items(added)}・更新${items(updated)}・削除${items(removed)}`;

const lineTooLong = `${MAX_LINE_LENGTH}文字以内で入力してください。`;
const badYear = `${EARLIEST_YEAR}年から今年までの年を選んでください。`;
const badCustomYears = `${MIN_CUSTOM_YEARS}〜${MAX_CUSTOM_YEARS}年の範囲で、0.5年単位で入力してください。`;

export const ja: Dictionary = {
  common: {
    add: '追加',
    cancel: 'キャンセル',
    back: '戻る',
    save: '保存',
    retry: 'もう一度試す',
    choose: '選択してください',
    clear: '入力を消す',
    openSettings: '端末の設定を開く',
    noMatches: '見つかりませんでした',
    tryOtherWords: 'ことばを短くするか、別のことばでお試しください。',
    saveFailed:
      '保存できませんでした。データは元のままです。端末の空き容量を確認して、もう一度お試しください。',
    items,
    year: (year) => `${year}年`,
    noYear: '未選択',
    otherYear: 'ほかの年',
    sentence: (parts) => parts.join('、'),
  },

  catalog: {
    kind: (kind) => kind.labelJa,
    maker: (maker) => maker.nameJa,
    publisher: (source) => source.publisherJa,
    note: (note) => note.ja,
    groups: {
      appliance: '家電',
      digital: 'スマホ・パソコン',
      vehicle: '車・自転車',
      furniture: '家具',
      home: '住宅設備',
      commercial: '業務用厨房機器',
    },
  },

  source: {
    governmentAverage: '国の消費動向調査の平均使用年数',
    otherAverage: '業界調査の平均使用年数',
    guide: {
      government: '国が示す交換の目安',
      industry: '業界団体が示す交換の目安',
      maker: 'メーカーが示す交換の目安',
    },
    makerParts: 'メーカーの部品保有期間',
    industryParts: '業界ルールの最低保有期間',
    own: 'お手元の取扱説明書',
    edition: (year, month) => (month ? `${year}年${month}月` : `${year}年`),
    undated: '日付不明',
    reported: '第三者の記事より',
    openReport: '確認した記事を開く',
  },

  status: { past: '目安超過', soon: 'そろそろ検討', ok: '余裕あり', noData: 'データなし' },

  bar: {
    title: { use: '買い替えの目安', parts: '修理部品の保有' },
    shortTitle: { use: '買い替え目安', parts: '部品の保有' },
    columnWidths: { title: 84, yearsLeft: 92 },
    left: (count) => `あと${count}年`,
    over: (count) => `${count}年超過`,
    thisYear: '今年',
    around: (year) => `${year}年ごろ`,
    earliest: (year) => `早ければ${year}年ごろ終了`,
    about: (year) => `${year}年ごろ`,
    since: { purchase: (year) => `${year}購入`, manufacture: (year) => `${year}製造` },
    elapsed: (elapsed, total) => `${elapsed}年経過 / ${total}年`,
    age: (count) => (count === 0 ? '今年から使用' : `${count}年経過`),
    noFigure: '公表値は未収録です',
    noFigureInvitation: '公表値は未収録です。取扱説明書の年数を入力できます',
  },

  fields: {
    kindId: '種類',
    name: '名前',
    makerId: 'メーカー',
    makerFree: 'メーカー名',
    model: '型番',
    mfgYear: '製造年',
    purchaseYear: '購入年',
    purchaseApprox: '購入年はだいたい',
    customUseYears: '使用期間（年）',
    customPartsYears: '部品の保有期間（年）',
    place: '場所',
    note: 'メモ',
    budgetYen: '買い替え予算（円）',
    replacedYear: '買い替えた年',
    photoUri: '写真',
    id: 'ID',
    createdAt: '登録日時',
    updatedAt: '更新日時',
  },

  list: {
    tab: '一覧',
    title: '持ちもの',
    scan: 'ラベルを読み取る',
    search: '名前・メーカー・型番で検索',
    scopes: { all: 'すべて', household: '家庭', commercial: '業務用' },
    allPlaces: 'すべての場所',
    showAll: 'すべて表示',
    noMatchesHint: '検索することばや絞り込みを変えてみてください。',
    emptyTitle: 'まだ何も登録されていません',
    emptyHint:
      '種類とだいたいの購入年だけで、買い替えの目安と、修理部品がいつまであるかがわかります。',
    moving: '機種変更のデータ引き継ぎはこちら',
    enterPartsYears: '部品の年数を入力',
  },

  detail: {
    edit: '編集',
    partsPast:
      'まだ使えていても、故障したときに修理できない場合があります。メーカーにご確認ください。',
    countedFromPurchase: '購入年から数えているため、実際の終了時期は前後します。',
    addMfgYear: '製造年を入力する',
    partsHint: '多くの場合、取扱説明書の巻末に「補修用性能部品の保有期間」として載っています。',
    searchPartsPeriod: '部品の保有期間をウェブで検索',
    searchManual: '取扱説明書を検索',
    needsModel: '型番を入力すると使えます',
    duplicate: '複製して追加',
    recalls: 'リコール情報を確認',
    recallsPublisher: '消費者庁',
    disposal: '処分のしかた',
    disposalSchemes: { 'appliance-recycling': '家電リサイクル法', 'pc-recycling': 'PCリサイクル' },
  },

  form: {
    addTitle: '持ちものを追加',
    editTitle: '持ちものを編集',
    chooseKind: '種類を選ぶ',
    searchKinds: '種類を検索',
    noKindHint: '別のことばか、「その他」で検索してみてください。',
    chooseMaker: 'メーカーを選ぶ',
    searchMakers: 'メーカーを検索',
    otherMaker: 'その他・不明',
    makersOfKind: '主なメーカー',
    moreMakers: 'ほかのメーカー',
    hasOwnFigure: (count) => `部品の保有期間 ${count}年`,
    scanLabel: 'ラベルから読み取る',
    yearsHint: '購入年と製造年は、どちらか一方で登録できます。',
    madeAfterPurchase: '製造年が購入年より後になっています。このままでも保存できます。',
    barsNeedYear: '年を選ぶと、ここに目安が表示されます。',
    customYearsHint: '取扱説明書に年数の記載があれば入力してください。公表値の代わりに使います。',
    typedBefore: (count) => `前に入力した${count}年を使う`,
    optional: '任意',
    hints: {
      name: '例：リビング',
      model: '例：NR-F507T',
      place: '部屋、店舗、実家など',
      budgetYen: '数字で入力（「万」も使えます）',
      note: '製造番号、保証、修理の連絡先など',
    },
    removePhoto: '写真を削除',
    problems: {
      years: '購入年か製造年を選んでください。',
      purchaseYear: badYear,
      mfgYear: badYear,
      makerFree: lineTooLong,
      customUseYears: badCustomYears,
      customPartsYears: badCustomYears,
      name: lineTooLong,
      model: lineTooLong,
      place: lineTooLong,
      budgetYen: `「230000」「230,000」「23万」のように、1円単位で入力してください（${grouped(MAX_BUDGET_YEN)}円まで）。`,
      note: `${grouped(MAX_NOTE_LENGTH)}文字以内で入力してください。`,
    },

    saveFailed:
      '保存できませんでした。入力した内容は残っています。端末の空き容量を確認して、もう一度お試しください。',
    saved: '保存しました',
    discardTitle: '入力した内容を破棄しますか？',
    discardMessage: 'まだ保存されていません。',
    discard: '破棄する',
    keepEditing: '入力を続ける',
    delete: '削除',
    deleteTitle: (title) => `「${title}」を削除しますか？`,
    deleteMessage: '写真もいっしょに削除されます。元には戻せません。',
    deleteFailed: '削除できませんでした。もう一度お試しください。',
    deleted: '削除しました',
  },

  picture: {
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
  },

  plan: {
    title: '計画',
    emptyTitle: 'まだ計画はありません',
    emptyHint: '持ちものを追加すると、買い替えの年表と、年ごとの予算がここに表示されます。',
    dueThisYear: '今年の買い替え予算',
    monthly: '毎月の積立の目安',
    steadyRate:
      '積立の目安は、予算を使用年数でならした金額です。すでに時期が来ている分は、これだけではまかなえません。',
    shortYen: (amount) => {
      if (inUnitsOf(10_000, amount) >= 10_000) return `${inUnitsOf(100_000_000, amount)}億`;
      return amount >= 10_000 ? `${inUnitsOf(10_000, amount)}万` : `${amount}円`;
    },
    leftOut: (count) => `計算に入っていないもの ${items(count)}`,
    leftOutReason: '予算か年数が未入力です',
    leftOutTitle: '計算に入っていないもの',
    dueIn: (year) => `${year}年の買い替え`,
    total: '合計',
    nothingHere: '該当するものはありません',
    nothingHereHint: '前の画面で計画の全体を確認できます。',
    noBudget: '予算なし',
    enterBudget: '予算を入力',
    enterYears: '年数を入力',
    timeline: '年表',
  },

  history: {
    title: '買い替えの履歴',
    emptyTitle: '履歴はまだありません',
    emptyHint: '買い替えたら、その持ちものを開いて「買い替えた」を押してください。',
    replacedIt: '買い替えた',
    explanation: '一覧と計画から外し、履歴に残します。あとで戻すこともできます。',
    needsYear: '買い替えた年を選んでください。',
    moveToHistory: '履歴に移す',
    replaced: '買い替え済み',
    replacedIn: (year) => `${year}年に買い替え`,
    lasted: (count) => (count === 0 ? '使用期間 1年未満' : `使用期間 ${count}年`),
    addSuccessor: '新しく買ったものを追加',
    bringBack: '一覧に戻す',
  },

  transfer: {
    title: 'データの引き継ぎ',
    summary: 'バックアップ・機種変更・CSV',
    backupTitle: 'バックアップファイル',
    backupHint:
      'すべての持ちものと写真を1つのZIPファイルにまとめます。この端末以外の場所に保管してください。',
    lastSaved: (date) =>
      `前回の保存：${date.getFullYear()}年${date.getMonth() + 1}月${date.getDate()}日`,
    neverSaved: 'まだ保存していません',
    saveFile: { zip: 'バックアップを保存', csv: 'CSVを保存' },
    shareFile: { zip: 'バックアップを送る', csv: 'CSVを送る' },
    fileSaved: { zip: 'バックアップを保存しました', csv: 'CSVを保存しました' },
    fileFailed:
      'ファイルを作成または保存できませんでした。端末の空き容量を確認するか、別のフォルダをお試しください。',
    working: '処理しています…',
    textTitle: 'テキスト',
    textHint: '持ちものを文字としてコピーし、新しい端末に貼り付けます。写真は含まれません。',
    copy: (count) => `${items(count)}をコピー`,
    copied: (count) => `${items(count)}をコピーしました`,
    longText:
      'テキストが長いため、LINEなどで送ると途中で切れることがあります。バックアップファイルのほうが確実です。',
    copyFailed:
      'コピーできませんでした。テキストが長すぎる可能性があります。バックアップファイルをお使いください。',
    csvTitle: 'CSV',
    csvHint: '表計算ソフトで開いたり、税理士に渡したりできる一覧表です。アプリには取り込めません。',
  },

  importing: {
    title: '取り込み',
    hint: '取り込む前に、何が変わるかを確認できます。',
    openBackup: 'バックアップを開く',
    paste: '貼り付け',
    textBox: 'または、ここにテキストを貼り付け',
    check: 'このテキストを確認',
    emptyClipboard:
      'クリップボードが空です。先にテキストをコピーするか、入力欄に貼り付けてください。',
    emptyBox: '入力欄が空です。先にテキストを貼り付けてください。',
    notAnExport: 'このアプリから書き出したテキストではありません',
    causes: {
      'not-an-export': '元の端末でコピーし直して、そのまま貼り付けてください。',
      'cut-off': '途中で切れています。最後までコピーするか、バックアップファイルをお使いください。',
      'newer-format': '新しいバージョンで書き出されています。先にこのアプリを更新してください。',
      'too-large': '大きすぎます。上限は5,000万文字です。',
    },
    fileRejections: {
      'not-a-backup': 'このアプリのバックアップファイルではありません。データは元のままです。',
      damaged:
        'ファイルを展開できませんでした。ファイルが壊れているか、ZIP形式でないか、端末の空き容量が足りません。データは元のままです。',
      'backup-too-large': 'ファイルが大きすぎます。展開後のサイズの上限は4GBです。',
    },
    readFailed: '読み込めませんでした。データは元のままです。もう一度お試しください。',
    summary: (itemCount, missing) =>
      missing === 0
        ? `持ちもの${items(itemCount)}`
        : `持ちもの${items(itemCount)}（写真${grouped(missing)}枚は引き継がれません）`,
    photosHint: '写真はバックアップファイルでのみ引き継げます。',
    nothingUsable: '取り込める持ちものがありません。',
    skipped: (count) => `取り込めないもの ${items(count)}`,
    unnamed: '名前なし',
    unknownKind: 'このバージョンにはない種類です',
    noYear: '購入年も製造年もありません',
    notAnItem: '持ちものとして読み取れません',
    invalidField: (field) => `「${field}」が正しくありません`,
    showMore: 'さらに表示',
    modes: { merge: '統合する', replace: '置き換える' },
    modeHints: {
      merge: 'この端末の持ちものはすべて残ります。両方にあるものは、新しいほうの内容になります。',
      replace: 'この端末の持ちものを、取り込むデータと同じ内容にします。',
    },
    effect: changes,
    replaceTitle: 'この端末のデータを置き換えますか？',
    replaceMessage: (removed, updated) =>
      `この端末の${items(removed)}が削除され、${items(updated)}が上書きされます。`,
    failed:
      '取り込めませんでした。データは元のままです。端末の空き容量を確認して、もう一度お試しください。',
    done: '取り込みました',
    result: changes,
    undoHint: 'この画面を離れるまでは、元に戻せます。',
    undo: '元に戻す',
    undone: '元に戻しました',
    undoFailed: '元に戻せませんでした。もう一度お試しください。',
    showList: '一覧を見る',
  },

  csv: {
    years: (bar) => `${bar}（年数）`,
    endYear: (bar) => `${bar}（終了年）`,
    source: (bar) => `${bar}（出典）`,
    status: '状況',
    yes: 'はい',
  },

  reminder: {
    title: '年に一度のお知らせ',
    hint: '「そろそろ検討」や「目安超過」になるものがある年の1月上旬に、1回だけ通知します。表示するのは件数だけです。',
    denied:
      'このアプリの通知が許可されていません。お知らせを受け取るには、端末の設定で許可してください。',
    scheduleFailed: '年に一度のお知らせを設定できませんでした。',
    notificationTitle: '持ちものを見直しませんか',
    notificationBody: (count) =>
      `今年「そろそろ検討」または「目安超過」になったものが${items(count)}あります。`,
  },

  settings: {
    title: '設定',
    sources: '出典',
    sourcesSummary: (count, version) => `${count}件・データ ${version}版`,
    sourcesHint:
      '年数はすべて、次の資料にもとづいています。資料がないものには、バーを表示しません。',
    partsTitle: '部品の保有期間とは',
    partsBody:
      'メーカーは、製品の機能を保つために必要な部品（補修用性能部品）を、製造終了から一定の期間保有しています。この期間を過ぎると、まだ使えていても修理できない場合があります。このアプリは製造年から数えるため、実際の終了はもっと先になることがあります。最低保有期間は業界ルールで、法律ではありません。業界団体に加盟していないメーカーには当てはまらないことがあります。',
    disclaimerTitle: '年数について',
    disclaimer:
      '年数はすべて目安で、故障の時期を保証・予測するものではありません。修理できるかどうかは、メーカーや販売店にご確認ください。',
    disclaimerMore:
      '平均使用年数は、故障以外の理由も含めて、買い替えまでに使われた年数の平均です。安全に使える期間ではありません。こげ臭い、異常に熱い、変な音がするときは、年数にかかわらず使用を中止してください。',
    privacyTitle: '端末の外に出る情報',
    privacy: [
      'アカウントもサーバーも広告もありません。持ちもの、写真、ラベルの文字をアプリが送信することはなく、外に出るのはご自身で書き出したときだけです。',
      'ウェブ検索では、メーカー名と、型番または種類をGoogleで検索します。そのほかのリンクは、それぞれのサイトを開きます。',
    ],
    privacyAndroid:
      'Android版にはインターネットに接続する権限がなく、Googleのクラウドバックアップにも含まれません。万一に備えて、バックアップファイルを保存してください。',
    privacyIos:
      'iPhoneでiCloudバックアップをオンにしている場合は、このアプリのデータも含まれます。また、端末内でラベルを読み取るGoogleのML Kitは、利用状況とインストールごとの識別子をGoogleに送信します。写真や文字は送信されません。',
  },

  web: {
    offlineTitle: 'インターネットに接続されていません',
    offlineMessage: 'ページを表示できない可能性があります。',
    openAnyway: 'このまま開く',
    noBrowser: 'ブラウザを開けませんでした。ブラウザが使える状態かご確認ください。',
  },

  trouble: {
    unreadableTitle: 'データを開けませんでした',
    unreadableHint:
      'データは消去していません。端末の空き容量を確認して、もう一度お試しください。アプリを削除するとデータも消えるため、削除しないでください。',
    newerTitle: '新しいバージョンのデータです',
    newerHint: 'データは消去していません。アプリを更新すると開けます。',
    crashTitle: '問題が発生しました',
    crashHint: '保存済みのデータは、この端末に残っています。',
    missingTitle: '表示できません',
    missingHint: '削除された可能性があります。',
    toList: '一覧へ',
  },
};
