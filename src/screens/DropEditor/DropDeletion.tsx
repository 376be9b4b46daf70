import { useTranslation } from 'react-i18next';
import { useDeleteDropMutation } from '../../api/organizerDrops';
import type { Drop } from '../../api/types';
import { DeleteButton } from '../../components/form/DeleteButton';

interface DropDeletionProps {
  drop: Drop;
  onDeleted(message: string): void;
}

/** A drop that players have completed is only taken off the map, so that their coins stay explained. */
export function DropDeletion({ drop, onDeleted }: DropDeletionProps) {
  const { t } = useTranslation('editors');
  const { mutateAsync } = useDeleteDropMutation(drop);
  const effect = drop.completionCount ? 'deactivate' : 'delete';

  async function deleteDrop() {
    await mutateAsync();
    onDeleted(t(`drop.${effect}.done`));
  }

  if (effect === 'deactivate' && !drop.active) {
    return null;
  }
  return (
    <DeleteButton
      label={t(`drop.${effect}.label`)}
      title={t(`drop.${effect}.title`)}
      message={t(`drop.${effect}.message`)}
      confirmLabel={t(`drop.${effect}.confirm`)}
      action={deleteDrop}
    />
  );
}
