use diesel::prelude::*;
use diesel::sql_types::Text;
use uuid::Uuid;

use super::MediaKey;
use crate::schema::files;

/// Still-image brands of the ISO container, which M4A shares with HEIC and AVIF.
const ISO_IMAGE_BRANDS: [&[u8]; 7] = [
    b"heic", b"heix", b"hevc", b"heim", b"mif1", b"msf1", b"avif",
];

#[derive(Clone, Debug, Queryable, Selectable)]
#[diesel(table_name = files)]
pub struct StoredFile {
    pub key: MediaKey,
    pub kind: FileKind,
    pub media_type: MediaType,
    pub size_bytes: i64,
}

#[derive(Clone, Copy, Debug, PartialEq, Eq)]
pub enum FileOwner {
    User(Uuid),
    /// Readable by every account.
    Shared,
}

impl FileOwner {
    pub(super) fn get_user_id(self) -> Option<Uuid> {
        match self {
            Self::User(user_id) => Some(user_id),
            Self::Shared => None,
        }
    }
}

/// What a file is for. Each kind has its own directory, so a backup can leave out photos.
#[derive(Clone, Copy, Debug, PartialEq, Eq, diesel::types::Enum, strum::IntoStaticStr)]
#[diesel(sql_type = Text, rename_all = "snake_case")]
#[strum(serialize_all = "snake_case")]
pub enum FileKind {
    Photo,
    ReferenceImage,
    Illustration,
    Recording,
    Narration,
    Pdf,
}

#[derive(Clone, Copy, Debug, PartialEq, Eq, diesel::types::Enum)]
#[diesel(sql_type = Text, rename_all = "lowercase")]
pub enum MediaType {
    Jpeg,
    Aac,
    M4a,
    Wav,
    Mp3,
    Pdf,
}

impl MediaType {
    /// The number of leading bytes that [`Self::detect`] needs.
    pub const SIGNATURE_LENGTH: usize = 16;

    /// Identifies `content` by its signature.
    pub fn detect(content: &[u8]) -> Option<Self> {
        match content {
            [0xFF, 0xD8, 0xFF, ..] => Some(Self::Jpeg),
            [0xFF, 0xF0 | 0xF1 | 0xF8 | 0xF9, ..] => Some(Self::Aac),
            [0xFF, 0xE2 | 0xE3 | 0xF2 | 0xF3 | 0xFA | 0xFB, ..] | [b'I', b'D', b'3', ..] => {
                Some(Self::Mp3)
            }
            [b'%', b'P', b'D', b'F', b'-', ..] => Some(Self::Pdf),
            [
                b'R',
                b'I',
                b'F',
                b'F',
                _,
                _,
                _,
                _,
                b'W',
                b'A',
                b'V',
                b'E',
                ..,
            ] => Some(Self::Wav),
            [_, _, _, _, b'f', b't', b'y', b'p', brand @ ..] => {
                let is_image = ISO_IMAGE_BRANDS
                    .iter()
                    .any(|image_brand| brand.starts_with(image_brand));
                (!is_image).then_some(Self::M4a)
            }
            _ => None,
        }
    }

    pub fn get_content_type(self) -> &'static str {
        match self {
            Self::Jpeg => "image/jpeg",
            Self::Aac => "audio/aac",
            Self::M4a => "audio/mp4",
            Self::Wav => "audio/wav",
            Self::Mp3 => "audio/mpeg",
            Self::Pdf => "application/pdf",
        }
    }

    pub fn get_extension(self) -> &'static str {
        match self {
            Self::Jpeg => "jpg",
            Self::Aac => "aac",
            Self::M4a => "m4a",
            Self::Wav => "wav",
            Self::Mp3 => "mp3",
            Self::Pdf => "pdf",
        }
    }
}

#[cfg(test)]
mod tests {
    use super::*;

    #[test]
    fn heic_is_not_mistaken_for_m4a() {
        assert_eq!(
            MediaType::detect(b"\0\0\0\x18ftypM4A \0\0\0\0"),
            Some(MediaType::M4a)
        );
        assert_eq!(MediaType::detect(b"\0\0\0\x18ftypheic\0\0\0\0"), None);
    }

    #[test]
    fn adts_is_not_mistaken_for_mp3() {
        assert_eq!(MediaType::detect(&[0xFF, 0xF1, 0x50]), Some(MediaType::Aac));
        assert_eq!(MediaType::detect(&[0xFF, 0xFB, 0x90]), Some(MediaType::Mp3));
    }
}
