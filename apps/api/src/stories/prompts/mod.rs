//! The prompt files.

use super::model::ArtStyle;
use crate::language::Language;

pub const PAGES: &str = include_str!("pages.txt");
pub const MEMORY: &str = include_str!("memory.txt");
pub const SCENE: &str = include_str!("scene.txt");
pub const TRANSLATION: &str = include_str!("translation.txt");

pub const ILLUSTRATION: &str = include_str!("illustration.txt");
pub const REFERENCE: &str = include_str!("reference.txt");
pub const CAST_REFERENCE: &str = include_str!("cast_reference.txt");
pub const CAST_REFERENCE_PARENT: &str = include_str!("cast_reference_parent.txt");
pub const CAST_CHILD_PHOTO: &str = include_str!("cast_child_photo.txt");
pub const CAST_PARENT_PHOTO: &str = include_str!("cast_parent_photo.txt");

pub fn get_language_guide(language: Language) -> &'static str {
    match language {
        Language::Ko => include_str!("language_ko.txt"),
        Language::En => include_str!("language_en.txt"),
        Language::Zh => include_str!("language_zh.txt"),
        Language::Ja => include_str!("language_ja.txt"),
    }
}

pub fn get_style_description(art_style: ArtStyle) -> &'static str {
    match art_style {
        ArtStyle::Gouache => include_str!("style_gouache.txt"),
        ArtStyle::Watercolor => include_str!("style_watercolor.txt"),
        ArtStyle::Crayon => include_str!("style_crayon.txt"),
        ArtStyle::PaperCut => include_str!("style_paper_cut.txt"),
    }
}
