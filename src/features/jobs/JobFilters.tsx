import { useState, type ReactNode } from 'react';

import { Chips } from '@/components/Chips';
import { TextField } from '@/components/Field';
import { Column } from '@/components/Layout';
import { List, ListRow } from '@/components/List';
import { PickerSheet } from '@/components/PickerSheet';
import { withinReach, type JobStanding, type Reach } from '@/domain/scores/jobs';
import { unique } from '@/lib/lists';
import type { Branch, BranchId } from '@/types/scores';

import { BranchRow } from './BranchOptions';

export interface JobFilter {
  branchId: BranchId | undefined;
  field?: string;
  typed: string;
  reach: Reach;
}

const REACHES: [Reach, string][] = [
  ['all', 'All'],
  ['open', 'Open'],
  ['short', 'Short'],
  ['close', 'Close call'],
];
const ALL_FIELDS = { value: undefined, label: 'All fields' };

interface Props {
  branch: Branch;
  filter: JobFilter;
  /** The jobs that pass every filter but the reach. */
  found: JobStanding[];
  hasScores: boolean;
  onChange: (change: Partial<JobFilter>) => void;
}

export function JobFilters({ branch, filter, found, hasScores, onChange }: Props): ReactNode {
  const [pickingField, setPickingField] = useState(false);
  const fields = unique(branch.jobs.map(({ field }) => field))
    .sort()
    .map((field) => ({ value: field, label: field }));
  return (
    <Column>
      <TextField
        label="Search by code or title"
        placeholder={`For example, ${branch.jobs[0]?.code}`}
        value={filter.typed}
        onChangeText={(typed) => onChange({ typed })}
        autoCapitalize="none"
        enterKeyHint="search"
        clearButtonMode="while-editing"
      />
      {/* A search needs the room above the keyboard for its results. */}
      {(filter.typed === '' || found.length === 0) && (
        <List>
          <BranchRow
            title="Branch"
            value={branch.id}
            onChange={(branchId) => onChange({ branchId, field: undefined })}
          />
          <ListRow
            icon="briefcase"
            tone="MC"
            title="Career field"
            detail={filter.field ?? ALL_FIELDS.label}
            onPress={() => setPickingField(true)}
          />
        </List>
      )}
      {hasScores && (
        <Chips
          label="Show"
          options={REACHES.map(([value, name]) => ({
            value,
            label: `${name} ${withinReach(found, value).length}`,
          }))}
          value={filter.reach}
          onChange={(reach) => onChange({ reach })}
        />
      )}
      {pickingField && (
        <PickerSheet
          title="Career field"
          options={[ALL_FIELDS, ...fields]}
          value={filter.field}
          onChange={(field) => onChange({ field })}
          onClose={() => setPickingField(false)}
        />
      )}
    </Column>
  );
}
