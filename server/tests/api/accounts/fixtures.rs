pub use ruri_dev::seed::accounts::save_sample_settings;
