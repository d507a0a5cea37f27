import { codedError, freshEachTest, installReactNativeModule } from './install';

// Android's dialog, after DatePickerModule.java. On iOS the picker is a view, and has no module.

interface Dates {
  value: number;
  minimumDate: number;
  maximumDate: number;
}

type Outcome = { action: 'dateSetAction'; timestamp: number } | { action: 'dismissedAction' };

export const dateDialog = freshEachTest(() => ({
  hasActivity: true,
  shown: null as (Dates & { resolve: (outcome: Outcome) => void }) | null,
}));

export function selectInDialog(timestamp: number) {
  if (dateDialog.shown) dateDialog.shown.value = timestamp;
}

export function confirmDialog() {
  dateDialog.shown?.resolve({ action: 'dateSetAction', timestamp: dateDialog.shown.value });
  dateDialog.shown = null;
}

export function dismissDialog() {
  dateDialog.shown?.resolve({ action: 'dismissedAction' });
  dateDialog.shown = null;
}

installReactNativeModule('RNCDatePicker', {
  async open(dates: Dates) {
    if (!dateDialog.hasActivity) throw codedError('E_NO_ACTIVITY', 'Not attached to an Activity');
    return new Promise<Outcome>((resolve) => {
      // A second call resets the open dialog's day, and never settles.
      if (dateDialog.shown) selectInDialog(dates.value);
      else dateDialog.shown = { ...dates, resolve };
    });
  },
  dismiss: async () => dismissDialog(),
});

// The library insists on these at import. The app opens none of them.
for (const name of ['RNCTimePicker', 'RNCMaterialDatePicker', 'RNCMaterialTimePicker'])
  installReactNativeModule(name, {});
