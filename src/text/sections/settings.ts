import { counted, grouped, ken } from '../numbers';

export const en = {
  settings: {
    title: 'Settings',
    sources: 'Sources',
    sourcesSummary: (count: number, version: string) => `${count} sources, data version ${version}`,
    sourcesHint: 'Every figure comes from one of these. Where there is none, the app shows no bar.',
    partsTitle: 'What the parts period means',
    partsBody:
      'Makers keep the parts that a product needs to work (補修用性能部品) for a set number of years after they stop making it. After that, an item may not be repairable even if it still works. The app counts from the year of manufacture, so the real end can be later. The industry minimum is a trade rule, not a law, and a maker outside the trade body need not follow it.',
    disclaimerTitle: 'About the figures',
    disclaimer:
      'All figures are estimates. They do not guarantee or predict failure. Confirm with the maker or seller whether an item can be repaired.',
    disclaimerMore:
      'An average says how long people used a product before replacing it, for whatever reason. It is not a safety limit. Stop using anything that smells burnt, overheats or makes unusual noises, whatever its age.',
    privacyTitle: 'What leaves this phone',
    privacy: [
      'There is no account, server or advertising. The app never uploads your items, photos or label text. They leave only when you export them.',
      'A web search opens Google in the browser with the maker and the model number or kind. Other links open the site that they name.',
    ],
    privacyAndroid:
      'On Android the app has no permission to use the internet, and Google’s cloud backup leaves it out. A direct transfer to a new phone may copy its data. Save a backup file to keep your data safe.',
    privacyIos:
      'On iPhone, your own iCloud backup includes this app’s data if you have it on. Google’s ML Kit, which reads labels on the phone, would send Google usage metrics, never the photo or the text. The app is set up to block them, which has yet to be confirmed on a real iPhone.',
    checkSources: 'Signs to watch for',
    checkSourcesHint: 'The signs are a selection from these pages, in the app’s own words.',
  },

  reminder: {
    title: 'Reminders',
    hint: 'In early January if something changes that year, 30 days before a warranty ends, and when a refrigerant check is due. They give counts, not names.',
    denied:
      'Notifications are not allowed for this app. Allow them in Settings to get the reminder.',
    scheduleFailed: "Couldn't schedule the reminders. The app tries again each time it opens.",
    next: (day: string) => `Next: ${day}`,
    noneAhead: 'There is nothing to remind you of yet.',
    pauseTitle: 'Keep reminders working',
    pauseMessage:
      'Android stops the reminders of an app that is unused for months. In this app’s settings, turn off “Pause app activity if unused”.',
    notNow: 'Not now',
    titles: {
      yearly: 'Time to look over your items',
      warranty: 'A warranty ends in 30 days',
      refrigerant: 'A refrigerant check is due',
    },
    bodies: {
      yearly: (count: number) =>
        `This year brings a new status or a replacement for ${counted(count, 'item')}.`,
      warranty: (count: number) =>
        `Look over ${counted(count, 'item')} while repairs are still covered.`,
      refrigerant: (count: number) => `Check ${counted(count, 'machine')} today.`,
    },
  },

  trouble: {
    unreadableTitle: "Couldn't open your data",
    unreadableHint:
      'Nothing has been erased. Check the phone’s free space and retry. Do not delete the app: that would delete your data.',
    newerTitle: 'Your data is from a newer version',
    newerHint: 'Nothing has been erased. Update the app to open it.',
    crashTitle: 'Something went wrong',
    crashHint: 'What you had saved is still on this phone.',
    missingTitle: 'This is no longer here',
    missingHint: 'It may have been deleted.',
    toList: 'Go to the list',
    damagedTitle: 'Your data is damaged',
    damagedHint:
      'The app has erased nothing, and your photos are still here. Restore a backup to go on.',
    restoreABackup: 'Restore a backup',
    restoreTitle: (count: number, skipped: number) =>
      `Restore ${counted(count, 'item')}${skipped > 0 ? `, leaving out ${grouped(skipped)} that cannot be read` : ''}?`,
    restore: 'Restore',
    startEmpty: 'Start empty',
    startEmptyTitle: 'Start with no items?',
    setAsideMessage: 'The damaged data and its photos are set aside on this phone, not deleted.',
    recoveryFailed:
      "That didn't work, but nothing was deleted. Check the phone's free space and try again.",
  },
};

export const ja: typeof en = {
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
      'Android版にはインターネットに接続する権限がなく、Googleのクラウドバックアップにも含まれません。機種変更時の端末間コピーには含まれる場合があります。万一に備えて、バックアップファイルを保存してください。',
    privacyIos:
      'iPhoneでiCloudバックアップをオンにしている場合は、このアプリのデータも含まれます。端末内でラベルを読み取るGoogleのML Kitには、利用状況（写真や文字は含みません）をGoogleに送る機能があります。このアプリはその通信を遮断する設定にしていますが、実機での確認はまだです。',
    checkSources: '点検する症状',
    checkSourcesHint: '症状は、次のページから抜粋し、アプリ独自のことばで書き直したものです。',
  },

  reminder: {
    title: 'お知らせ',
    hint: '見直すものがある年の1月上旬、保証が終わる30日前、フロン点検の期日に通知します。表示するのは件数だけです。',
    denied:
      'このアプリの通知が許可されていません。お知らせを受け取るには、端末の設定で許可してください。',
    scheduleFailed: 'お知らせを設定できませんでした。アプリを開くたびに設定し直します。',
    next: (day) => `次回：${day}`,
    noneAhead: 'いまのところ、通知の予定はありません。',
    pauseTitle: 'お知らせを確実に受け取るには',
    pauseMessage:
      'Androidは、数か月使っていないアプリの通知を止めます。アプリの設定で「使用していないアプリを一時停止する」をオフにしてください。',
    notNow: 'あとで',
    titles: {
      yearly: '持ちものを見直しませんか',
      warranty: '保証があと30日で終わります',
      refrigerant: 'フロンの簡易点検の時期です',
    },
    bodies: {
      yearly: (count) => `今年、状況が変わるものや買い替え時期になるものが${ken(count)}あります。`,
      warranty: (count) =>
        `対象は${ken(count)}です。不具合がないか、保証があるうちに確かめましょう。`,
      refrigerant: (count) => `今日が期日の機器が${grouped(count)}台あります。`,
    },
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
    damagedTitle: 'データが壊れています',
    damagedHint: 'アプリは何も消去しておらず、写真も残っています。バックアップから復元できます。',
    restoreABackup: 'バックアップから復元',
    restoreTitle: (count, skipped) =>
      `${skipped > 0 ? `読み取れない${ken(skipped)}を除く` : ''}${ken(count)}を復元しますか？`,
    restore: '復元する',
    startEmpty: '空の状態から始める',
    startEmptyTitle: '持ちものがない状態から始めますか？',
    setAsideMessage: '壊れたデータと写真は削除せず、この端末の別の場所に残します。',
    recoveryFailed:
      'うまくいきませんでした。何も削除していません。端末の空き容量を確認して、もう一度お試しください。',
  },
};
