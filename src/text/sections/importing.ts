import { counted, grouped, ken } from '../numbers';

// These read the same for a pasted text and for a file.
const CAUSES_EN = {
  'cut-off': 'It is cut off at its start or its end. Copy all of it, or use the backup file.',
  altered:
    'It was altered on the way: a part is missing or changed. Send it again, or use the backup file.',
  'newer-format': 'It is from a newer version of the app. Update this app first.',
  'too-large': 'It is too large: the limit is 50 million characters.',
};

const CAUSES_JA = {
  'cut-off': '先頭か末尾が切れています。全体をコピーするか、バックアップファイルをお使いください。',
  altered:
    '途中が欠けているか、書き換わっています。送り直すか、バックアップファイルをお使いください。',
  'newer-format': '新しいバージョンで書き出されています。先にこのアプリを更新してください。',
  'too-large': '大きすぎます。上限は5,000万文字です。',
};

export const en = {
  importing: {
    title: 'Import',
    hint: 'You will see what changes before anything does.',
    openBackup: 'Open a backup file',
    paste: 'Paste',
    textBox: 'Or paste the text here',
    check: 'Check this text',
    emptyClipboard: 'The clipboard is empty. Copy the export first, or paste it into the box.',
    notAnExport: "This text isn't an export from the app",
    causes: {
      ...CAUSES_EN,
      'not-an-export': 'Export again on the other phone, and paste it unchanged.',
    },
    fileRejections: {
      ...CAUSES_EN,
      'not-an-export': "This file isn't a backup from the app. Nothing was changed.",
      'several-backups': 'This file holds several backups. Zip just the one that you want.',
      damaged:
        "This backup couldn't be unpacked. It is damaged, or the phone is out of space. Nothing was changed.",
      'backup-too-large': 'This file is too large: the limit is 4 GB, unpacked.',
    },
    readFailed: "Couldn't read it. Nothing was changed. Try again.",
    summary: (itemCount: number, missing: number) =>
      missing === 0
        ? counted(itemCount, 'item')
        : `${counted(itemCount, 'item')}, ${counted(missing, 'photo')} missing`,
    photosHint: 'Photos travel only in a backup file.',
    nothingUsable: 'There is no item here that can be imported.',
    skipped: (count: number) => `${counted(count, 'item')} skipped`,
    unnamed: 'Unnamed item',
    unknownKind: 'this version of the app does not know its kind',
    noYear: 'it has no year',
    notAnItem: 'it cannot be read as an item',
    invalidField: (field: string) => `“${field}” is not valid`,
    modes: { merge: 'Merge', replace: 'Replace' },
    modeHints: {
      merge:
        'Removes no item, record or photo, so what you deleted here comes back if the export has it. Where an item differs, the newer side wins, unless you pick the other.',
      replace: 'Makes this phone’s items the same as the export’s.',
    },
    effect: (added: number, updated: number, removed: number) =>
      `Add ${grouped(added)}, update ${grouped(updated)}, remove ${grouped(removed)}`,
    replaceTitle: 'Replace this phone’s items?',
    replaceMessage: (removed: number, updated: number) =>
      `${counted(removed, 'item')} will be removed from this phone, and ${grouped(updated)} overwritten.`,
    failed: "Couldn't import, so nothing was changed. Check the phone's free space and try again.",
    done: 'Imported',
    undone: 'Undone',
    result: (added: number, updated: number, removed: number) =>
      `${grouped(added)} added, ${grouped(updated)} updated, ${grouped(removed)} removed`,
    undoHint: 'You can undo this from here for 30 days.',
    undo: 'Undo',
    showList: 'Show my items',
    noChange: 'No change',
    sections: {
      removed: 'To be removed',
      differing: 'Different on each side',
      savings: 'Savings',
      added: 'To be added',
    },
    sides: { own: 'This phone', theirs: 'The export' },
    wins: 'kept',
    empty: 'none',
    yes: 'yes',
    changes: {
      added: 'Added',
      removed: 'Removed',
      corrected: 'Changed',
      madeMain: 'Becomes the main photo',
    },
    goBackHint:
      'Makes this phone as it was before that import. What you changed since is undone too.',
    copiesTitle: 'Before your imports',
    copiesHint: 'The app keeps a copy from before each of your last three imports, for 30 days.',
    goBackTo: (moment: string) => `Go back to ${moment}`,
    setAsideHint: 'Damaged data that was set aside is here too. Its photos may exist nowhere else.',
    deleteCopies: 'Delete these copies',
    deleteCopiesTitle: 'Delete these copies?',
  },
};

