//! Argon2 hashes of codes and PINs.

use argon2::Argon2;
use argon2::password_hash::phc::PasswordHash;
use argon2::password_hash::{PasswordHasher, PasswordVerifier};

use crate::cpu_pool::CpuPool;
use crate::error::{ApiError, ApiResult};

pub async fn hash_secret(cpu: &CpuPool, secret: String) -> ApiResult<String> {
    cpu.run(move || {
        let hash = Argon2::default()
            .hash_password(secret.as_bytes())
            .map_err(ApiError::internal)?;
        Ok(hash.to_string())
    })
    .await
}

pub async fn verify_secret(cpu: &CpuPool, secret: String, hash: String) -> ApiResult<bool> {
    cpu.run(move || {
        let hash = PasswordHash::new(&hash).map_err(ApiError::internal)?;
        Ok(Argon2::default()
            .verify_password(secret.as_bytes(), &hash)
            .is_ok())
    })
    .await
}
