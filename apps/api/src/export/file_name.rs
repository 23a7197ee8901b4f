use sanitize_filename::{Options, sanitize_with_options};

/// Short enough that a directory and a file with this name fit in Windows' 260-character paths.
const TITLE_MAX_LENGTH: usize = 40;

/// Builds a name that is valid on Windows, macOS and Linux.
/// The number keeps it unique, and apart from reserved names such as `CON`.
pub fn build_file_stem(number: usize, title: &str) -> String {
    let visible_title: String = title
        .chars()
        .filter(|&character| !is_direction_control(character))
        .take(TITLE_MAX_LENGTH)
        .collect();
    let options = Options {
        windows: true,
        truncate: true,
        replacement: " ",
    };
    let name = sanitize_with_options(format!("{number:03} {visible_title}"), options);
    name.split_whitespace()
        .collect::<Vec<_>>()
        .join(" ")
        .trim_end_matches(['.', ' '])
        .to_owned()
}

/// These can make a name display with a different extension.
fn is_direction_control(character: char) -> bool {
    matches!(character, '\u{202A}'..='\u{202E}' | '\u{2066}'..='\u{2069}')
}

#[cfg(test)]
mod tests {
    use super::*;

    #[test]
    fn every_script_is_kept() {
        assert_eq!(
            build_file_stem(7, "目次 민준 たろう 🦕"),
            "007 目次 민준 たろう 🦕"
        );
    }

    #[test]
    fn separators_and_characters_that_windows_forbids_are_removed() {
        assert_eq!(
            build_file_stem(1, "../a\\b: <c>?*|\"\n\u{202E}d"),
            "001 .. a b c d"
        );
    }

    #[test]
    fn a_name_does_not_end_in_a_dot_or_a_space() {
        assert_eq!(build_file_stem(1, "And then... ?"), "001 And then");
    }

    #[test]
    fn an_empty_title_leaves_the_number() {
        assert_eq!(build_file_stem(12, ""), "012");
    }

    #[test]
    fn a_long_title_is_cut_between_characters() {
        assert_eq!(
            build_file_stem(1, &"🦕".repeat(120)),
            format!("001 {}", "🦕".repeat(40))
        );
    }
}
