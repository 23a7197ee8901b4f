import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ErrorState, QueryState, Screen } from '../../components';
import type { ScreenProps } from '../../routes';
import { ChildForm } from './ChildForm';
import { useChildren } from './queries';

export function ChildFormScreen({ route, navigation }: ScreenProps<'ChildForm'>) {
  const { t } = useTranslation(['children', 'common']);
  const childId = route.params?.childId;
  const profiles = useChildren();
  const listedChild = profiles.data?.find((profile) => profile.id === childId);
  // The form keeps its profile when a deletion removes that from the list.
  const [child, setChild] = useState(listedChild);
  if (listedChild && !child) setChild(listedChild);

  if (childId !== undefined && !child) {
    return (
      <Screen title={t('form.editTitle')}>
        <QueryState query={profiles}>{() => <ErrorState error="not_found" />}</QueryState>
      </Screen>
    );
  }
  return (
    <ChildForm
      child={child}
      title={t(child ? 'form.editTitle' : 'add')}
      submitLabel={t('common:save')}
      onDone={navigation.goBack}
    />
  );
}
