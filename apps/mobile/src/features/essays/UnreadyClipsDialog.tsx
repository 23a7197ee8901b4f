import { useTranslation } from 'react-i18next';

import { Dialog, type ButtonProps } from '../../components';
import { isClipInProgress, type Clip } from './clips';

interface UnreadyClipsDialogProps {
  clips: Clip[];
  visible: boolean;
  /** The label of the action that was asked for. */
  actionLabel: string;
  /** False when the ready clips alone are not enough for the action. */
  canLeaveOut: boolean;
  onProceed: () => void;
  onClose: () => void;
  onHidden?: () => void;
}

/** Holds an action back until every clip is ready, or the user agrees to leave the others out. */
export function UnreadyClipsDialog({
  clips,
  actionLabel,
  canLeaveOut,
  onProceed,
  ...dialogProps
}: UnreadyClipsDialogProps) {
  const { t } = useTranslation('essays');
  const count = clips.filter(({ state }) => state !== 'ready').length;

  if (count === 0) {
    return (
      <Dialog {...dialogProps} title={t('unreadyClips.ready')} actions={[{ label: actionLabel, onPress: onProceed }]} />
    );
  }
  const reason = clips.some(isClipInProgress) ? 'inProgress' : 'failed';
  const actions: ButtonProps[] = [{ label: t(`unreadyClips.${reason}.action`), onPress: dialogProps.onClose }];
  if (canLeaveOut)
    actions.push({ label: t('unreadyClips.leaveOut', { count }), variant: 'secondary', onPress: onProceed });
  return (
    <Dialog
      {...dialogProps}
      title={t('unreadyClips.title', { count })}
      message={t(`unreadyClips.${reason}.message`)}
      actions={actions}
    />
  );
}