export const ja: typeof en = {
  importing: {
    title: '取り込み',
    hint: '取り込む前に、何が変わるかを確認できます。',
    openBackup: 'バックアップを開く',
    paste: '貼り付け',
    textBox: 'または、ここにテキストを貼り付け',
    check: 'このテキストを確認',
    emptyClipboard:
      'クリップボードが空です。先にテキストをコピーするか、入力欄に貼り付けてください。',
    notAnExport: 'このアプリから書き出したテキストではありません',
    causes: {
      ...CAUSES_JA,
      'not-an-export': '元の端末でコピーし直して、そのまま貼り付けてください。',
    },
    fileRejections: {
      ...CAUSES_JA,
      'not-an-export': 'このアプリのバックアップファイルではありません。データは元のままです。',
      'several-backups': '複数のバックアップが入っています。使うものだけをZIPにしてください。',
      damaged:
        'バックアップを展開できませんでした。ファイルが壊れているか、端末の空き容量が足りません。データは元のままです。',
      'backup-too-large': 'ファイルが大きすぎます。展開後のサイズの上限は4GBです。',
    },
    readFailed: '読み込めませんでした。データは元のままです。もう一度お試しください。',
    summary: (itemCount, missing) =>
      missing === 0
        ? `持ちもの${ken(itemCount)}`
        : `持ちもの${ken(itemCount)}（${ken(missing)}は写真が引き継がれません）`,
    photosHint: '写真はバックアップファイルでのみ引き継げます。',
    nothingUsable: '取り込める持ちものがありません。',
    skipped: (count) => `取り込めないもの ${ken(count)}`,
    unnamed: '名前なし',
    unknownKind: 'このバージョンにはない種類です',
    noYear: '購入年も製造年もありません',
    notAnItem: '持ちものとして読み取れません',
    invalidField: (field) => `「${field}」が正しくありません`,
    modes: { merge: '統合する', replace: '置き換える' },
    modeHints: {
      merge:
        '持ちもの・記録・写真は削除しません。この端末で削除したものも、取り込むデータにあれば戻ります。内容が違うものは新しいほうになりますが、選び直せます。',
      replace: 'この端末の持ちものを、取り込むデータと同じ内容にします。',
    },
    effect: (added, updated, removed) =>
      `追加${ken(added)}・更新${ken(updated)}・削除${ken(removed)}`,
    replaceTitle: 'この端末のデータを置き換えますか？',
    replaceMessage: (removed, updated) =>
      `この端末の${ken(removed)}が削除され、${ken(updated)}が上書きされます。`,
    failed:
      '取り込めませんでした。データは元のままです。端末の空き容量を確認して、もう一度お試しください。',
    done: '取り込みました',
    undone: '元に戻しました',
    result: (added, updated, removed) =>
      `追加${ken(added)}・更新${ken(updated)}・削除${ken(removed)}`,
    undoHint: '30日間は、この画面から元に戻せます。',
    undo: '元に戻す',
    showList: '一覧を見る',
    noChange: '変更はありません',
    sections: {
      removed: '削除されるもの',
      differing: '内容が違うもの',
      savings: '積立残高',
      added: '追加されるもの',
    },
    sides: { own: 'この端末', theirs: '取り込むデータ' },
    wins: 'こちらを残す',
    empty: 'なし',
    yes: 'あり',
    changes: {
      added: '追加',
      removed: '削除',
      corrected: '変更',
      madeMain: '一覧の写真になるもの',
    },
    goBackHint: '取り込む前の状態に戻します。その後に変更した内容も元に戻ります。',
    copiesTitle: '取り込む前の控え',
    copiesHint: '直近3回の取り込みについて、その前の状態を30日間保存しています。',
    goBackTo: (moment) => `${moment}の状態に戻す`,
    setAsideHint:
      '壊れていたデータも残してあります。ここにしかない写真が含まれている場合があります。',
    deleteCopies: '控えを削除',
    deleteCopiesTitle: '控えを削除しますか？',
  },
};
