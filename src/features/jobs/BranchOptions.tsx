import { useState, type ReactNode } from 'react';

import { ListRow } from '@/components/List';
import { Options, PickerSheet } from '@/components/PickerSheet';
import { Section } from '@/components/Section';
import { branchName } from '@/content/branches';
import { useActions } from '@/store/hooks';
import { BRANCH_IDS, type BranchId } from '@/types/scores';

const UNDECIDED = { value: undefined, label: 'Not decided' };
const BRANCHES = BRANCH_IDS.map((id) => ({ value: id, label: branchName(id) }));

interface Props {
  value: BranchId | undefined;
  onChange: (branch: BranchId | undefined) => void;
}

export function BranchOptions(props: Props): ReactNode {
  return <Options title="Branch" options={BRANCHES} {...props} />;
}

/** Stands where line scores and jobs would be, until there is a target branch. */
export function BranchPrompt(): ReactNode {
  const { setBranch } = useActions();
  return (
    <Section
      title="Pick a branch"
      hint="Each branch has its own line scores and jobs. You can change it at any time."
    >
      <BranchOptions value={undefined} onChange={setBranch} />
    </Section>
  );
}

/** A list row that opens the branches in a sheet. */
export function BranchRow({ title, value, onChange }: Props & { title: string }): ReactNode {
  const [open, setOpen] = useState(false);
  return (
    <>
      <ListRow
        icon="compass"
        tone="primary"
        title={title}
        detail={value ? branchName(value) : UNDECIDED.label}
        onPress={() => setOpen(true)}
      />
      {open && (
        <PickerSheet
          title={title}
          options={[...BRANCHES, UNDECIDED]}
          value={value}
          onChange={onChange}
          onClose={() => setOpen(false)}
        />
      )}
    </>
  );
}
