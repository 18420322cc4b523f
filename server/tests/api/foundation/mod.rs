mod limits;
mod mail;
mod media;
mod requests;
mod timeouts;
