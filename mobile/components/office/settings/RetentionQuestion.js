import { countOf } from '../../../utils/format';
import ConfirmDialog from '../../ConfirmDialog';

/** A slip of one digit here would delete routes for good, so a shorter period is confirmed before it is saved. */
export default function RetentionQuestion({ days, ...dialog }) {
  return (
    <ConfirmDialog
      danger
      title={`Delete routes after ${countOf(days, 'day')}?`}
      message="Older positions and lookup logs are deleted for good soon after you save. Figures and violations stay."
      confirmTitle="Save and delete older routes"
      {...dialog}
    />
  );
}
