//! The layout of the archive.

use askama::Template;
use chrono::{NaiveDate, Utc};
use serde_json::json;

use super::archive::Archive;
use super::document::DocumentPage;
use super::file_name::build_file_stem;
use super::labels::{Labels, get_labels};
use super::records::RecordExporter;
use crate::error::{ApiError, ApiResult, ErrorCode};
use crate::language::Language;
use crate::library::{self, LibraryItem, LibraryItemType};
use crate::{children, moods, photos, users};

#[derive(Template)]
#[template(path = "export/index.html")]
struct IndexPage<'a> {
    labels: &'a Labels,
    date: NaiveDate,
    groups: Vec<IndexGroup>,
    photo_names: Vec<String>,
    missing_file_count: usize,
}

struct IndexGroup {
    heading: &'static str,
    entries: Vec<IndexEntry>,
}

struct IndexEntry {
    directory: String,
    title: String,
    language: Language,
    person_name: String,
    date: NaiveDate,
    cover_name: Option<String>,
    pdf_name: Option<String>,
}

pub fn write_account(archive: &mut Archive) -> ApiResult<()> {
    let labels = get_labels(archive.read(users::find_user)?.language);
    let items = archive.read(library::list_all_items)?;

    let mut groups = Vec::new();
    for (item_type, parent_directory, heading) in [
        (LibraryItemType::Story, "picture-books", labels.stories),
        (LibraryItemType::Essay, "life-stories", labels.essays),
        (
            LibraryItemType::EssayCollection,
            "life-books",
            labels.essay_collections,
        ),
    ] {
        let mut entries = Vec::new();
        for (number, item) in (1..).zip(items.iter().filter(|item| item.item_type == item_type)) {
            match write_record(archive, labels, parent_directory, number, item) {
                Ok(entry) => entries.push(entry),
                // The record was deleted after it was listed.
                Err(error) if error.code == ErrorCode::NotFound => {}
                Err(error) => return Err(error),
            }
        }
        if !entries.is_empty() {
            groups.push(IndexGroup { heading, entries });
        }
    }
    let photo_names = write_photos(archive)?;
    write_family_data(archive)?;

    let index = IndexPage {
        labels,
        date: Utc::now().date_naive(),
        groups,
        photo_names,
        missing_file_count: archive.missing_file_count,
    };
    archive.add_text("index.html", &index.render().map_err(ApiError::internal)?)
}

fn write_record(
    archive: &mut Archive,
    labels: &Labels,
    parent_directory: &str,
    number: usize,
    item: &LibraryItem,
) -> ApiResult<IndexEntry> {
    let file_stem = &build_file_stem(number, &item.title);
    let directory = format!("{parent_directory}/{file_stem}");
    let mut document = RecordExporter {
        archive,
        labels,
        directory: &directory,
        file_stem,
    }
    .export(item)?;
    if document.title.is_empty() {
        document.title = labels.untitled.into();
    }

    let text_name = &format!("{file_stem}.txt");
    archive.add_text(&format!("{directory}/{text_name}"), &document.render_text())?;
    let page = DocumentPage {
        labels,
        document: &document,
        text_name,
    };
    archive.add_text(
        &format!("{directory}/index.html"),
        &page.render().map_err(ApiError::internal)?,
    )?;

    Ok(IndexEntry {
        directory,
        cover_name: document.find_cover_name().map(String::from),
        title: document.title,
        language: document.language,
        person_name: document.person_name,
        date: document.date,
        pdf_name: document.pdf_name,
    })
}

fn write_photos(archive: &mut Archive) -> ApiResult<Vec<String>> {
    let mut names = Vec::new();
    for (number, photo) in (1..).zip(archive.read(photos::list_photos)?) {
        names.extend(archive.add_media(
            "photos",
            &format!("photo-{number:02}"),
            &photo.storage_key,
        )?);
    }
    Ok(names)
}

fn write_family_data(archive: &mut Archive) -> ApiResult<()> {
    let family = archive.read(|connection, user_id| {
        let account = users::find_user(connection, user_id)?;
        let children = children::list_children(connection, user_id)?;
        let mood_entries = moods::list_entries(connection, user_id, None, None)?;
        Ok(json!({ "account": account, "children": children, "moodEntries": mood_entries }))
    })?;
    archive.add_text("family.json", &serde_json::to_string_pretty(&family)?)
}
