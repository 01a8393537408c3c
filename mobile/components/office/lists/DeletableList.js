import { useState } from 'react';
import { colors } from '../../../theme';
import ConfirmDialog from '../../ConfirmDialog';
import DataList from '../../DataList';
import IconButton from '../../IconButton';

/** A DataList whose rows can be deleted after a question. `consequence` says what deleting one means. */
export default function DeletableList({ nameOf, consequence, onDelete, row, columns, ...list }) {
  const [doomed, setDoomed] = useState(null);
  const button = (item) => (
    <IconButton
      icon="trash-outline"
      color={colors.danger}
      label={`Delete ${nameOf(item)}`}
      onPress={() => setDoomed(item)}
    />
  );

  return (
    <>
      <DataList
        row={(item) => ({ ...row(item), trailing: button(item) })}
        columns={[...columns, { title: '', flex: 0.4, align: 'right', render: button }]}
        {...list}
      />
      {doomed ? (
        <ConfirmDialog
          danger
          title={`Delete ${nameOf(doomed)}?`}
          message={consequence}
          confirmTitle="Delete"
          onConfirm={() => onDelete(doomed.id).unwrap()}
          onClose={() => setDoomed(null)}
        />
      ) : null}
    </>
  );
}
