use unicode_normalization::UnicodeNormalization;

use crate::error::{ApiError, ApiResult};
use crate::limits::EMAIL_MAX_LENGTH;

/// Returns the form under which an address is stored: trimmed, in lower case, with full-width characters folded.
pub fn parse_email_address(input: &str) -> ApiResult<String> {
    let address = input.trim().nfkc().collect::<String>().to_lowercase();
    let is_valid = address.len() <= EMAIL_MAX_LENGTH
        && !address.contains(char::is_control)
        && address
            .parse()
            .is_ok_and(|parsed: lettre::Address| parsed.domain().contains('.'));
    if is_valid {
        Ok(address)
    } else {
        Err(ApiError::invalid_field(
            "email",
            "email is not an e-mail address",
        ))
    }
}

#[cfg(test)]
mod tests {
    use super::*;

    #[test]
    fn case_padding_and_full_width_characters_are_normalized() {
        assert_eq!(
            parse_email_address(" Ｍina＠Example.COM\u{3000}").unwrap(),
            "mina@example.com"
        );
    }

    #[test]
    fn malformed_addresses_are_refused() {
        for input in [
            "",
            "mina",
            "mina@",
            "mina@example",
            "a b@example.com",
            "a@example.com\r\nBcc: b@example.com",
        ] {
            assert!(parse_email_address(input).is_err(), "{input:?}");
        }
    }
}
