import { known, type Fact } from '../facts';
import { counted, grouped, ken } from '../numbers';

export const en = {
  common: {
    add: 'Add',
    cancel: 'Cancel',
    back: 'Back',
    save: 'Save',
    retry: 'Retry',
    choose: 'Choose',
    clear: 'Clear',
    openSettings: 'Open Settings',
    noMatches: 'Nothing matches',
    saveFailed:
      "Couldn't save, so nothing was changed. Check the phone's free space and try again.",
    items: (count: number) => counted(count, 'item'),
    year: (year: number) => String(year),
    noYear: 'Not set',
    otherYear: 'Another year',
    sentence: (facts: readonly Fact[]) => known(facts).join(', '),
    done: 'Done',
    close: 'Close',
    delete: 'Delete',
    cannotBeUndone: 'This cannot be undone.',
    showMore: 'Show more',
    working: 'Working…',
    openSettingsFailed: "Couldn't open Settings. Open them from the home screen.",
    open: (title: string) => `Open ${title}`,
    years: (count: number) => counted(count, 'year'),
    andMore: (count: number) => `${grouped(count)} more`,
    labelled: (label: string, value: string) => `${label}: ${value}`,
    qualified: (name: string, remark: string) => `${name} (${remark})`,
  },

  web: {
    offlineTitle: 'No connection',
    offlineMessage: 'This phone looks offline, so the page may not load.',
    openAnyway: 'Open anyway',
    noBrowser: "Couldn't open a browser. Check that one is installed and turned on.",
  },
};

export const ja: typeof en = {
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
    saveFailed:
      '保存できませんでした。データは元のままです。端末の空き容量を確認して、もう一度お試しください。',
    items: (count) => ken(count),
    year: (year) => `${year}年`,
    noYear: '未選択',
    otherYear: 'ほかの年',
    sentence: (facts) => known(facts).join('、'),
    done: '完了',
    close: '閉じる',
    delete: '削除',
    cannotBeUndone: '元には戻せません。',
    showMore: 'さらに表示',
    working: '処理しています…',
    openSettingsFailed: '設定を開けませんでした。ホーム画面から開いてください。',
    open: (title) => `${title}を開く`,
    years: (count) => `${count}年`,
    andMore: (count) => `ほか${ken(count)}`,
    labelled: (label, value) => `${label}：${value}`,
    qualified: (name, remark) => `${name}（${remark}）`,
  },

  web: {
    offlineTitle: 'インターネットに接続されていません',
    offlineMessage: 'ページを表示できない可能性があります。',
    openAnyway: 'このまま開く',
    noBrowser: 'ブラウザを開けませんでした。ブラウザが使える状態かご確認ください。',
  },
};
