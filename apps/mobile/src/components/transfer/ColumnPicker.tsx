import { clipText } from '@hourwick/core/model';
import { type Columns, givesTimes, type Role, type Sheet as Table } from '@hourwick/core/transfer';
import { useState } from 'react';

import { ActionButton } from '@/components/ui/ActionButton';
import { RowGroup, TapRow } from '@/components/ui/Rows';
import { Sheet } from '@/components/ui/Sheet';
import { Txt } from '@/components/ui/Txt';

const ROLES: { role: Role; label: string; hint: string }[] = [
  { role: 'start', label: 'Start', hint: 'A time, with or without its date' },
  { role: 'end', label: 'End', hint: 'A time, with or without its date' },
  { role: 'duration', label: 'Duration', hint: 'Used where a start or an end is missing' },
  { role: 'startDate', label: 'Start date', hint: 'If the date has a column of its own' },
  { role: 'endDate', label: 'End date', hint: 'If the date has a column of its own' },
  { role: 'category', label: 'Category', hint: 'The project or kind of activity' },
  { role: 'title', label: 'Title', hint: 'A short description' },
  { role: 'note', label: 'Note', hint: 'Any longer text' },
];

export interface ColumnPickerProps {
  sheet: Table;
  initial: Columns;
  onDone: (columns: Columns) => void;
}

export function ColumnPicker({ sheet, initial, onDone }: ColumnPickerProps) {
  const [columns, setColumns] = useState(initial);
  const [open, setOpen] = useState<(typeof ROLES)[number]>();
  const sampleOf = (column: number) =>
    clipText(sheet.rows[0]?.cells[column]?.trim() || 'Empty in the first row', 40);

  function assign(role: Role, column?: number) {
    setColumns({ ...columns, [role]: column });
    setOpen(undefined);
  }

  return (
    <>
      <Txt>Say which column holds what. Any two of start, end and duration are enough.</Txt>
      <RowGroup title="Columns">
        {ROLES.map((each) => {
          const column = columns[each.role];
          const detail =
            column === undefined ? 'Not chosen' : `${sheet.header[column]} · ${sampleOf(column)}`;
          return <TapRow key={each.role} label={each.label} detail={detail} onPress={() => setOpen(each)} />;
        })}
      </RowGroup>
      <ActionButton
        label="Use these columns"
        disabled={!givesTimes(columns)}
        onPress={() => onDone(columns)}
      />
      {open && (
        <Sheet title={open.label} subtitle={open.hint} onClose={() => setOpen(undefined)}>
          <RowGroup>
            {sheet.header.map((name, column) => (
              <TapRow
                key={column}
                label={name}
                detail={sampleOf(column)}
                onPress={() => assign(open.role, column)}
              />
            ))}
            <TapRow label="None" onPress={() => assign(open.role)} />
          </RowGroup>
        </Sheet>
      )}
    </>
  );
}
