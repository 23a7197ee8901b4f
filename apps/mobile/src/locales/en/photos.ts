export const photos = {
  title: 'Photos and consent',
  subject: { child: 'Child', parent: 'Parent' },
  photoOf: 'Photo of {{name}}',
  row: { add: 'Add photo', chosen: 'Photo' },
  picker: {
    title: 'Who is in the photo?',
    subjectLabel: 'Person in the photo',
    effect: {
      child: 'The hero of the book will look like your child.',
      parent: 'You will join the story, drawn to look like you.',
    },
    camera: 'Take a photo',
    library: 'Choose a photo',
    checking: 'Checking the photo…',
    tip: 'One face, from the front, in good light. Faces are counted on this phone before anything is uploaded.',
    saved: 'Saved photos',
    skip: 'Continue without a photo',
  },
  denied: {
    title: 'Dotori can’t use the camera.',
    hint: 'Allow it in phone settings, choose a photo, or continue without one.',
  },
  unreadable: { title: 'That photo can’t be opened.', hint: 'Please choose another one.' },
  allowed: { title: 'You have allowed photos', message: 'They are used only to draw your books.' },
  blocked: {
    title: 'Photos are off',
    message: 'With a guardian’s consent, the characters in your books can look like you.',
    action: 'Allow photos',
  },
  empty: {
    title: 'No photos yet',
    message: 'Add one when you make a story, and it will be kept here for next time.',
    action: 'Make a story',
  },
  retention: 'Deleted photos disappear at once, and their files are erased within 24 hours.',
  deleteOne: {
    label: 'Delete the photo of {{name}}',
    title: 'Delete this photo?',
    message: 'Illustrations that were drawn from it stay in your books.',
  },
  deleteAll: {
    label: 'Delete all photos',
    title: 'Delete all photos?',
    message: 'Every photo of your children and of you is deleted. Illustrations stay in your books.',
    confirm: 'Delete all',
    done: 'All photos have been deleted.',
    failed: 'The photos were not deleted.',
  },
  revoke: {
    label: 'Withdraw consent',
    title: 'Withdraw your consent?',
    message:
      'All photos are deleted, and no new ones can be added. Your books, their illustrations and your PIN are kept.',
    confirm: 'Withdraw and delete',
    done: 'Consent withdrawn. Your photos have been deleted.',
    failed: 'Your consent was not withdrawn.',
  },
};
