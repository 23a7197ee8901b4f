//! Input limits. The OpenAPI document publishes them as `x-limits`, so the app's forms use the same values.
//! Lengths count Unicode code points after NFC and trimming.

macro_rules! define_limits {
    ($($(#[$attribute:meta])* $name:ident = $value:expr;)*) => {
        $($(#[$attribute])* pub const $name: usize = $value;)*

        /// Every limit, with the name of its constant.
        pub const ALL: &[(&str, usize)] = &[$((stringify!($name), $name)),*];
    };
}

const MEGABYTE: usize = 1024 * 1024;

define_limits! {
    JSON_BODY_MAX_BYTES = MEGABYTE;
    PHOTO_MAX_BYTES = 15 * MEGABYTE;
    PHOTO_MAX_PIXELS = 50_000_000;
    CLIP_MAX_BYTES = 30 * MEGABYTE;
    PDF_MAX_BYTES = 50 * MEGABYTE;

    EMAIL_MAX_LENGTH = 254;
    CODE_LENGTH = 6;
    PIN_LENGTH = 4;
    GUARDIAN_MIN_AGE = 18;
    GUARDIAN_MAX_AGE = 120;

    CHILD_NAME_MAX_LENGTH = 30;
    CHILD_MIN_AGE = 2;
    CHILD_MAX_AGE = 12;
    INTEREST_MAX_COUNT = 5;
    INTEREST_MAX_LENGTH = 30;
    COMPANION_MAX_COUNT = 5;
    COMPANION_NAME_MAX_LENGTH = 30;
    COMPANION_DESCRIPTION_MAX_LENGTH = 60;

    STORYTELLER_NAME_MAX_LENGTH = 30;
    ESSAY_TOPIC_MAX_LENGTH = 60;
    ESSAY_BODY_MAX_LENGTH = 200_000;
    ESSAY_MIN_WORDS = 100;
    ESSAY_MAX_WORDS = 12_000;
    ESSAY_VERSION_MAX_COUNT = 20;
    CLIP_MAX_COUNT = 30;
    /// The recorder stops at 600 s. The rest is tolerance for its timer and the encoder's padding.
    CLIP_MAX_SECONDS = 610;
    CLIP_QUESTION_MAX_LENGTH = 300;
    TRANSCRIPT_MAX_LENGTH = 30_000;
    COLLECTION_MAX_ESSAYS = 50;
    NARRATION_MAX_LENGTH = 2_000;
    DEDICATION_MAX_LENGTH = 500;

    LIBRARY_PAGE_MAX_SIZE = 100;
    MOOD_RANGE_MAX_DAYS = 366;
    TITLE_MAX_LENGTH = 120;

    IDEA_MAX_LENGTH = 300;
    INSTRUCTION_MAX_LENGTH = 300;
    PAGE_TEXT_MAX_LENGTH = 2000;
    STORY_PAGE_MAX_COUNT = 10;
    /// Companions and other children together.
    STORY_GUEST_MAX_COUNT = 3;
    ILLUSTRATION_MAX_REGENERATIONS = 3;
}
