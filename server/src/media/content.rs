//! Identifies an upload by its content. Its name and declared type are never used.

use std::fs::File;
use std::io::{BufReader, Read};

use serde::Deserialize;
use utoipa::ToSchema;

/// The GLB header and the header of its JSON chunk. The other signatures are shorter.
const HEADER_LENGTH: usize = 20;
/// MP4 shares its container with QuickTime, HEIC and AVIF, which differ in this brand.
const MP4_BRAND_PREFIXES: [&[u8]; 7] = [b"iso", b"mp4", b"avc", b"M4V", b"dash", b"MSNV", b"XAVC"];

#[derive(Clone, Copy, Deserialize, ToSchema)]
#[serde(rename_all = "snake_case")]
pub enum MediaKind {
    Image,
    Glb,
    Video,
}

pub struct MediaFormat {
    pub extension: &'static str,
    pub content_type: &'static str,
}

impl MediaKind {
    pub fn describe_formats(self) -> &'static str {
        match self {
            Self::Image => "a WebP, PNG or JPEG image",
            Self::Glb => "a complete glTF 2.0 binary that refers to no other file",
            Self::Video => "an MP4 video",
        }
    }

    /// Returns `None` if `file` is not in a format of this kind.
    pub fn identify_format(self, mut file: &File) -> Option<MediaFormat> {
        let mut header = [0; HEADER_LENGTH];
        file.read_exact(&mut header).ok()?;
        let (extension, content_type) = match self {
            Self::Image if header.starts_with(b"\x89PNG\r\n\x1a\n") => ("png", "image/png"),
            Self::Image if header.starts_with(b"\xff\xd8\xff") => ("jpg", "image/jpeg"),
            Self::Image if header.starts_with(b"RIFF") && header[8..].starts_with(b"WEBP") => {
                ("webp", "image/webp")
            }
            Self::Glb if is_self_contained_glb(&header, file) => ("glb", "model/gltf-binary"),
            Self::Video if is_mp4(&header) => ("mp4", "video/mp4"),
            _ => return None,
        };
        Some(MediaFormat {
            extension,
            content_type,
        })
    }
}

fn is_mp4(header: &[u8]) -> bool {
    header[4..].starts_with(b"ftyp")
        && MP4_BRAND_PREFIXES
            .iter()
            .any(|brand| header[8..].starts_with(brand))
}

/// Deserializes only if it refers to no other file. Its elements have no size, so a document with
/// millions of them takes no memory.
#[derive(Deserialize)]
struct SelfContainedDocument {
    #[serde(default, rename = "buffers")]
    _buffers: Vec<EmbeddedResource>,
    #[serde(default, rename = "images")]
    _images: Vec<EmbeddedResource>,
}

#[derive(Deserialize)]
#[serde(try_from = "GltfResource")]
struct EmbeddedResource;

impl TryFrom<GltfResource> for EmbeddedResource {
    type Error = &'static str;

    fn try_from(resource: GltfResource) -> Result<Self, Self::Error> {
        match resource.uri {
            Some(uri) if !uri.starts_with("data:") => Err("uri is not a data URI"),
            _ => Ok(Self),
        }
    }
}

#[derive(Deserialize)]
struct GltfResource {
    uri: Option<String>,
}

/// An external URI would make every shopper's viewer fetch from another host.
fn is_self_contained_glb(header: &[u8; HEADER_LENGTH], file: &File) -> bool {
    let (words, _) = header.as_chunks::<4>();
    let [version, length, json_length] =
        [1, 2, 3].map(|index| u64::from(u32::from_le_bytes(words[index])));
    let is_complete = file
        .metadata()
        .is_ok_and(|metadata| metadata.len() == length);
    if &words[0] != b"glTF" || version != 2 || !is_complete {
        return false;
    }
    let json = BufReader::new(file.take(json_length));
    serde_json::from_reader::<_, SelfContainedDocument>(json).is_ok()
}
