use unicode_normalization::UnicodeNormalization;

/// Returns `raw` in NFC, trimmed, with LF line endings and without NUL, which PostgreSQL rejects.
pub fn normalize_text(raw: &str) -> String {
    let composed: String = raw.replace('\0', "").replace("\r\n", "\n").nfc().collect();
    composed.trim().to_owned()
}

/// Maps full-width digits to ASCII and removes whitespace. Other characters are left to the caller's parser.
pub fn normalize_digits(raw: &str) -> String {
    raw.nfkc()
        .filter(|character| !character.is_whitespace())
        .collect()
}

#[cfg(test)]
mod tests {
    use super::*;

    #[test]
    fn composes_decomposed_hangul() {
        assert_eq!(normalize_text("\u{1106}\u{1175}\u{1102}\u{1161}"), "미나");
    }

    #[test]
    fn trims_ideographic_spaces() {
        assert_eq!(normalize_text("\u{3000}たろう \n"), "たろう");
    }

    #[test]
    fn converts_crlf_to_lf() {
        assert_eq!(normalize_text("one\r\ntwo"), "one\ntwo");
    }

    #[test]
    fn keeps_markup_and_mixed_scripts_as_typed() {
        let title = "目次 민준 たろう <b>&！";
        assert_eq!(normalize_text(title), title);
    }

    #[test]
    fn reads_full_width_digits_as_digits() {
        assert_eq!(normalize_digits(" １２３\u{3000}４5６"), "123456");
    }
}
