interface Identified {
  id: string;
}

export interface StoryOrder<Story> {
  stories: Story[];
  /** Stories that are held back because they belong above the end of `stories`. */
  newStoryCount: number;
}

/** A story whose rank changes between two requests can be on two pages. It is listed once. */
export function flattenPages<Story extends Identified>(pages: { items: Story[] }[]): Story[] {
  return [...indexById(pages.flatMap((page) => page.items)).values()];
}

/** Updates `displayed` from `latest` without moving, removing or inserting a row. Pages append. */
export function mergeWithoutReordering<Story extends Identified>(
  displayed: Story[],
  latest: Story[],
): StoryOrder<Story> {
  const displayedById = indexById(displayed);
  const latestById = indexById(latest);
  const lastSharedIndex = latest.findLastIndex((story) => displayedById.has(story.id));
  const appendIndex = lastSharedIndex === -1 ? latest.length : lastSharedIndex + 1;
  const newStories = latest.slice(0, appendIndex).filter((story) => !displayedById.has(story.id));
  return {
    stories: [
      ...displayed.map((story) => latestById.get(story.id) ?? story),
      ...latest.slice(appendIndex),
    ],
    newStoryCount: newStories.length,
  };
}

function indexById<Story extends Identified>(stories: Story[]): Map<string, Story> {
  return new Map(stories.map((story) => [story.id, story]));
}
