export { StoryPdfScreen } from './book/StoryPdfScreen';
export { NewStoryScreen } from './newStory/NewStoryScreen';
export { StoryFromEssayScreen } from './newStory/StoryFromEssayScreen';
export { StoryPlayerScreen } from './StoryPlayerScreen';
export { StoryScreen } from './StoryScreen';
export { storyOperations } from './textEdits';
