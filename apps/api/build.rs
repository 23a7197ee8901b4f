fn main() {
    // `embed_migrations!` does not notice a new migration directory by itself.
    println!("cargo:rerun-if-changed=migrations");
}
