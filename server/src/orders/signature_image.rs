use std::fmt::Display;
use std::io::Cursor;

use png::{Decoder, DecodingError, Reader, Transformations};

use super::OrderErrorCode;
use crate::error::{ApiError, ApiResult};

const MAX_SIGNATURE_SIDE: u32 = 4096;
/// Longer than the dot that one tap draws on a high-density screen.
const MIN_STROKE_PIXELS: usize = 32;
const MIN_INK_CONTRAST: u8 = 32;

/// Refuses what is not a PNG within the limits, and an image without a stroke. It decodes one row
/// at a time, because a file of 130 KiB can hold 128 MiB of pixels.
pub fn validate_signature_image(png: &[u8]) -> ApiResult<()> {
    let mut decoder = Decoder::new(Cursor::new(png));
    decoder.set_transformations(Transformations::ALPHA | Transformations::STRIP_16);
    decoder.set_ignore_iccp_chunk(true);
    decoder.set_ignore_text_chunk(true);
    let header = decoder.read_header_info().map_err(create_decoding_error)?;
    let (width, height) = header.size();
    if width.max(height) > MAX_SIGNATURE_SIDE {
        let detail = format!("{width} × {height} exceeds MAX_SIGNATURE_SIDE {MAX_SIGNATURE_SIDE}");
        return Err(create_error(OrderErrorCode::SignatureTooLarge, detail));
    }
    if header.interlaced {
        return Err(create_decoding_error("the image is interlaced"));
    }
    let stroke_pixels = decoder
        .read_info()
        .and_then(measure_stroke)
        .map_err(create_decoding_error)?;
    if stroke_pixels < MIN_STROKE_PIXELS {
        let detail = format!(
            "ink spans {stroke_pixels} pixels, below MIN_STROKE_PIXELS {MIN_STROKE_PIXELS}"
        );
        return Err(create_error(OrderErrorCode::SignatureBlank, detail));
    }
    Ok(())
}

/// Counts the columns and the rows that have ink, and returns the greater count. The pad's colours
/// follow the app's theme, so a column or row has ink if any pixel contrasts with its first.
fn measure_stroke(mut reader: Reader<Cursor<&[u8]>>) -> Result<usize, DecodingError> {
    let sample_count = reader.output_color_type().0.samples();
    let mut column_has_ink = vec![false; reader.info().width as usize];
    let mut ink_row_count = 0;
    let mut first_row = None;
    while let Some(row) = reader.next_row()? {
        let first_row = first_row.get_or_insert_with(|| row.data().to_vec());
        let pixels = row.data().chunks_exact(sample_count);
        let pixel_pairs = pixels.clone().zip(first_row.chunks_exact(sample_count));
        for (has_ink, (pixel, top_pixel)) in column_has_ink.iter_mut().zip(pixel_pairs) {
            *has_ink |= has_contrast(pixel, top_pixel);
        }
        let left_pixel = &row.data()[..sample_count];
        if pixels.clone().any(|pixel| has_contrast(pixel, left_pixel)) {
            ink_row_count += 1;
        }
    }
    let ink_column_count = column_has_ink
        .into_iter()
        .filter(|&has_ink| has_ink)
        .count();
    Ok(ink_column_count.max(ink_row_count))
}

fn has_contrast(first: &[u8], second: &[u8]) -> bool {
    first != second
        && premultiply_alpha(first)
            .zip(premultiply_alpha(second))
            .any(|(first, second)| first.abs_diff(second) >= MIN_INK_CONTRAST)
}

/// Makes all fully transparent pixels equal, whatever colour they store. Alpha is the last sample.
fn premultiply_alpha(pixel: &[u8]) -> impl Iterator<Item = u8> {
    let (colour, alpha) = (&pixel[..pixel.len() - 1], pixel[pixel.len() - 1]);
    let scale_sample = move |&sample| (u16::from(sample) * u16::from(alpha) / 255) as u8;
    colour.iter().map(scale_sample).chain([alpha])
}

fn create_decoding_error(cause: impl Display) -> ApiError {
    let detail = format!("signature is not a supported PNG: {cause}");
    create_error(OrderErrorCode::SignatureInvalid, detail)
}

fn create_error(code: OrderErrorCode, detail: String) -> ApiError {
    ApiError::unprocessable(code, "signature", detail)
}

#[cfg(test)]
mod tests {
    use png::{BitDepth, ColorType, Encoder, Info};

    use super::*;

    /// Encodes a 64 × 64 image whose bytes are 255 in `ink_row`, and otherwise 0.
    fn encode_image(colour_type: ColorType, depth: BitDepth, ink_row: Option<usize>) -> Vec<u8> {
        let row_bytes = 64 * colour_type.samples() * depth as usize / 8;
        let rows = (0..64).map(|row| vec![if ink_row == Some(row) { 255 } else { 0 }; row_bytes]);
        let mut png = Vec::new();
        let mut encoder = Encoder::new(&mut png, 64, 64);
        encoder.set_color(colour_type);
        encoder.set_depth(depth);
        if colour_type == ColorType::Indexed {
            encoder.set_palette(vec![0, 0, 0, 255, 255, 255]);
        }
        let mut writer = encoder.write_header().unwrap();
        writer
            .write_image_data(&Vec::from_iter(rows.flatten()))
            .unwrap();
        writer.finish().unwrap();
        png
    }

    fn encode_header(info: Info) -> Vec<u8> {
        let mut png = Vec::new();
        Encoder::with_info(&mut png, info)
            .unwrap()
            .write_header()
            .unwrap();
        png
    }

    const FORMATS: [(ColorType, BitDepth); 7] = [
        (ColorType::Grayscale, BitDepth::One),
        (ColorType::Grayscale, BitDepth::Sixteen),
        (ColorType::GrayscaleAlpha, BitDepth::Eight),
        (ColorType::Indexed, BitDepth::One),
        (ColorType::Rgb, BitDepth::Eight),
        (ColorType::Rgb, BitDepth::Sixteen),
        (ColorType::Rgba, BitDepth::Sixteen),
    ];

    #[test]
    fn accepts_stroke_in_every_pixel_format() {
        for (colour_type, depth) in FORMATS {
            let result = validate_signature_image(&encode_image(colour_type, depth, Some(10)));
            assert!(result.is_ok(), "{colour_type:?} {depth:?}: {result:?}");
        }
    }

    #[test]
    fn rejects_blank_image_in_every_pixel_format() {
        for (colour_type, depth) in FORMATS {
            let result = validate_signature_image(&encode_image(colour_type, depth, None));
            assert_eq!(
                result.unwrap_err().code,
                OrderErrorCode::SignatureBlank.into()
            );
        }
    }

    #[test]
    fn ignores_colour_of_transparent_pixels() {
        assert!(!has_contrast(&[255, 255, 255, 0], &[0, 0, 0, 0]));
    }

    #[test]
    fn rejects_declared_size_before_decoding() {
        let png = encode_header(Info::with_size(100_000, 100_000));
        assert_eq!(
            validate_signature_image(&png).unwrap_err().detail,
            "100000 × 100000 exceeds MAX_SIGNATURE_SIDE 4096"
        );
    }

    #[test]
    fn rejects_interlaced_image() {
        let mut info = Info::with_size(64, 64);
        info.interlaced = true;
        assert_eq!(
            validate_signature_image(&encode_header(info))
                .unwrap_err()
                .detail,
            "signature is not a supported PNG: the image is interlaced"
        );
    }
}
