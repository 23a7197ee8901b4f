//! Decoding and re-encoding of untrusted images. Run these on the CPU pool.

use std::io::Cursor;

use image::codecs::jpeg::JpegEncoder;
use image::metadata::Orientation;
use image::{
    DynamicImage, ImageDecoder, ImageError, ImageFormat, ImageReader, Rgb, RgbImage, imageops,
};

use crate::error::{ApiError, ApiResult, ErrorCode};
use crate::limits::PHOTO_MAX_PIXELS;

const JPEG_QUALITY: u8 = 88;

pub fn is_supported_image(signature: &[u8]) -> bool {
    matches!(
        image::guess_format(signature),
        Ok(ImageFormat::Jpeg | ImageFormat::Png | ImageFormat::WebP)
    )
}

/// Decodes JPEG, PNG or WebP, applies the EXIF orientation and flattens transparency onto white.
/// The pixel limit is checked on the header, before any pixel is allocated.
pub fn decode_image(content: &[u8]) -> ApiResult<RgbImage> {
    let reader = ImageReader::new(Cursor::new(content)).with_guessed_format()?;
    let mut decoder = reader.into_decoder().map_err(convert_decoding_error)?;
    let (width, height) = decoder.dimensions();
    if u64::from(width) * u64::from(height) > PHOTO_MAX_PIXELS as u64 {
        return Err(build_pixel_limit_error());
    }
    let orientation = decoder.orientation().unwrap_or(Orientation::NoTransforms);
    let mut image = DynamicImage::from_decoder(decoder).map_err(convert_decoding_error)?;
    image.apply_orientation(orientation);
    Ok(flatten_onto_white(image))
}

/// Encodes `image` with no metadata, scaled down if its longer edge exceeds `max_edge`.
pub fn encode_jpeg(image: &RgbImage, max_edge: u32) -> ApiResult<Vec<u8>> {
    let mut jpeg = Vec::new();
    let mut encoder = JpegEncoder::new_with_quality(&mut jpeg, JPEG_QUALITY);
    let longer_edge = image.width().max(image.height());
    let result = if longer_edge > max_edge {
        let scale_edge =
            |edge| ((u64::from(edge) * u64::from(max_edge) / u64::from(longer_edge)) as u32).max(1);
        encoder.encode_image(&imageops::thumbnail(
            image,
            scale_edge(image.width()),
            scale_edge(image.height()),
        ))
    } else {
        encoder.encode_image(image)
    };
    result.map_err(ApiError::internal)?;
    Ok(jpeg)
}

fn flatten_onto_white(image: DynamicImage) -> RgbImage {
    if !image.color().has_alpha() {
        return image.into_rgb8();
    }
    let image = image.into_rgba8();
    RgbImage::from_fn(image.width(), image.height(), |x, y| {
        let [red, green, blue, alpha] = image.get_pixel(x, y).0.map(u32::from);
        Rgb([red, green, blue].map(|channel| ((channel * alpha + 255 * (255 - alpha)) / 255) as u8))
    })
}

fn convert_decoding_error(error: ImageError) -> ApiError {
    match error {
        ImageError::Limits(_) => build_pixel_limit_error(),
        _ => ApiError::new(ErrorCode::InvalidMedia, "the image cannot be decoded"),
    }
}

fn build_pixel_limit_error() -> ApiError {
    ApiError::new(ErrorCode::ImageTooLarge, "the image has too many pixels")
        .with_limit(PHOTO_MAX_PIXELS)
}

#[cfg(test)]
mod tests {
    use image::RgbaImage;

    use super::*;

    #[test]
    fn transparency_becomes_white() {
        let transparent_image = DynamicImage::from(RgbaImage::new(1, 1));
        assert_eq!(
            flatten_onto_white(transparent_image).get_pixel(0, 0).0,
            [255, 255, 255]
        );
    }

    #[test]
    fn a_large_image_is_scaled_down_in_proportion() {
        let jpeg = encode_jpeg(&RgbImage::new(400, 200), 100).unwrap();
        assert_eq!(decode_image(&jpeg).unwrap().dimensions(), (100, 50));
    }

    #[test]
    fn a_small_image_is_not_scaled_up() {
        let jpeg = encode_jpeg(&RgbImage::new(40, 20), 100).unwrap();
        assert_eq!(decode_image(&jpeg).unwrap().dimensions(), (40, 20));
    }
}
