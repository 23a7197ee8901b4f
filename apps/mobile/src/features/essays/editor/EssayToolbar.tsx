import Ellipsis from 'lucide-react-native/icons/ellipsis';
import Volume2 from 'lucide-react-native/icons/volume-2';
import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useOfflineReason } from '../../../api';
import { Button, FontScaleLimit, Row, RowGroup, Sheet, type Icon } from '../../../components';
import { useAppNavigation } from '../../../routes';
import { useSyncQueue } from '../../../sync';
import { spacing } from '../../../theme';

export interface EssayAction {
  label: string;
  description: string;
  icon: Icon;
  requiresConnection?: boolean;
  onPress: () => void;
}

/** Read aloud, and a sheet with the essay's less frequent actions. */
export function EssayToolbar({ essayId, actions }: { essayId: string; actions: EssayAction[] }) {
  const { t } = useTranslation(['essays', 'common']);
  const navigation = useAppNavigation();
  const queue = useSyncQueue();
  const offlineReason = useOfflineReason();
  const [isOpen, setIsOpen] = useState(false);
  const chosenAction = useRef<EssayAction | null>(null);

  function readAloud() {
    // The player reads the saved text, so the latest keystrokes go out now; the editor reports a failure.
    queue.flush(essayId).catch(() => undefined);
    navigation.navigate('EssayPlayer', { essayId });
  }

  function chooseAction(action: EssayAction) {
    chosenAction.current = action;
    setIsOpen(false);
  }

  function runChosenAction() {
    chosenAction.current?.onPress();
    chosenAction.current = null;
  }

  return (
    <View style={styles.toolbar}>
      <FontScaleLimit>
        <Button variant="text" icon={Volume2} label={t('editor.readAloud')} onPress={readAloud} />
        <Button variant="text" icon={Ellipsis} label={t('common:more')} onPress={() => setIsOpen(true)} />
      </FontScaleLimit>
      <Sheet visible={isOpen} title={t('editor.title')} onClose={() => setIsOpen(false)} onHidden={runChosenAction}>
        <RowGroup>
          {actions.map((action) => (
            <Row
              key={action.label}
              icon={action.icon}
              label={action.label}
              description={action.description}
              disabledReason={action.requiresConnection ? offlineReason : null}
              onPress={() => chooseAction(action)}
            />
          ))}
        </RowGroup>
      </Sheet>
    </View>
  );
}

const styles = StyleSheet.create({
  toolbar: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'space-between', marginVertical: -spacing.md },
});
