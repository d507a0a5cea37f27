import type { Kind, Maker, Note, Source } from '../catalog/types';
import {
  EARLIEST_YEAR,
  MAX_BUDGET_YEN,
  MAX_CUSTOM_YEARS,
  MAX_LINE_LENGTH,
  MAX_NOTE_LENGTH,
  MIN_CUSTOM_YEARS,
} from '../domain/item/limits';
import { grouped, inUnitsOf, yen } from './numbers';

const MONTHS =
  'January February March April May June July August September October November December'.split(
    ' ',
  );

const counted = (noun: string) => (count: number) =>
  `${grouped(count)} ${noun}${count === 1 ? '' : 's'}`;
const years = counted('year');
const items = counted('item');
const photos = counted('photo');

const lineTooLong = `Use ${MAX_LINE_LENGTH} characters or fewer.`;
const badYear = `Choose a year from ${EARLIEST_YEAR} to this year.`;
const badCustomYears = `Enter ${MIN_CUSTOM_YEARS} to ${MAX_CUSTOM_YEARS} years, in steps of 0.5.`;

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
    tryOtherWords: 'Try fewer or different words.',
    saveFailed:
      "Couldn't save, so nothing was changed. Check the phone's free space and try again.",
    items,
    year: (year: number) => String(year),
    noYear: 'Not set',
    otherYear: 'Another year',
    sentence: (parts: string[]) => parts.join(', '),
  },

  catalog: {
    kind: (kind: Kind) => kind.labelEn,
    maker: (maker: Maker) => maker.nameEn,
    publisher: (source: Source) => source.publisherEn,
    note: (note: Note) => note.en,
    groups: {
      appliance: 'Home appliances',
      digital: 'Phones and computers',
      vehicle: 'Cars and bicycles',
      furniture: 'Furniture',
      home: 'Home fixtures',
      commercial: 'Commercial kitchen',
    },
  },

  source: {
    governmentAverage: 'Government consumer survey, average use',
    otherAverage: 'Industry survey, average use',
    guide: {
      government: 'Government replacement guide',
      industry: 'Industry replacement guide',
      maker: 'Maker replacement guide',
    },
    makerParts: 'Maker parts period',
    industryParts: 'Industry rule, minimum parts period',
    own: 'Your manual',
    edition: (year: number, month?: number) =>
      month ? `${MONTHS[month - 1]} ${year}` : String(year),
    undated: 'undated',
    reported: 'as reported by a third party',
    openReport: 'Open the third party’s page',
  },

  status: { past: 'Past', soon: 'Consider soon', ok: 'OK', noData: 'No data' },

  bar: {
    title: { use: 'Typical replacement', parts: 'Repair parts' },
    shortTitle: { use: 'Replace', parts: 'Parts' },
    // In points. They fit this language's longest wording, so that every card's bars line up.
    columnWidths: { title: 54, yearsLeft: 124 },
    left: (count: number) => `${years(count)} left`,
    over: (count: number) => `${years(count)} over`,
    thisYear: 'This year',
    around: (year: number) => `around ${year}`,
    earliest: (year: number) => `around ${year} at the earliest`,
    about: (year: number) => `about ${year}`,
    since: {
      purchase: (year: string) => `Bought ${year}`,
      manufacture: (year: string) => `Made ${year}`,
    },
    elapsed: (elapsed: number, total: number) => `${elapsed} of ${years(total)}`,
    age: (count: number) => (count === 0 ? 'New this year' : `${years(count)} old`),
    noFigure: 'No published figure',
    noFigureInvitation: 'No published figure – enter the years from your manual',
  },

  fields: {
    kindId: 'Kind',
    name: 'Name',
    makerId: 'Maker',
    makerFree: 'Maker’s name',
    model: 'Model number',
    mfgYear: 'Year of manufacture',
    purchaseYear: 'Purchase year',
    purchaseApprox: 'Purchase year is approximate',
    customUseYears: 'Custom use years',
    customPartsYears: 'Custom parts years',
    place: 'Place',
    note: 'Note',
    budgetYen: 'Replacement budget (yen)',
    replacedYear: 'Year replaced',
    photoUri: 'Photo',
    id: 'ID',
    createdAt: 'Date added',
    updatedAt: 'Date changed',
  },

  list: {
    tab: 'List',
    title: 'My items',
    scan: 'Scan',
    search: 'Search by name, maker or model',
    scopes: { all: 'All', household: 'Household', commercial: 'Commercial' },
    allPlaces: 'All places',
    showAll: 'Show all items',
    noMatchesHint: 'Try other words or another filter.',
    emptyTitle: 'No items yet',
    emptyHint:
      'A kind and a rough purchase year are enough to see when it is typically replaced, and when repair parts run out.',
    moving: 'Moving from another phone?',
    enterPartsYears: 'Enter parts years',
  },

  detail: {
    edit: 'Edit',
    partsPast: 'It may no longer be repairable, even if it still works; ask the maker.',
    countedFromPurchase: 'Counted from the purchase year, so the real end may be earlier or later.',
    addMfgYear: 'Add the year of manufacture',
    partsHint: 'Manuals usually give it near the end, under 補修用性能部品の保有期間.',
    searchPartsPeriod: 'Search the web for the parts period',
    searchManual: 'Search manual',
    needsModel: 'Needs a model number',
    duplicate: 'Duplicate',
    recalls: 'Check for recalls',
    recallsPublisher: 'Consumer Affairs Agency',
    disposal: 'How to dispose of it',
    disposalSchemes: {
      'appliance-recycling': 'Home Appliance Recycling Act',
      'pc-recycling': 'PC recycling',
    },
  },

  form: {
    addTitle: 'Add item',
    editTitle: 'Edit item',
    chooseKind: 'Choose a kind',
    searchKinds: 'Search kinds',
    noKindHint: 'Try another word, or search for “other”.',
    chooseMaker: 'Choose a maker',
    searchMakers: 'Search makers',
    otherMaker: 'Other / unknown',
    makersOfKind: 'Makers of this kind',
    moreMakers: 'More makers',
    hasOwnFigure: (count: number) => `Keeps parts for ${years(count)}`,
    scanLabel: 'Scan the label',
    yearsHint: 'One of the two years is enough.',
    madeAfterPurchase:
      'The year of manufacture is later than the purchase year. You can still save.',
    barsNeedYear: 'Choose a year to see the bars.',
    customYearsHint:
      'If your manual gives years, enter them here. They take the place of the published figure.',
    typedBefore: (count: number) => `Use ${years(count)}, as before`,
    optional: 'Optional',
    hints: {
      name: 'e.g. Living room',
      model: 'e.g. NR-F507T',
      place: 'A room, a shop, your parents’ house',
      budgetYen: 'In digits, or with 万',
      note: 'Serial number, warranty, repairer',
    },
    removePhoto: 'Remove photo',
    problems: {
      years: 'Choose a purchase year or a year of manufacture.',
      purchaseYear: badYear,
      mfgYear: badYear,
      makerFree: lineTooLong,
      customUseYears: badCustomYears,
      customPartsYears: badCustomYears,
      name: lineTooLong,
      model: lineTooLong,
      place: lineTooLong,
      budgetYen: `Enter whole yen up to ${yen(MAX_BUDGET_YEN)}, written like 230000, 230,000 or 23万.`,
      note: `Use ${grouped(MAX_NOTE_LENGTH)} characters or fewer.`,
    },

    saveFailed:
      "Couldn't save. What you typed is still here. Check the phone's free space and try again.",
    saved: 'Saved',
    discardTitle: 'Discard your changes?',
    discardMessage: 'What you entered has not been saved.',
    discard: 'Discard',
    keepEditing: 'Keep editing',
    delete: 'Delete',
    deleteTitle: (title: string) => `Delete “${title}”?`,
    deleteMessage: 'The item and its photo will be removed. This cannot be undone.',
    deleteFailed: "Couldn't delete it. Try again.",
    deleted: 'Deleted',
  },

  picture: {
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
  },

  plan: {
    title: 'Plan',
    emptyTitle: 'Nothing to plan yet',
    emptyHint: 'Add what you own to see it all on one timeline, with a budget by year.',
    dueThisYear: 'Due this year',
    monthly: 'Set aside monthly',
    steadyRate:
      'The monthly amount is a steady rate over each item’s whole life. It does not cover what is already due.',
    shortYen: (amount: number) => {
      if (inUnitsOf(1000, amount) >= 1000) return `¥${inUnitsOf(1_000_000, amount)}M`;
      return amount >= 1000 ? `¥${inUnitsOf(1000, amount)}k` : yen(amount);
    },
    leftOut: (count: number) => `${items(count)} left out`,
    leftOutReason: 'No budget, or no bar',
    leftOutTitle: 'Left out of the budget',
    dueIn: (year: number) => `Due in ${year}`,
    total: 'Total',
    nothingHere: 'No items here',
    nothingHereHint: 'Go back to see the rest of the plan.',
    noBudget: 'No budget',
    enterBudget: 'Enter a budget',
    enterYears: 'Enter the years',
    timeline: 'Timeline',
  },

  history: {
    title: 'Replaced items',
    emptyTitle: 'Nothing replaced yet',
    emptyHint: 'When you replace something, open it and tap “Replaced it”.',
    replacedIt: 'Replaced it',
    explanation: 'The item moves out of List and Plan into your history. You can bring it back.',
    needsYear: 'Choose the year in which you replaced it.',
    moveToHistory: 'Move to history',
    replaced: 'Replaced',
    replacedIn: (year: number) => `Replaced in ${year}`,
    lasted: (count: number) => (count === 0 ? 'Lasted less than a year' : `Lasted ${years(count)}`),
    addSuccessor: 'Add its successor',
    bringBack: 'Bring it back',
  },

  transfer: {
    title: 'Transfer',
    summary: 'Backup, a new phone, CSV',
    backupTitle: 'Backup file',
    backupHint: 'One zip file with every item and photo. Keep it somewhere other than this phone.',
    lastSaved: (date: Date) =>
      `Last saved ${date.getDate()} ${MONTHS[date.getMonth()]} ${date.getFullYear()}`,
    neverSaved: 'No backup saved yet',
    saveFile: { zip: 'Save backup', csv: 'Save CSV' },
    shareFile: { zip: 'Share backup', csv: 'Share CSV' },
    fileSaved: { zip: 'Backup saved', csv: 'CSV saved' },
    fileFailed:
      "Couldn't make or save the file. Check the phone's free space, or try another folder.",
    working: 'Working…',
    textTitle: 'Text',
    textHint: 'Copies your items, without photos, to paste into another phone.',
    copy: (count: number) => `Export ${items(count)}`,
    copied: (count: number) => `Copied ${items(count)}`,
    longText: 'This text is long, and chat apps may cut it off. The backup file is safer.',
    copyFailed:
      "Couldn't copy. The text may be too long for the clipboard, so use the backup file.",
    csvTitle: 'CSV',
    csvHint: 'One row an item, for a spreadsheet or an accountant. It cannot be imported.',
  },

  importing: {
    title: 'Import',
    hint: 'You will see what changes before anything does.',
    openBackup: 'Open a backup file',
    paste: 'Paste',
    textBox: 'Or paste the text here',
    check: 'Check this text',
    emptyClipboard: 'The clipboard is empty. Copy the export first, or paste it into the box.',
    emptyBox: 'The box is empty. Paste the export into it first.',
    notAnExport: "This text isn't an export from the app",
    causes: {
      'not-an-export': 'Export again on the other phone, and paste it unchanged.',
      'cut-off': 'It is cut off before its end. Copy all of it, or use the backup file.',
      'newer-format': 'It is from a newer version of the app. Update this app first.',
      'too-large': 'It is too large: the limit is 50 million characters.',
    },
    fileRejections: {
      'not-a-backup': "This file isn't a backup from the app. Nothing was changed.",
      damaged:
        "This file couldn't be unpacked. It is damaged or not a zip file, or the phone is out of space. Nothing was changed.",
      'backup-too-large': 'This file is too large: it would unpack to more than 4 GB.',
    },
    readFailed: "Couldn't read it. Nothing was changed. Try again.",
    summary: (itemCount: number, missing: number) =>
      missing === 0 ? items(itemCount) : `${items(itemCount)}, ${photos(missing)} missing`,
    photosHint: 'Photos travel only in a backup file.',
    nothingUsable: 'There is no item here that can be imported.',
    skipped: (count: number) => `${items(count)} skipped`,
    unnamed: 'Unnamed item',
    unknownKind: 'this version of the app does not know its kind',
    noYear: 'it has no year',
    notAnItem: 'it cannot be read as an item',
    invalidField: (field: string) => `“${field}” is not valid`,
    showMore: 'Show more',
    modes: { merge: 'Merge', replace: 'Replace' },
    modeHints: {
      merge: 'Keeps everything on this phone. Where both have an item, the newer one wins.',
      replace: 'Makes this phone’s items the same as the export’s.',
    },
    effect: (added: number, updated: number, removed: number) =>
      `Add ${grouped(added)}, update ${grouped(updated)}, remove ${grouped(removed)}`,
    replaceTitle: 'Replace this phone’s items?',
    replaceMessage: (removed: number, updated: number) =>
      `${items(removed)} will be removed from this phone, and ${grouped(updated)} overwritten.`,
    failed: "Couldn't import, so nothing was changed. Check the phone's free space and try again.",
    done: 'Imported',
    result: (added: number, updated: number, removed: number) =>
      `${grouped(added)} added, ${grouped(updated)} updated, ${grouped(removed)} removed`,
    undoHint: 'You can undo this until you leave this screen.',
    undo: 'Undo',
    undone: 'Import undone',
    undoFailed: "Couldn't undo it. Try again.",
    showList: 'Show my items',
  },

  csv: {
    years: (bar: string) => `${bar}: years`,
    endYear: (bar: string) => `${bar}: end year`,
    source: (bar: string) => `${bar}: source`,
    status: 'Status',
    yes: 'Yes',
  },

  reminder: {
    title: 'Yearly reminder',
    hint: 'One notification in early January, in years when an item turns Consider soon or Past. It gives a count, not names.',
    denied:
      'Notifications are not allowed for this app. Allow them in Settings to get the reminder.',
    scheduleFailed: "Couldn't schedule the yearly reminder.",
    notificationTitle: 'Time to look over your items',
    notificationBody: (count: number) => `${items(count)} turned Consider soon or Past this year.`,
  },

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
      'On Android the app has no permission to use the internet, and Google’s cloud backup leaves it out. Save a backup file to keep your data safe.',
    privacyIos:
      'On iPhone, your own iCloud backup includes this app’s data if you have it on. Google’s ML Kit, which reads labels on the phone, sends Google usage metrics with an id for this installation, but never the photo or the text.',
  },

  web: {
    offlineTitle: 'No connection',
    offlineMessage: 'This phone looks offline, so the page may not load.',
    openAnyway: 'Open anyway',
    noBrowser: "Couldn't open a browser. Check that one is installed and turned on.",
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
  },
};

export type Dictionary = typeof en;
