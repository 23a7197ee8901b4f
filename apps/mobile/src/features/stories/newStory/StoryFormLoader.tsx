import { useTranslation } from 'react-i18next';

import { QueryState, Screen, Skeleton } from '../../../components';
import { ChildForm, useChildren } from '../../children';
import { StoryForm, type StoryFormProps } from './StoryForm';

export const storyFormSkeleton = (
  <>
    <Skeleton width="70%" height={58} />
    <Skeleton width="60%" height={24} />
    <Skeleton height={208} />
    <Skeleton width="40%" height={24} />
    <Skeleton height={104} />
  </>
);

/** An account with no child gets the profile form first, on the same route, so the story form follows with no detour. */
export function StoryFormLoader(formProps: Omit<StoryFormProps, 'profiles'>) {
  const { t } = useTranslation(['children', 'common']);
  const query = useChildren();
  if (!query.data) {
    return (
      <Screen title={formProps.title}>
        <QueryState query={query} skeleton={storyFormSkeleton}>
          {() => null}
        </QueryState>
      </Screen>
    );
  }
  const [firstProfile, ...otherProfiles] = query.data;
  if (!firstProfile) return <ChildForm title={t('empty.title')} submitLabel={t('common:next')} />;
  return <StoryForm {...formProps} profiles={[firstProfile, ...otherProfiles]} />;
}
