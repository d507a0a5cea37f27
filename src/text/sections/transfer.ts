import { counted, ken } from '../numbers';

export const en = {
  transfer: {
    title: 'Transfer',
    summary: 'Backup, a new phone, a spreadsheet',
    backupTitle: 'Backup file',
    backupHint: 'One zip file with every item and photo. Keep it somewhere other than this phone.',
    lastSaved: (day: string) => `Last saved ${day}`,
    neverSaved: 'No backup saved yet',
    saveFile: { zip: 'Save backup', xlsx: 'Save Excel file', csv: 'Save CSV' },
    shareFile: { zip: 'Share backup', xlsx: 'Share Excel file', csv: 'Share CSV' },
    fileSaved: { zip: 'Backup saved', xlsx: 'Excel file saved', csv: 'CSV saved' },
    fileFailed:
      "Couldn't make or save the file. Check the phone's free space, or try another folder.",
    textTitle: 'Text',
    textHint: 'Copies your items, without photos, to paste into another phone.',
    copy: (count: number) => `Export ${counted(count, 'item')}`,
    copied: (count: number) => `Copied ${counted(count, 'item')}`,
    longText: 'This text is long, and chat apps may cut it off. The backup file is safer.',
    copyFailed:
      "Couldn't copy. The text may be too long for the clipboard, so use the backup file.",
    lastShared: (day: string) => `Shared on ${day}`,
    subfolderHint:
      'You cannot save directly in Downloads or the top folder. Choose or make a folder inside one.',
    spreadsheetTitle: 'Spreadsheet',
    spreadsheetHint: 'One row an item, without records or photos.',
    asCsv: 'As CSV',
  },

  spreadsheet: {
    years: (bar: string) => `${bar}: years`,
    endYear: (bar: string) => `${bar}: end year`,
    source: (bar: string) => `${bar}: source`,
    status: 'Status',
    yes: 'Yes',
  },
};

export const ja: typeof en = {
  transfer: {
    title: 'データの引き継ぎ',
    summary: 'バックアップ・機種変更・表計算',
    backupTitle: 'バックアップファイル',
    backupHint:
      'すべての持ちものと写真を1つのZIPファイルにまとめます。この端末以外の場所に保管してください。',
    lastSaved: (day) => `前回の保存：${day}`,
    neverSaved: 'まだ保存していません',
    saveFile: { zip: 'バックアップを保存', xlsx: 'Excelファイルを保存', csv: 'CSVを保存' },
    shareFile: { zip: 'バックアップを送る', xlsx: 'Excelファイルを送る', csv: 'CSVを送る' },
    fileSaved: {
      zip: 'バックアップを保存しました',
      xlsx: 'Excelファイルを保存しました',
      csv: 'CSVを保存しました',
    },
    fileFailed:
      'ファイルを作成または保存できませんでした。端末の空き容量を確認するか、別のフォルダをお試しください。',
    textTitle: 'テキスト',
    textHint: '持ちものを文字としてコピーし、新しい端末に貼り付けます。写真は含まれません。',
    copy: (count) => `${ken(count)}をコピー`,
    copied: (count) => `${ken(count)}をコピーしました`,
    longText:
      'テキストが長いため、LINEなどで送ると途中で切れることがあります。バックアップファイルのほうが確実です。',
    copyFailed:
      'コピーできませんでした。テキストが長すぎる可能性があります。バックアップファイルをお使いください。',
    lastShared: (day) => `前回の共有：${day}`,
    subfolderHint:
      '「ダウンロード」や最上位のフォルダは選べません。その中のフォルダを選ぶか、新しく作ってください。',
    spreadsheetTitle: '表計算ファイル',
    spreadsheetHint: '1行に1件の一覧表です。記録と写真は含まれません。',
    asCsv: 'CSV形式',
  },

  spreadsheet: {
    years: (bar) => `${bar}（年数）`,
    endYear: (bar) => `${bar}（終了年）`,
    source: (bar) => `${bar}（出典）`,
    status: '状況',
    yes: 'はい',
  },
};
