import type { Schemas } from '@dotori/api-types';

type Child = Schemas['Child'];

/** Someone who can join a child's story. `key` is unique across all profiles. */
export type Guest = { key: string; name: string } & (
  { type: 'child'; appearance: Child['appearance'] } | { type: 'companion'; kind: Schemas['CompanionKind'] }
);

export function listGuests(child: Child, profiles: Child[]): Guest[] {
  const companions = child.companions.map(({ name, kind }): Guest => ({
    type: 'companion',
    key: `${child.id}/${name}`,
    name,
    kind,
  }));
  const otherChildren = profiles
    .filter((profile) => profile.id !== child.id)
    .map(({ id, name, appearance }): Guest => ({ type: 'child', key: id, name, appearance }));
  return [...companions, ...otherChildren];
}

export function toGuestFields(guests: Guest[]) {
  return {
    companionNames: guests.filter((guest) => guest.type === 'companion').map((guest) => guest.name),
    otherChildIds: guests.filter((guest) => guest.type === 'child').map((guest) => guest.key),
  };
}
