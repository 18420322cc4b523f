use std::io::Cursor;

use image::{ImageFormat, Rgba, RgbaImage};
use reqwest::multipart::{Form, Part};

const INK: Rgba<u8> = Rgba([20, 24, 40, 255]);

/// Draws loops, like handwriting, on a transparent background.
pub fn draw_signature() -> Vec<u8> {
    let mut image = RgbaImage::new(320, 120);
    for step in 0..3000 {
        let progress = f64::from(step) / 3000.0;
        let angle = progress * 34.0;
        let x = 45.0 + 230.0 * progress + 20.0 * angle.cos();
        let y = 60.0 + (40.0 - 25.0 * progress) * angle.sin();
        for (x_offset, y_offset) in [(0, 0), (1, 0), (0, 1), (1, 1)] {
            image.put_pixel(x as u32 + x_offset, y as u32 + y_offset, INK);
        }
    }
    encode_png(&image)
}

pub fn encode_png(image: &RgbaImage) -> Vec<u8> {
    let mut png = Cursor::new(Vec::new());
    let result = image.write_to(&mut png, ImageFormat::Png);
    result.expect("an RGBA image can be encoded in memory");
    png.into_inner()
}

pub struct SignatureForm {
    pub png: Vec<u8>,
    pub signed_name: String,
    pub contract_hash: String,
}

impl From<SignatureForm> for Form {
    fn from(form: SignatureForm) -> Self {
        Self::new()
            .text("signedName", form.signed_name)
            .text("contractHash", form.contract_hash)
            .part(
                "signature",
                Part::bytes(form.png).file_name("signature.png"),
            )
    }
}
