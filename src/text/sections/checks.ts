import { grouped, ken } from '../numbers';

export const en = {
  checks: {
    title: 'Checks',
    sections: {
      flagged: 'A sign was found',
      ageing: 'Old enough to check',
      refrigerant: 'Refrigerant, every three months',
    },
    signsTitle: { ageing: 'Signs of ageing to watch for', refrigerant: 'Refrigerant check' },
    lead: {
      ageing: 'Stop using it, and ask the maker or shop, if:',
      refrigerant: 'Call a specialist if:',
    },
    replaceByAge: 'An old one may no longer sense a fire. Replace it at about ten years.',
    foundASign: 'Found a sign',
    noneToday: 'None today',
    goneToday: 'Checked again: none today',
    recorded: 'Check recorded',
    flagged: 'A sign was found: stop using it',
    stopUsing: 'Stop using it, and ask the maker or the shop.',
    elsewhere: (count: number) => `${grouped(count)} due at other places`,
    doneToday: 'Checked today',
    takeBack: 'Undo',
    never: 'Never checked',
    lastOn: (day: string) => `Last checked ${day}`,
    dueSince: (day: string) => `Due since ${day}`,
    nextOn: (day: string) => `Next on ${day}`,
    whatToLookFor: 'What to look for',
    signOnAMachine: 'To record a sign, untick that machine and open it.',
    checkedThese: (count: number) =>
      count === 1 ? 'Checked this one today' : `Checked these ${grouped(count)} today`,
    remindMe: 'Tell me when a check is due',
    refrigerantLaw:
      'Refrigerant checks here are an aid to the duty under the fluorocarbon law (フロン排出抑制法), not a legal record. Larger machines also need an expert’s check.',
    emptyTitle: 'No checks are due',
    emptyHint:
      'Things that can burn or fail dangerously come here once they are about ten years old, and then yearly.',
  },
};

export const ja: typeof en = {
  checks: {
    title: '点検',
    sections: {
      flagged: '症状があったもの',
      ageing: '長く使っているもの',
      refrigerant: 'フロンの簡易点検（3か月ごと）',
    },
    signsTitle: { ageing: 'こんな症状に注意', refrigerant: 'フロンの簡易点検' },
    lead: {
      ageing: '次の症状があれば使用をやめ、メーカーか販売店へ',
      refrigerant: '次の症状があれば専門業者へ',
    },
    replaceByAge: '古くなると火災を感知しなくなることがあります。10年を目安に交換してください。',
    foundASign: '症状がある',
    noneToday: '今日は症状なし',
    goneToday: '再点検して症状なし',
    recorded: '点検を記録しました',
    flagged: '症状あり：使用を中止してください',
    stopUsing: '使用を中止して、メーカーか販売店にご相談ください。',
    elsewhere: (count) => `ほかの場所に${ken(count)}`,
    doneToday: '今日点検済み',
    takeBack: '取り消す',
    never: '点検の記録なし',
    lastOn: (day) => `前回の点検 ${day}`,
    dueSince: (day) => `${day}が期限`,
    nextOn: (day) => `次回 ${day}`,
    whatToLookFor: '点検するところ',
    signOnAMachine: '症状があった機器は、チェックを外し、その機器を開いて記録してください。',
    checkedThese: (count) => `この${grouped(count)}台を今日点検した`,
    remindMe: '点検の時期を知らせる',
    refrigerantLaw:
      'フロン排出抑制法の簡易点検を補助するもので、法定の記録簿ではありません。大型の機器は、専門家による定期点検も必要です。',
    emptyTitle: 'いま点検が必要なものはありません',
    emptyHint:
      '発火などのおそれがある種類は、約10年たつとここに表示され、その後は年に1回お知らせします。',
  },
};
