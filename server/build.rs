fn main() {
    // sqlx::migrate! embeds this directory, which Cargo does not otherwise track.
    println!("cargo:rerun-if-changed=migrations");
}
