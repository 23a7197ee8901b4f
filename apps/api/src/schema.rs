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
    essay_collection_chapters (collection_id, essay_id) {
        collection_id -> Uuid,
        essay_id -> Uuid,
        position -> Int4,
    }
}

diesel::table! {
    essay_collections (id) {
        id -> Uuid,
        user_id -> Uuid,
        title -> Text,
        dedication -> Text,
        storyteller_name -> Text,
        language -> Text,
        revision -> Int4,
        pdf_key -> Nullable<Text>,
        created_at -> Timestamptz,
        updated_at -> Timestamptz,
    }
}

diesel::table! {
    essay_sections (essay_id, position) {
        essay_id -> Uuid,
        position -> Int4,
        sentences -> Jsonb,
        sentence_pairs -> Nullable<Jsonb>,
    }
}

diesel::table! {
    essay_versions (id) {
        id -> Uuid,
        essay_id -> Uuid,
        title -> Text,
        body -> Text,
        is_text_edited -> Bool,
        sentence_pairs -> Jsonb,
        source_digest -> Text,
        created_at -> Timestamptz,
    }
}

diesel::table! {
    essays (id) {
        id -> Uuid,
        user_id -> Uuid,
        storyteller_name -> Text,
        topic -> Nullable<Text>,
        language -> Text,
        status -> Text,
        failure_reason -> Nullable<Text>,
        generation_deadline -> Nullable<Timestamptz>,
        title -> Text,
        body -> Text,
        is_text_edited -> Bool,
        sentence_pairs -> Jsonb,
        source_digest -> Nullable<Text>,
        revision -> Int4,
        pdf_key -> Nullable<Text>,
        created_at -> Timestamptz,
        updated_at -> Timestamptz,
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
    memory_clips (id) {
        id -> Uuid,
        essay_id -> Uuid,
        position -> Int4,
        audio_key -> Nullable<Text>,
        duration_sec -> Int4,
        question -> Nullable<Text>,
        transcript -> Text,
        word_count -> Int4,
        transcript_status -> Text,
        failure_reason -> Nullable<Text>,
        is_transcript_edited -> Bool,
        follow_up_questions -> Jsonb,
        revision -> Int4,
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
    narrations (cache_key) {
        cache_key -> Text,
        user_id -> Nullable<Uuid>,
        story_id -> Nullable<Uuid>,
        essay_id -> Nullable<Uuid>,
        audio_key -> Text,
        size_bytes -> Int8,
        last_used_at -> Timestamptz,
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
    oidc_requests (state_hash) {
        state_hash -> Text,
        provider -> Text,
        nonce -> Text,
        provider_code_verifier -> Text,
        app_redirect_uri -> Text,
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
    reference_images (child_id, cache_key) {
        child_id -> Uuid,
        cache_key -> Text,
        photo_id -> Nullable<Uuid>,
        image_key -> Text,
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
    stories (id) {
        id -> Uuid,
        user_id -> Uuid,
        child_id -> Uuid,
        mood -> Text,
        idea -> Text,
        language -> Text,
        art_style -> Text,
        local_date -> Date,
        premise -> Jsonb,
        characters -> Jsonb,
        title -> Text,
        dedication -> Text,
        revision -> Int4,
        status -> Text,
        failure_reason -> Nullable<Text>,
        deadline_at -> Nullable<Timestamptz>,
        is_reference_pending -> Bool,
        photo_id -> Nullable<Uuid>,
        essay_id -> Nullable<Uuid>,
        pdf_key -> Nullable<Text>,
        cover_thumbnail_key -> Nullable<Text>,
        created_at -> Timestamptz,
        updated_at -> Timestamptz,
    }
}

diesel::table! {
    story_changes (id) {
        id -> Uuid,
        story_id -> Uuid,
        kind -> Text,
        page_index -> Int4,
        instruction -> Text,
        status -> Text,
        failure_reason -> Nullable<Text>,
        deadline_at -> Timestamptz,
        replaced_page -> Nullable<Jsonb>,
        applied_texts -> Jsonb,
        created_at -> Timestamptz,
    }
}

diesel::table! {
    story_illustrations (page_id, image_key) {
        page_id -> Uuid,
        image_key -> Text,
        thumbnail_key -> Text,
        created_at -> Timestamptz,
    }
}

diesel::table! {
    story_pages (id) {
        id -> Uuid,
        story_id -> Uuid,
        page_index -> Int4,
        text -> Text,
        revision -> Int4,
        scene -> Text,
        scene_source_text -> Text,
        image_key -> Nullable<Text>,
        image_status -> Text,
        is_next_illustration_free -> Bool,
        regen_count -> Int4,
    }
}

diesel::table! {
    story_translations (story_id) {
        story_id -> Uuid,
        language -> Text,
        status -> Text,
        failure_reason -> Nullable<Text>,
        deadline_at -> Timestamptz,
    }
}

diesel::table! {
    translated_passages (id) {
        id -> Uuid,
        story_id -> Uuid,
        page_id -> Nullable<Uuid>,
        text -> Text,
        source_text -> Text,
        is_edited -> Bool,
        revision -> Int4,
    }
}

diesel::table! {
    users (id) {
        id -> Uuid,
        email -> Text,
        language -> Text,
        created_at -> Timestamptz,
    }
}

diesel::joinable!(children -> users (user_id));
diesel::joinable!(consents -> users (user_id));
diesel::joinable!(essay_collection_chapters -> essay_collections (collection_id));
diesel::joinable!(essay_collection_chapters -> essays (essay_id));
diesel::joinable!(essay_collections -> files (pdf_key));
diesel::joinable!(essay_collections -> users (user_id));
diesel::joinable!(essay_sections -> essays (essay_id));
diesel::joinable!(essay_versions -> essays (essay_id));
diesel::joinable!(essays -> files (pdf_key));
diesel::joinable!(essays -> users (user_id));
diesel::joinable!(files -> users (user_id));
diesel::joinable!(guardian_challenges -> users (user_id));
diesel::joinable!(identities -> users (user_id));
diesel::joinable!(likeness_photos -> children (child_id));
diesel::joinable!(likeness_photos -> files (storage_key));
diesel::joinable!(likeness_photos -> users (user_id));
diesel::joinable!(memory_clips -> essays (essay_id));
diesel::joinable!(memory_clips -> files (audio_key));
diesel::joinable!(mood_entries -> children (child_id));
diesel::joinable!(mood_entries -> stories (story_id));
diesel::joinable!(narrations -> essays (essay_id));
diesel::joinable!(narrations -> files (audio_key));
diesel::joinable!(narrations -> stories (story_id));
diesel::joinable!(narrations -> users (user_id));
diesel::joinable!(oidc_grants -> users (user_id));
diesel::joinable!(reference_images -> children (child_id));
diesel::joinable!(reference_images -> files (image_key));
diesel::joinable!(reference_images -> likeness_photos (photo_id));
diesel::joinable!(sessions -> users (user_id));
diesel::joinable!(stories -> children (child_id));
diesel::joinable!(stories -> essays (essay_id));
diesel::joinable!(stories -> likeness_photos (photo_id));
diesel::joinable!(stories -> users (user_id));
diesel::joinable!(story_changes -> stories (story_id));
diesel::joinable!(story_pages -> stories (story_id));
diesel::joinable!(story_translations -> stories (story_id));
diesel::joinable!(translated_passages -> story_pages (page_id));
diesel::joinable!(translated_passages -> story_translations (story_id));

diesel::allow_tables_to_appear_in_same_query!(
    children,
    consents,
    essay_collection_chapters,
    essay_collections,
    essay_sections,
    essay_versions,
    essays,
    files,
    guardian_challenges,
    identities,
    jobs,
    likeness_photos,
    memory_clips,
    mood_entries,
    narrations,
    oidc_grants,
    oidc_requests,
    one_time_codes,
    rate_limits,
    reference_images,
    sessions,
    stories,
    story_changes,
    story_illustrations,
    story_pages,
    story_translations,
    translated_passages,
    users,
);
