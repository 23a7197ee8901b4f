// @generated automatically by Diesel CLI.

diesel::table! {
    children (id) {
        id -> Uuid,
        user_id -> Uuid,
        name -> Text,
        age -> Int4,
        gender -> Text,
        interests -> Array<Nullable<Text>>,
        appearance -> Nullable<Jsonb>,
        companions -> Jsonb,
        created_at -> Timestamptz,
    }
}

diesel::table! {
    consents (id) {
        id -> Uuid,
        user_id -> Uuid,
        birth_year -> Int4,
        pin_hash -> Text,
        failed_pin_count -> Int4,
        pin_locked_until -> Nullable<Timestamptz>,
        photo_consent -> Bool,
        consent_version -> Nullable<Int4>,
        consented_at -> Nullable<Timestamptz>,
        verified_at -> Timestamptz,
        revoked_at -> Nullable<Timestamptz>,
    }
}

diesel::table! {
    files (key) {
        key -> Text,
        user_id -> Nullable<Uuid>,
        is_shared -> Bool,
        kind -> Text,
        media_type -> Text,
        size_bytes -> Int8,
        reference_count -> Int4,
        delete_after -> Nullable<Timestamptz>,
        created_at -> Timestamptz,
    }
}

diesel::table! {
    guardian_challenges (id) {
        id -> Uuid,
        user_id -> Uuid,
        multiplicand -> Int4,
        multiplier -> Int4,
        attempt_count -> Int4,
        expires_at -> Timestamptz,
    }
}

diesel::table! {
    identities (provider, subject) {
        provider -> Text,
        subject -> Text,
        user_id -> Uuid,
        refresh_token -> Nullable<Text>,
    }
}

diesel::table! {
    jobs (id) {
        id -> Uuid,
        kind -> Text,
        payload -> Jsonb,
        user_id -> Uuid,
        subject_ids -> Array<Nullable<Uuid>>,
        is_generation -> Bool,
        priority_at -> Timestamptz,
        available_at -> Timestamptz,
        lease_id -> Nullable<Uuid>,
        attempt_count -> Int4,
        created_at -> Timestamptz,
    }
}

diesel::table! {
    likeness_photos (id) {
        id -> Uuid,
        user_id -> Uuid,
        subject -> Text,
        child_id -> Nullable<Uuid>,
        storage_key -> Text,
        face_count -> Int4,
        created_at -> Timestamptz,
    }
}

diesel::table! {
    mood_entries (id) {
        id -> Uuid,
        child_id -> Uuid,
        mood -> Text,
        story_id -> Nullable<Uuid>,
        date -> Date,
        created_at -> Timestamptz,
    }
}

diesel::table! {
    oidc_grants (code_hash) {
        code_hash -> Text,
        user_id -> Uuid,
        app_code_challenge -> Text,
        expires_at -> Timestamptz,
    }
}

diesel::table! {
    oidc_requests (state) {
        state -> Text,
        provider -> Text,
        nonce -> Text,
        provider_code_verifier -> Text,
        app_state -> Text,
        app_code_challenge -> Text,
        language -> Text,
        expires_at -> Timestamptz,
    }
}

diesel::table! {
    one_time_codes (email, purpose) {
        email -> Text,
        purpose -> Text,
        code_hash -> Text,
        attempt_count -> Int4,
        expires_at -> Timestamptz,
    }
}

diesel::table! {
    rate_limits (name, subject_hash) {
        name -> Text,
        subject_hash -> Text,
        used_count -> Int4,
        resets_at -> Timestamptz,
    }
}

diesel::table! {
    sessions (id) {
        id -> Uuid,
        user_id -> Uuid,
        unlocked_until -> Nullable<Timestamptz>,
        last_used_at -> Timestamptz,
        created_at -> Timestamptz,
    }
}

diesel::table! {
    users (id) {
        id -> Uuid,
        email -> Text,
        language -> Text,
        narration_voice -> Nullable<Text>,
        created_at -> Timestamptz,
    }
}

diesel::joinable!(children -> users (user_id));
diesel::joinable!(consents -> users (user_id));
diesel::joinable!(files -> users (user_id));
diesel::joinable!(guardian_challenges -> users (user_id));
diesel::joinable!(identities -> users (user_id));
diesel::joinable!(likeness_photos -> children (child_id));
diesel::joinable!(likeness_photos -> files (storage_key));
diesel::joinable!(likeness_photos -> users (user_id));
diesel::joinable!(mood_entries -> children (child_id));
diesel::joinable!(oidc_grants -> users (user_id));
diesel::joinable!(sessions -> users (user_id));

diesel::allow_tables_to_appear_in_same_query!(
    children,
    consents,
    files,
    guardian_challenges,
    identities,
    jobs,
    likeness_photos,
    mood_entries,
    oidc_grants,
    oidc_requests,
    one_time_codes,
    rate_limits,
    sessions,
    users,
);
