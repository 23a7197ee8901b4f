import type { Schemas } from '@dotori/api-types';
import { useState } from 'react';

import { toLocalDate, useLanguage } from '../../../locales';
import { definePreference, recordLanguagePreference, usePreference } from '../../../session';
import { normalizeText } from '../../../text';
import { listGuests, toGuestFields } from './guests';

type Child = Schemas['Child'];

const lastChildPreference = definePreference<string | null>('storyChildId', null, 'account');
const artStylePreference = definePreference<Schemas['ArtStyle']>('storyArtStyle', 'gouache', 'account');
/** Stored as it is typed, so it survives leaving the screen and Android ending the app behind the camera. */
const ideaPreference = definePreference('storyIdea', '', 'account');

/** The choices of the New Story form. The child, style and language start at the last ones used. */
export function useStoryDraft(profiles: [Child, ...Child[]], initialChildId: string | undefined) {
  const uiLanguage = useLanguage();
  const [lastChildId, setLastChildId] = usePreference(lastChildPreference);
  const [artStyle, setArtStyle] = usePreference(artStylePreference);
  const [lastLanguage, setLanguage] = usePreference(recordLanguagePreference);
  const [idea, setIdea] = usePreference(ideaPreference);
  const [childId, setChildId] = useState(initialChildId ?? lastChildId);
  const [mood, setMood] = useState<Schemas['Mood'] | null>(null);
  const [photoId, setPhotoId] = useState<string | null>(null);
  const [guestKeys, setGuestKeys] = useState<string[]>([]);
  const [profileCount, setProfileCount] = useState(profiles.length);

  const child = profiles.find((profile) => profile.id === childId) ?? profiles[0];
  const language = lastLanguage ?? uiLanguage;
  const guests = listGuests(child, profiles);
  const selectedGuests = guests.filter((guest) => guestKeys.includes(guest.key));

  function selectChild(id: string) {
    setChildId(id);
    // The server refuses another child's photo.
    if (id !== child.id) setPhotoId(null);
  }

  // A profile that was added from this form becomes the selection.
  if (profiles.length !== profileCount) {
    setProfileCount(profiles.length);
    const newestProfile = profiles.at(-1);
    if (newestProfile && profiles.length > profileCount) selectChild(newestProfile.id);
  }

  return {
    child,
    selectChild,
    mood,
    setMood,
    idea,
    setIdea,
    guests,
    guestKeys: selectedGuests.map((guest) => guest.key),
    setGuestKeys,
    photoId,
    setPhotoId,
    artStyle,
    setArtStyle,
    language,
    setLanguage,
    /** Returns null until a mood is picked. */
    toRequest: () =>
      mood && {
        childId: child.id,
        mood,
        idea: normalizeText(idea),
        language,
        artStyle,
        photoId,
        localDate: toLocalDate(),
        ...toGuestFields(selectedGuests),
      },
    /** Call once the server has the story. */
    markSent() {
      void setLastChildId(child.id);
      void setIdea('');
    },
  };
}
