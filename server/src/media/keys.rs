//! Keys of public files, typed by content so that a record cannot refer to the wrong kind.

use utoipa::ToSchema;

use super::MediaKey;
use crate::input::define_string;

define_string!(
    #[derive(ToSchema)]
    ImageKey,
    |input| parse_public_key(input, &["webp", "png", "jpg"])
);
define_string!(
    #[derive(ToSchema)]
    GlbKey,
    |input| parse_public_key(input, &["glb"])
);
define_string!(
    #[derive(ToSchema)]
    VideoKey,
    |input| parse_public_key(input, &["mp4"])
);

fn parse_public_key(input: &str, extensions: &[&str]) -> Result<String, String> {
    let has_extension = input
        .rsplit_once('.')
        .is_some_and(|(_, extension)| extensions.contains(&extension));
    if !input.parse::<MediaKey>()?.is_public() || !has_extension {
        return Err(format!(
            "text is not a key under public/ that ends in {}",
            extensions.join(", ")
        ));
    }
    Ok(input.to_owned())
}
