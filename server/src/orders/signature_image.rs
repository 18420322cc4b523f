use std::io::Cursor;

use image::codecs::png::PngDecoder;
use image::{DynamicImage, GenericImageView, ImageDecoder, ImageError, Limits, Rgba};

use super::OrderErrorCode;
use crate::error::{ApiError, ApiResult};

const MAX_SIGNATURE_SIDE: u32 = 4096;
/// Bounds the decoder's own buffers, which compressed metadata could otherwise inflate.
const MAX_DECODER_BYTES: u64 = 16 * 1024 * 1024;
/// Longer than the dot that one tap draws on a high-density screen.
const MIN_STROKE_PIXELS: usize = 32;
const MIN_INK_CONTRAST: u8 = 32;

/// Refuses what is not a PNG within the limits, and an image without a stroke.
pub fn validate_signature_image(png: &[u8]) -> ApiResult<()> {
    let create_error = |code, detail| ApiError::unprocessable(code, "signature", detail);
    let create_decoding_error = |error: ImageError| {
        let detail = format!("signature is not a valid PNG: {error}");
        create_error(OrderErrorCode::SignatureInvalid, detail)
    };
    let mut limits = Limits::default();
    limits.max_alloc = Some(MAX_DECODER_BYTES);
    let decoder =
        PngDecoder::with_limits(Cursor::new(png), limits).map_err(create_decoding_error)?;
    let (width, height) = decoder.dimensions();
    if width.max(height) > MAX_SIGNATURE_SIDE {
        let detail = format!("{width} × {height} exceeds MAX_SIGNATURE_SIDE {MAX_SIGNATURE_SIDE}");
        return Err(create_error(OrderErrorCode::SignatureTooLarge, detail));
    }

    let image = DynamicImage::from_decoder(decoder).map_err(create_decoding_error)?;
    let stroke_pixels = measure_stroke(&image);
    if stroke_pixels < MIN_STROKE_PIXELS {
        let detail = format!(
            "ink spans {stroke_pixels} pixels, below MIN_STROKE_PIXELS {MIN_STROKE_PIXELS}"
        );
        return Err(create_error(OrderErrorCode::SignatureBlank, detail));
    }
    Ok(())
}

/// Counts the columns and the rows that have ink, and returns the greater count. The pad's colours
/// follow the app's theme, so the background is read from the image: it is the commonest corner.
fn measure_stroke(image: &DynamicImage) -> usize {
    let (width, height) = image.dimensions();
    let (right, bottom) = (width - 1, height - 1);
    let mut corners = [(0, 0), (right, 0), (0, bottom), (right, bottom)]
        .map(|(x, y)| premultiply_alpha(image.get_pixel(x, y)));
    corners.sort_unstable();
    let background = corners[2];

    let mut columns = vec![false; width as usize];
    let mut rows = vec![false; height as usize];
    for (x, y, pixel) in image.pixels() {
        let mut channels = premultiply_alpha(pixel).into_iter().zip(background);
        if channels.any(|(channel, base)| channel.abs_diff(base) >= MIN_INK_CONTRAST) {
            columns[x as usize] = true;
            rows[y as usize] = true;
        }
    }
    let count_ink = |lines: Vec<bool>| lines.into_iter().filter(|&has_ink| has_ink).count();
    count_ink(columns).max(count_ink(rows))
}

/// Makes all fully transparent pixels equal, whatever colour they store.
fn premultiply_alpha(Rgba([red, green, blue, alpha]): Rgba<u8>) -> [u8; 4] {
    let scale = |channel| (u16::from(channel) * u16::from(alpha) / 255) as u8;
    [scale(red), scale(green), scale(blue), alpha]
}
