mod mail;
mod media;
mod requests;
