pub mod fixtures;
mod settings;
