mod assignment;
pub mod fixtures;
mod format;
mod import;
mod linking;
