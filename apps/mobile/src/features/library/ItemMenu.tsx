import BookOpen from 'lucide-react-native/icons/book-open';
import FileText from 'lucide-react-native/icons/file-text';
import LibraryBig from 'lucide-react-native/icons/library-big';
import Pencil from 'lucide-react-native/icons/pencil';
import Trash2 from 'lucide-react-native/icons/trash-2';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useOfflineReason } from '../../api';
import { ConfirmDialog, Row, RowGroup, Sheet } from '../../components';
import { useAppNavigation } from '../../routes';
import { openItem, openPdf } from './itemRoutes';
import type { LibraryItem } from './libraryFilter';
import { useItemLabels } from './useItemLabels';

type MenuChoice = 'open' | 'pdf' | 'edit' | 'collect' | 'delete' | 'close';

interface ItemMenuProps {
  item: LibraryItem;
  onDelete: (item: LibraryItem) => void;
  /** The menu, and the dialog that it may open, have left the screen. */
  onDone: () => void;
}

export function ItemMenu({ item, onDelete, onDone }: ItemMenuProps) {
  const { t } = useTranslation(['library', 'common']);
  const navigation = useAppNavigation();
  const offlineReason = useOfflineReason();
  const { title } = useItemLabels(item);
  const [choice, setChoice] = useState<MenuChoice | null>(null);
  const [confirmation, setConfirmation] = useState<'asking' | 'confirmed' | 'cancelled' | null>(null);
  const isCollection = item.type === 'essay_collection';

  const handleSheetHidden = () => {
    if (choice === 'delete') return setConfirmation('asking');
    if (choice === 'open') openItem(navigation, item);
    if (choice === 'pdf') openPdf(navigation, item);
    if (choice === 'edit') navigation.navigate('EssayCollectionForm', { collectionId: item.id });
    if (choice === 'collect') navigation.navigate('EssayCollectionForm');
    onDone();
  };

  const handleDialogHidden = () => {
    if (confirmation === 'confirmed') onDelete(item);
    onDone();
  };

  return (
    <>
      <Sheet visible={choice === null} title={title} onClose={() => setChoice('close')} onHidden={handleSheetHidden}>
        <RowGroup>
          <Row icon={BookOpen} label={t('menu.open')} onPress={() => setChoice('open')} />
          {isCollection && <Row icon={Pencil} label={t('common:edit')} onPress={() => setChoice('edit')} />}
          {!isCollection && item.status === 'finished' && (
            <Row icon={FileText} label={t('menu.pdf')} onPress={() => setChoice('pdf')} />
          )}
          {item.type === 'essay' && item.status === 'finished' && (
            <Row icon={LibraryBig} label={t('lifeBook.title')} onPress={() => setChoice('collect')} />
          )}
          <Row
            icon={Trash2}
            label={t('common:delete')}
            destructive
            disabledReason={offlineReason}
            onPress={() => setChoice('delete')}
          />
        </RowGroup>
      </Sheet>
      <ConfirmDialog
        visible={confirmation === 'asking'}
        title={t('delete.title', { title })}
        message={t(`delete.message.${item.type}`)}
        confirmLabel={t('common:delete')}
        destructive
        onConfirm={() => setConfirmation('confirmed')}
        onClose={() => setConfirmation('cancelled')}
        onHidden={handleDialogHidden}
      />
    </>
  );
}
