//! Image prompts. They hold only our own wording and model output that has passed the safety check.

use crate::stories::premise::describe_child;
use crate::stories::prompts;
use crate::stories::records::StoryRecord;

/// The story's photo, if it has one, is supplied with this prompt.
pub fn build_reference_prompt(story: &StoryRecord) -> String {
    let mut cast = vec![describe_hero(story, has_child_photo(story))];
    if has_child_photo(story) {
        cast.push(prompts::CAST_CHILD_PHOTO.to_owned());
    }
    if has_parent_photo(story) {
        cast.push(prompts::CAST_PARENT_PHOTO.to_owned());
    }
    fill_template(prompts::REFERENCE, story, &cast)
}

pub fn build_illustration_prompt(story: &StoryRecord, scene: &str, has_reference: bool) -> String {
    let mut cast = vec![describe_hero(
        story,
        has_reference && has_child_photo(story),
    )];
    if has_reference {
        cast.push(prompts::CAST_REFERENCE.to_owned());
    }
    if has_reference && has_parent_photo(story) {
        cast.push(prompts::CAST_REFERENCE_PARENT.to_owned());
    }
    // Image models draw everyone whom a prompt describes, so absent characters are left out.
    let lowercase_scene = scene.to_lowercase();
    let characters = story
        .characters
        .iter()
        .filter(|character| lowercase_scene.contains(&character.name.to_lowercase()));
    cast.extend(
        characters.map(|character| format!("{}: {}.", character.name, character.appearance)),
    );
    fill_template(prompts::ILLUSTRATION, story, &cast).replacen("{scene}", scene, 1)
}

/// A likeness replaces the profile's appearance, which could contradict it.
fn describe_hero(story: &StoryRecord, has_likeness: bool) -> String {
    let premise = &story.premise;
    let appearance = premise
        .child_appearance
        .as_deref()
        .filter(|_| !has_likeness);
    format!(
        "The child: {}.",
        describe_child(premise.child.age, premise.child.gender, appearance)
    )
}

fn has_child_photo(story: &StoryRecord) -> bool {
    story.photo_id.is_some() && !story.premise.includes_parent
}

fn has_parent_photo(story: &StoryRecord) -> bool {
    story.photo_id.is_some() && story.premise.includes_parent
}

fn fill_template(template: &str, story: &StoryRecord, cast: &[String]) -> String {
    let sentences: Vec<_> = cast.iter().map(|sentence| sentence.trim()).collect();
    template
        .trim()
        .replace(
            "{style}",
            prompts::get_style_description(story.art_style).trim(),
        )
        .replace("{cast}", &sentences.join(" "))
}
