import { useState } from 'react';
import type { DayPickerProps } from '../src/services/types';

export function BrowserDayPicker({ day, earliest, latest, onPick, onCancel }: DayPickerProps) {
  const [value, setValue] = useState(day);
  return (
    <div style={{ display: 'flex', gap: 8, padding: '0 16px' }}>
      <input
        type="date"
        value={value}
        min={earliest}
        max={latest}
        onChange={(event) => setValue(event.target.value)}
      />
      <button disabled={value < earliest || value > latest} onClick={() => onPick(value)}>
        OK
      </button>
      <button onClick={onCancel}>×</button>
    </div>
  );
}
