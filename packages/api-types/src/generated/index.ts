// Generated from apps/api/openapi.json by `npm run generate`. Do not edit.
export interface paths {
    "/auth/code": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /**
         * Mail a sign-in code
         * @description The response is the same whether or not the address has an account.
         */
        post: operations["send_sign_in_code"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/auth/oidc/token": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /** Exchange the code of a social sign-in for a session */
        post: operations["exchange_sign_in_grant"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/auth/oidc/{provider}/authorize": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /**
         * Start a social sign-in in the browser
         * @description The browser returns to `redirect_uri` with `state` and either `code` or `error`, which is
         *     `access_denied` or `sign_in_failed`.
         */
        get: operations["authorize_with_provider"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/auth/oidc/{provider}/callback": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** Receive the provider's redirect */
        get: operations["receive_provider_redirect"];
        put?: never;
        /** Receive the provider's form post */
        post: operations["receive_provider_form_post"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/auth/providers": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** List the configured social sign-in providers */
        get: operations["list_identity_providers"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/auth/sign-out": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /** End this session */
        post: operations["sign_out"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/auth/verify": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /** Exchange a sign-in code for a session, creating the account on first use */
        post: operations["verify_sign_in_code"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/children": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** List the child profiles */
        get: operations["list_children"];
        put?: never;
        /** Create a child profile */
        post: operations["create_child"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/children/{id}": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** Get a child profile */
        get: operations["get_child"];
        /** Replace a child profile */
        put: operations["update_child"];
        post?: never;
        /**
         * Delete a child profile with its stories, mood entries and photos
         * @description Needs the guardian unlock where a PIN exists.
         */
        delete: operations["delete_child"];
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/clips/{id}": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        post?: never;
        /** Delete a clip and its recording */
        delete: operations["delete_clip"];
        options?: never;
        head?: never;
        /**
         * Save a clip's transcript
         * @description This ends a pending transcription of the clip.
         */
        patch: operations["update_clip"];
        trace?: never;
    };
    "/clips/{id}/transcribe": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /**
         * Retry a failed transcription
         * @description A clip that has not failed is left as it is.
         */
        post: operations["transcribe_clip"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/essay-collections": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /**
         * Create a collection of finished essays
         * @description Repeating an `id` returns the existing collection.
         */
        post: operations["create_essay_collection"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/essay-collections/{id}": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** Get a collection with the text of its chapters */
        get: operations["get_essay_collection"];
        /** Change a collection's cover and chapters */
        put: operations["update_essay_collection"];
        post?: never;
        /**
         * Delete a collection and its PDF
         * @description The essays stay.
         */
        delete: operations["delete_essay_collection"];
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/essay-collections/{id}/pdf": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        /** Attach an uploaded PDF to a collection */
        put: operations["attach_essay_collection_pdf"];
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/essays": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /**
         * Start an essay
         * @description Repeating an `id` returns the existing essay.
         */
        post: operations["create_essay"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/essays/{id}": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** Get an essay with its clips */
        get: operations["get_essay"];
        put?: never;
        post?: never;
        /**
         * Delete an essay with its recordings, narration and PDF
         * @description An essay with recordings needs the guardian unlock if the account has a PIN.
         */
        delete: operations["delete_essay"];
        options?: never;
        head?: never;
        /**
         * Change the storyteller, topic or language
         * @description A new language transcribes the unedited clips again.
         */
        patch: operations["update_essay"];
        trace?: never;
    };
    "/essays/{id}/clip-order": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        /** Reorder an essay's clips */
        put: operations["reorder_clips"];
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/essays/{id}/clips": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /**
         * Add a recorded or typed clip
         * @description A recording is transcribed without a further request. Repeating an `id` is a success.
         */
        post: operations["create_clip"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/essays/{id}/comparison": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** Compare the current body with what was said */
        get: operations["get_essay_comparison"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/essays/{id}/duplicate": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /** Make an editable copy of a finished essay */
        post: operations["duplicate_essay"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/essays/{id}/finish": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /** Finish an essay, which makes it read-only */
        post: operations["finish_essay"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/essays/{id}/generate": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /**
         * Write the essay, retry it, or refine it again
         * @description Repeating the request while the essay is generating is a success.
         */
        post: operations["generate_essay"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/essays/{id}/pdf": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        /** Attach an uploaded PDF to a finished essay */
        put: operations["attach_essay_pdf"];
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/essays/{id}/stories": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** List the stories that retell an essay, newest first */
        get: operations["list_essay_stories"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/essays/{id}/text": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        /** Save the title and body */
        put: operations["update_essay_text"];
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/essays/{id}/versions": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** List an essay's earlier texts, newest first */
        get: operations["list_essay_versions"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/essays/{id}/versions/{versionId}/restore": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /**
         * Restore an earlier text
         * @description The text that it replaces becomes a version.
         */
        post: operations["restore_essay_version"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/events": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /**
         * Open a WebSocket that reports changed records
         * @description Offer the subprotocols `dotori` and the session token. Each message is a `RecordEvent`.
         *     After a reconnection, fetch the records again: events are not replayed.
         */
        get: operations["connect_events"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/export": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /**
         * Download every text, illustration, recording, photo and PDF as one ZIP file
         * @description Needs the guardian unlock. The length is not known in advance. On a failure the connection is
         *     closed before the end of the body.
         */
        get: operations["export_account"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/guardian": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** Get the state of verification, consent and this session's unlock */
        get: operations["get_guardian_status"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/guardian/challenge": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /** Get a multiplication question for the parental gate */
        post: operations["create_guardian_challenge"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/guardian/code": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /** Mail a code that stands in for the PIN */
        post: operations["send_guardian_code"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/guardian/consent": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        /**
         * Give or revoke consent to the use of photos
         * @description Needs the guardian unlock. Revoking deletes every photo and keeps the PIN and the illustrations.
         */
        put: operations["update_consent"];
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/guardian/lock": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /** Lock this session */
        post: operations["lock_guardian"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/guardian/pin": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        /**
         * Replace the PIN
         * @description Unlocks this session and locks all others.
         */
        put: operations["change_pin"];
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/guardian/unlock": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /** Unlock this session for 15 minutes */
        post: operations["unlock_guardian"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/guardian/verify": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /** Pass the parental gate and set the PIN */
        post: operations["verify_guardian"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/health/live": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** Check that the process is running */
        get: operations["check_liveness"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/health/ready": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** Check that the database answers and the storage directory is writable */
        get: operations["check_readiness"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/library": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** List stories, essays and essay collections, most recently changed first */
        get: operations["list_library"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/me": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** Get the signed-in account */
        get: operations["get_current_user"];
        put?: never;
        post?: never;
        /**
         * Delete the account with all its records, files and sessions
         * @description Needs the guardian unlock.
         */
        delete: operations["delete_account"];
        options?: never;
        head?: never;
        /** Change the account's language, in which it gets mail and exports */
        patch: operations["update_current_user"];
        trace?: never;
    };
    "/media/{key}": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** Download a file */
        get: operations["download_media"];
        /**
         * Upload a photo, recording or PDF
         * @description The type is taken from the content. Repeating the upload is a success. A file that no record names
         *     within 24 hours is deleted.
         */
        put: operations["upload_media"];
        post?: never;
        /** Delete an upload that no record names */
        delete: operations["delete_media"];
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/moods": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /**
         * List the mood entries of a period
         * @description Needs guardian verification and the unlock.
         */
        get: operations["list_mood_entries"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/photos": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** List the likeness photos */
        get: operations["list_photos"];
        put?: never;
        /**
         * Save an uploaded image as a likeness photo
         * @description Needs photo consent.
         */
        post: operations["create_photo"];
        /** Delete every photo and the reference images drawn from them */
        delete: operations["delete_all_photos"];
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/photos/{id}": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        post?: never;
        /** Delete a photo and the reference images drawn from it */
        delete: operations["delete_photo"];
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/stories": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /**
         * Create a story and start to generate it
         * @description If the text queue is too long, the story is kept as a draft and the answer is `generation_busy`.
         */
        post: operations["create_story"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/stories/{id}": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** Get a story with its published pages */
        get: operations["get_story"];
        put?: never;
        post?: never;
        /**
         * Delete a story and its files
         * @description A finished story needs the guardian's unlock where a PIN exists. The mood entry stays.
         */
        delete: operations["delete_story"];
        options?: never;
        head?: never;
        /** Edit the title, the dedication or the translated title */
        patch: operations["update_story"];
        trace?: never;
    };
    "/stories/{id}/changes/{changeId}": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        post?: never;
        /** Undo, cancel or dismiss an AI change */
        delete: operations["undo_story_change"];
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/stories/{id}/continue": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /**
         * Continue a story with an idea
         * @description Adds up to two pages. In a book of 10 pages it rewrites the last one.
         */
        post: operations["continue_story"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/stories/{id}/duplicate": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /** Copy a story into a draft */
        post: operations["duplicate_story"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/stories/{id}/finish": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /** Make a story read-only */
        post: operations["finish_story"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/stories/{id}/pages/{index}": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        /** Replace a page's text */
        put: operations["update_story_page"];
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/stories/{id}/pages/{index}/image": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        /** Select a version of a page's illustration */
        put: operations["select_illustration"];
        /**
         * Draw a page's illustration again
         * @description Does nothing while the illustration is pending. Only a successful redraw counts toward the limit.
         */
        post: operations["regenerate_illustration"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/stories/{id}/pages/{index}/rewrite": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /** Rewrite a page from an instruction */
        post: operations["rewrite_story_page"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/stories/{id}/pages/{index}/translation": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        /** Replace a page's translation */
        put: operations["update_page_translation"];
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/stories/{id}/pdf": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        /** Attach an uploaded PDF to a finished story */
        put: operations["attach_story_pdf"];
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/stories/{id}/reopen": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /** Make a duplicated draft editable */
        post: operations["reopen_story"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/stories/{id}/retry": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /** Generate the missing pages of a failed story or a deferred draft */
        post: operations["retry_story"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/stories/{id}/translation": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /** Add a second language, or translate what is missing or outdated in it */
        post: operations["translate_story"];
        /** Remove the second language */
        delete: operations["delete_story_translation"];
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/tts": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /** Read a text aloud */
        post: operations["narrate_text"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/voices": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /**
         * List the narration voices
         * @description The first voice of a language is its default. The list is empty without a speech server.
         */
        get: operations["list_voices"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
}
export type webhooks = Record<string, never>;
export interface components {
    schemas: {
        /** @description An AI change that is being written or has failed. */
        ActiveStoryChange: {
            failureReason: components["schemas"]["StoryFailureReason"] | null;
            /** Format: uuid */
            id: string;
            instruction: string;
            kind: components["schemas"]["StoryChangeKind"];
            /** Format: int32 */
            pageIndex: number;
            status: components["schemas"]["ActiveStoryChangeStatus"];
        };
        /** @enum {string} */
        ActiveStoryChangeStatus: "pending" | "failed";
        /** @description Draws the child's avatar and describes the child to the illustrator. */
        Appearance: {
            hairColor: components["schemas"]["HairColor"];
            hairStyle: components["schemas"]["HairStyle"];
            hasGlasses: boolean;
            skinTone: components["schemas"]["SkinTone"];
        };
        /** @enum {string} */
        ArtStyle: "gouache" | "watercolor" | "crayon" | "paper_cut";
        /**
         * Format: binary
         * @description Raw bytes in a request or response.
         */
        Binary: string;
        Child: {
            /** Format: int32 */
            age: number;
            appearance: components["schemas"]["Appearance"] | null;
            companions: components["schemas"]["Companion"][];
            /** Format: date-time */
            createdAt: string;
            gender: components["schemas"]["Gender"];
            /** Format: uuid */
            id: string;
            interests: string[];
            name: string;
        };
        ChildInput: {
            /** Format: int32 */
            age: number;
            appearance?: components["schemas"]["Appearance"] | null;
            companions?: components["schemas"]["Companion"][];
            gender: components["schemas"]["Gender"];
            /**
             * Format: uuid
             * @description Makes a create safe to repeat. Ignored by an update.
             */
            id?: string;
            interests: components["schemas"]["Text"][];
            name: components["schemas"]["Text"];
        };
        ClipOrder: {
            /** @description Unknown ids are ignored. Clips that are not listed follow in their present order. */
            clipIds: string[];
        };
        ClipUpdate: {
            /** Format: int32 */
            baseRevision: number;
            transcript: components["schemas"]["Text"];
        };
        CodeSent: {
            /** Format: int64 */
            resendAfterSeconds: number;
        };
        /** @description A friend, pet or toy that can join the child's stories. */
        Companion: {
            description: string;
            kind: components["schemas"]["CompanionKind"];
            name: string;
        };
        /** @enum {string} */
        CompanionKind: "friend" | "pet" | "toy";
        ComparisonParagraph: {
            sentences: components["schemas"]["ComparisonSentence"][];
        };
        ComparisonSegment: {
            kind: components["schemas"]["SegmentKind"];
            text: string;
        };
        ComparisonSentence: {
            /**
             * Format: uuid
             * @description Null when the clip has been deleted.
             */
            clipId: string | null;
            /** @description Segments include their spacing, so they and the sentences concatenate. */
            segments: components["schemas"]["ComparisonSegment"][];
        };
        ConsentUpdate: {
            photoConsent: boolean;
        };
        ErrorBody: {
            code: components["schemas"]["ErrorCode"];
            /** @description The path of the invalid field, such as `companions[0].name`. */
            field?: string;
            /**
             * Format: int64
             * @description The bound that the request crossed.
             */
            limit?: number;
            /** @description Technical English, not for display. */
            message: string;
            /** Format: int32 */
            retryAfterSeconds?: number;
        };
        /**
         * @description What went wrong, for the client to translate.
         * @enum {string}
         */
        ErrorCode: "invalid_request" | "payload_too_large" | "not_found" | "edit_conflict" | "invalid_state" | "rate_limited" | "unauthorized" | "invalid_code" | "code_expired" | "sign_in_failed" | "wrong_answer" | "challenge_expired" | "guardian_too_young" | "pin_already_set" | "wrong_pin" | "pin_locked" | "pin_reset_required" | "verification_required" | "consent_required" | "unlock_required" | "invalid_media" | "unsupported_media_type" | "image_too_large" | "face_count_invalid" | "media_not_found" | "media_in_use" | "child_limit_reached" | "storage_limit_reached" | "daily_limit_reached" | "too_many_generations" | "regeneration_limit_reached" | "generation_busy" | "transcript_too_short" | "transcript_too_long" | "transcription_pending" | "audio_empty" | "audio_unreadable" | "audio_too_long" | "too_many_clips" | "speech_unavailable" | "job_cancelled" | "internal_error" | "service_unavailable" | "mail_unavailable" | "storage_unavailable";
        Essay: {
            /** @description Paragraphs are separated by an empty line. */
            body: string;
            clips: components["schemas"]["MemoryClip"][];
            /** Format: date-time */
            createdAt: string;
            failureReason: components["schemas"]["EssayFailureReason"] | null;
            /** @description Whether the transcripts differ from those that the body was refined from. */
            hasTranscriptChanges: boolean;
            /** Format: uuid */
            id: string;
            language: components["schemas"]["Language"];
            pdfKey: components["schemas"]["MediaKey"] | null;
            progress: components["schemas"]["EssayProgress"] | null;
            /**
             * Format: int32
             * @description Rises when the title or the body changes.
             */
            revision: number;
            status: components["schemas"]["EssayStatus"];
            storytellerName: string;
            /** @description Empty until the essay is first written. */
            title: string;
            topic: string | null;
            transcriptWordCount: number;
            /** Format: date-time */
            updatedAt: string;
        };
        EssayCollection: {
            chapters: components["schemas"]["EssayCollectionChapter"][];
            /** Format: date-time */
            createdAt: string;
            dedication: string;
            /** Format: uuid */
            id: string;
            /** @description Of the cover and the table of contents. Each chapter has its own. */
            language: components["schemas"]["Language"];
            pdfKey: components["schemas"]["MediaKey"] | null;
            /** Format: int32 */
            revision: number;
            storytellerName: string;
            title: string;
            /** Format: date-time */
            updatedAt: string;
        };
        EssayCollectionChapter: {
            body: string;
            /** Format: uuid */
            essayId: string;
            language: components["schemas"]["Language"];
            storytellerName: string;
            title: string;
            topic: string | null;
        };
        EssayCollectionPdf: {
            /**
             * Format: int32
             * @description The revision that the PDF was printed from.
             */
            baseRevision: number;
            pdfKey: components["schemas"]["MediaKey"];
        };
        EssayCollectionUpdate: {
            /** Format: int32 */
            baseRevision: number;
            dedication: components["schemas"]["Text"];
            essayIds: string[];
            language: components["schemas"]["Language"];
            storytellerName: components["schemas"]["Text"];
            title: components["schemas"]["Text"];
        };
        EssayComparison: {
            paragraphs: components["schemas"]["ComparisonParagraph"][];
            /**
             * Format: double
             * @description The share of the body's words that occur in their source sentence, from 0 to 1.
             */
            sourceOverlapRatio: number;
        };
        EssayDuplicateRequest: {
            /**
             * Format: uuid
             * @description The id of the copy.
             */
            id?: string | null;
        };
        /** @enum {string} */
        EssayFailureReason: "timeout" | "inference_unavailable" | "invalid_output" | "unsafe_content" | "safety_unavailable";
        EssayFinishRequest: {
            /** Format: int32 */
            baseRevision: number;
        };
        EssayGenerateRequest: {
            /** @description Leaves out clips that are still being transcribed, instead of refusing the request. */
            excludePendingClips?: boolean;
        };
        EssayPdf: {
            pdfKey: components["schemas"]["MediaKey"];
        };
        EssayProgress: {
            /** Format: int64 */
            completedSectionCount: number;
            /** Format: int64 */
            sectionCount: number;
        };
        /** @enum {string} */
        EssayStatus: "recording" | "generating" | "ready" | "failed" | "finished";
        EssayTextUpdate: {
            /** Format: int32 */
            baseRevision: number;
            body: components["schemas"]["Text"];
            title: components["schemas"]["Text"];
        };
        EssayUpdate: {
            language?: components["schemas"]["Language"] | null;
            storytellerName?: components["schemas"]["Text"] | null;
            topic?: components["schemas"]["Text"] | null;
        };
        EssayVersion: {
            body: string;
            /**
             * Format: date-time
             * @description When this text was replaced.
             */
            createdAt: string;
            /** Format: uuid */
            id: string;
            /** @description Whether the user had changed this text. */
            isEdited: boolean;
            title: string;
        };
        EssayVersionList: {
            items: components["schemas"]["EssayVersion"][];
        };
        /** @enum {string} */
        Gender: "girl" | "boy" | "unspecified";
        GrantExchange: {
            code: string;
            codeVerifier: string;
        };
        GuardianChallenge: {
            /** Format: uuid */
            id: string;
            /** Format: int32 */
            multiplicand: number;
            /** Format: int32 */
            multiplier: number;
        };
        GuardianStatus: {
            hasPhotoConsent: boolean;
            /** @description Whether the account has passed verification, and so has a PIN. */
            isVerified: boolean;
            /** Format: date-time */
            revokedAt: string | null;
            /**
             * Format: date-time
             * @description When this session locks again, or null while it is locked.
             */
            unlockedUntil: string | null;
            /** Format: date-time */
            verifiedAt: string | null;
        };
        GuardianVerification: {
            /** Format: int64 */
            answer: number;
            /** Format: int32 */
            birthYear: number;
            /** Format: uuid */
            challengeId: string;
            photoConsent: boolean;
            pin: string;
        };
        /** @enum {string} */
        HairColor: "black" | "brown" | "blond" | "red";
        /** @enum {string} */
        HairStyle: "short" | "bob" | "long" | "pigtails" | "curly";
        /** @enum {string} */
        IdentityProvider: "google" | "apple";
        IdentityProviders: {
            providers: components["schemas"]["IdentityProvider"][];
        };
        Illustration: {
            imageKey: components["schemas"]["MediaKey"];
            thumbnailKey: components["schemas"]["MediaKey"];
        };
        IllustrationSelection: {
            imageKey: components["schemas"]["MediaKey"];
        };
        /** @enum {string} */
        ImageStatus: "pending" | "ready" | "failed";
        /**
         * @description An ISO 639-1 code. `zh` is Simplified Chinese.
         * @enum {string}
         */
        Language: "ko" | "en" | "zh" | "ja";
        LibraryItem: {
            /** Format: uuid */
            childId: string | null;
            coverKey: components["schemas"]["MediaKey"] | null;
            /** Format: uuid */
            id: string;
            language: components["schemas"]["Language"];
            pdfKey: components["schemas"]["MediaKey"] | null;
            /** @description The child of a story, or the storyteller. */
            personName: string;
            status: components["schemas"]["LibraryItemStatus"];
            /** @description Empty until the record is written. */
            title: string;
            type: components["schemas"]["LibraryItemType"];
            /** Format: date-time */
            updatedAt: string;
        };
        /**
         * @description The status of a story or an essay. An essay collection is always `finished`.
         * @enum {string}
         */
        LibraryItemStatus: "draft" | "recording" | "generating" | "ready" | "failed" | "finished";
        /** @enum {string} */
        LibraryItemType: "story" | "essay" | "essay_collection";
        LibraryPage: {
            items: components["schemas"]["LibraryItem"][];
            /** @description Null on the last page. */
            nextCursor: string | null;
        };
        /**
         * @description A file's name, `<uuid>.<extension>`, which is always safe to use as one path segment.
         * @example 0b9c1c0e-6f55-4c5e-9d0b-3a4f6f1f8e21.jpg
         */
        MediaKey: string;
        MediaUpload: {
            /** Format: binary */
            file: string;
        };
        MemoryClip: {
            audioKey: components["schemas"]["MediaKey"] | null;
            /** Format: date-time */
            createdAt: string;
            /** Format: int32 */
            durationSec: number;
            /** Format: uuid */
            essayId: string;
            failureReason: components["schemas"]["TranscriptFailureReason"] | null;
            /** @description None or two. They arrive shortly after the transcript. */
            followUpQuestions: string[];
            /** Format: uuid */
            id: string;
            /** @description Whether the user typed or changed the transcript. A transcription never replaces it then. */
            isTranscriptEdited: boolean;
            /** @description The question that the clip answers. */
            question: string | null;
            /**
             * Format: int32
             * @description Rises when the user changes the transcript.
             */
            revision: number;
            transcript: string;
            transcriptStatus: components["schemas"]["TranscriptStatus"];
            /** Format: int32 */
            wordCount: number;
        };
        /** @enum {string} */
        Mood: "happy" | "calm" | "sad" | "angry" | "excited" | "scared";
        MoodEntry: {
            /** Format: uuid */
            childId: string;
            /**
             * Format: date
             * @description The device's local date when the story was requested.
             */
            date: string;
            /** Format: uuid */
            id: string;
            mood: components["schemas"]["Mood"];
            story: components["schemas"]["MoodStory"] | null;
        };
        MoodStory: {
            coverKey: components["schemas"]["MediaKey"] | null;
            /** Format: uuid */
            id: string;
            language: components["schemas"]["Language"];
            title: string;
        };
        /** @description With neither `storyId` nor `essayId`, the audio is cached for all accounts. */
        NarrationRequest: {
            /** Format: uuid */
            essayId?: string | null;
            language: components["schemas"]["Language"];
            /** Format: uuid */
            storyId?: string | null;
            text: components["schemas"]["Text"];
            /** @description An unknown voice is replaced by the language's default. */
            voice?: string | null;
        };
        /** @description Has either `audioKey` or `transcript`. */
        NewClip: {
            audioKey?: components["schemas"]["MediaKey"] | null;
            /** Format: uuid */
            id?: string | null;
            question?: components["schemas"]["Text"] | null;
            transcript?: components["schemas"]["Text"] | null;
        };
        NewEssay: {
            /** Format: uuid */
            id?: string | null;
            language: components["schemas"]["Language"];
            storytellerName: components["schemas"]["Text"];
            topic?: components["schemas"]["Text"] | null;
        };
        NewEssayCollection: {
            dedication: components["schemas"]["Text"];
            /** @description Finished essays, in the order of their chapters. */
            essayIds: string[];
            /** Format: uuid */
            id?: string | null;
            language: components["schemas"]["Language"];
            storytellerName: components["schemas"]["Text"];
            title: components["schemas"]["Text"];
        };
        NewStory: {
            artStyle: components["schemas"]["ArtStyle"];
            /** Format: uuid */
            childId: string;
            /** @description The child's companions who take part. */
            companionNames?: components["schemas"]["Text"][];
            /**
             * Format: uuid
             * @description The essay whose memory the story retells.
             */
            essayId?: string | null;
            /** Format: uuid */
            id?: string | null;
            idea?: components["schemas"]["Text"] | null;
            language: components["schemas"]["Language"];
            /**
             * Format: date
             * @description Today's date on the device, for the mood entry.
             */
            localDate: string;
            mood: components["schemas"]["Mood"];
            /** @description The account's other children who take part. */
            otherChildIds?: string[];
            /** Format: uuid */
            photoId?: string | null;
        };
        NewStoryCopy: {
            /**
             * Format: uuid
             * @description The id of the copy.
             */
            id?: string | null;
        };
        PageTranslation: {
            isEdited: boolean;
            /** @description Whether the page's text has changed since it was translated. */
            isOutdated: boolean;
            /** Format: int32 */
            revision: number;
            text: string;
        };
        Photo: {
            /**
             * Format: uuid
             * @description Null for a parent's photo, which serves every child.
             */
            childId: string | null;
            /** Format: date-time */
            createdAt: string;
            /** Format: int32 */
            faceCount: number;
            /** Format: uuid */
            id: string;
            storageKey: components["schemas"]["MediaKey"];
            subject: components["schemas"]["PhotoSubject"];
        };
        PhotoInput: {
            /**
             * Format: uuid
             * @description Required for a child's photo and ignored for a parent's.
             */
            childId?: string | null;
            /**
             * Format: int32
             * @description As counted on the device.
             */
            faceCount: number;
            /**
             * Format: uuid
             * @description Makes the request safe to repeat.
             */
            id?: string;
            /** @description The key of an image uploaded with `PUT /media/{key}`. */
            storageKey: components["schemas"]["MediaKey"];
            subject: components["schemas"]["PhotoSubject"];
        };
        /** @enum {string} */
        PhotoSubject: "child" | "parent";
        /** @description Exactly one of `currentPin` and `code`. */
        PinChange: {
            code?: string;
            currentPin?: string;
            newPin: string;
        };
        ProviderCallback: {
            /** @description Absent when the user has declined. */
            code?: string | null;
            state: string;
        };
        /** @description A WebSocket message: this record has changed and should be fetched again. */
        RecordEvent: {
            /** Format: uuid */
            id: string;
            kind: components["schemas"]["RecordKind"];
        };
        /** @enum {string} */
        RecordKind: "story" | "essay";
        /** @enum {string} */
        SegmentKind: "unchanged" | "added" | "removed";
        Session: {
            /** @description Send it as `Authorization: Bearer <token>`. */
            token: string;
            user: components["schemas"]["User"];
        };
        SignInCodeRequest: {
            email: string;
            /** @description The language of the mail. */
            language: components["schemas"]["Language"];
        };
        SignInRequest: {
            code: string;
            email: string;
            /** @description The language of the account, if this sign-in creates it. */
            language: components["schemas"]["Language"];
        };
        /** @enum {string} */
        SkinTone: "light" | "fair" | "medium" | "tan" | "dark";
        Story: {
            activeChange: components["schemas"]["ActiveStoryChange"] | null;
            artStyle: components["schemas"]["ArtStyle"];
            /** Format: uuid */
            childId: string;
            /** @description The name that the story was written with. */
            childName: string;
            /** Format: date-time */
            createdAt: string;
            dedication: string;
            /**
             * Format: uuid
             * @description The essay that the story retells, for as long as that essay exists.
             */
            essayId: string | null;
            failureReason: components["schemas"]["StoryFailureReason"] | null;
            /** Format: uuid */
            id: string;
            idea: string;
            language: components["schemas"]["Language"];
            mood: components["schemas"]["Mood"];
            /** @description Includes the pages that are still to be written. */
            pageCount: number;
            pages: components["schemas"]["StoryPage"][];
            pdfKey: components["schemas"]["MediaKey"] | null;
            /** Format: uuid */
            photoId: string | null;
            /**
             * Format: int32
             * @description Rises with each edit of the title, the dedication or the translated title.
             */
            revision: number;
            status: components["schemas"]["StoryStatus"];
            /** @description Whose memory the story retells. */
            storytellerName: string | null;
            /** @description Empty until the first page is published. */
            title: string;
            translation: components["schemas"]["StoryTranslation"] | null;
            undoableChange: components["schemas"]["UndoableStoryChange"] | null;
            /** Format: date-time */
            updatedAt: string;
        };
        /** @enum {string} */
        StoryChangeKind: "continue" | "rewrite";
        StoryChangeRequest: {
            /**
             * Format: uuid
             * @description Repeating the id of a pending or applied change does nothing.
             */
            id?: string | null;
            instruction: components["schemas"]["Text"];
        };
        StoryEdit: {
            /** Format: int32 */
            baseRevision: number;
            dedication?: components["schemas"]["Text"] | null;
            title?: components["schemas"]["Text"] | null;
            translatedTitle?: components["schemas"]["Text"] | null;
        };
        /**
         * @description Why a story, an AI change or a translation failed.
         * @enum {string}
         */
        StoryFailureReason: "timeout" | "model_unavailable" | "model_refused" | "invalid_output" | "unsafe_content" | "safety_unavailable" | "edit_conflict" | "internal";
        StoryPage: {
            /** @description Every version, oldest first. */
            illustrations: components["schemas"]["Illustration"][];
            imageKey: components["schemas"]["MediaKey"] | null;
            imageStatus: components["schemas"]["ImageStatus"];
            /**
             * Format: int32
             * @description Starts at 0.
             */
            index: number;
            /** Format: int32 */
            regenCount: number;
            /** Format: int32 */
            revision: number;
            text: string;
            thumbnailKey: components["schemas"]["MediaKey"] | null;
            translation: components["schemas"]["PageTranslation"] | null;
            wordCount: number;
        };
        StoryPageEdit: {
            /** Format: int32 */
            baseRevision: number;
            text: components["schemas"]["Text"];
        };
        StoryPdf: {
            pdfKey: components["schemas"]["MediaKey"];
        };
        /** @enum {string} */
        StoryStatus: "draft" | "generating" | "ready" | "failed" | "finished";
        StorySummary: {
            /** Format: uuid */
            id: string;
            status: components["schemas"]["StoryStatus"];
            thumbnailKey: components["schemas"]["MediaKey"] | null;
            title: string;
        };
        StorySummaryList: {
            items: components["schemas"]["StorySummary"][];
        };
        StoryTranslation: {
            failureReason: components["schemas"]["StoryFailureReason"] | null;
            isTitleOutdated: boolean;
            language: components["schemas"]["Language"];
            status: components["schemas"]["TranslationStatus"];
            /** @description Empty until it is translated. */
            title: string;
        };
        StoryTranslationRequest: {
            language: components["schemas"]["Language"];
            /** @description Whether outdated passages that the family has edited are translated again. */
            replaceEdited?: boolean;
        };
        /**
         * @description Text without NUL characters. The server trims it and converts it to NFC, and then measures its
         *     length in code points.
         */
        Text: string;
        /** @enum {string} */
        TranscriptFailureReason: "no_speech" | "timeout" | "inference_unavailable" | "audio_unreadable";
        /** @enum {string} */
        TranscriptStatus: "pending" | "ready" | "failed";
        /** @enum {string} */
        TranslationStatus: "pending" | "ready" | "failed";
        /** @description The latest applied AI change. */
        UndoableStoryChange: {
            /** Format: uuid */
            id: string;
            /** @description Whether undoing the change would discard later edits of its pages. */
            isEditedSince: boolean;
            kind: components["schemas"]["StoryChangeKind"];
            /** Format: int32 */
            pageIndex: number;
        };
        /** @description Exactly one of `pin` and `code`. */
        UnlockRequest: {
            code?: string;
            pin?: string;
        };
        UploadedMedia: {
            contentType: string;
            key: components["schemas"]["MediaKey"];
            /** Format: int64 */
            sizeBytes: number;
        };
        User: {
            /** Format: date-time */
            createdAt: string;
            email: string;
            /** Format: uuid */
            id: string;
            language: components["schemas"]["Language"];
        };
        UserUpdate: {
            language: components["schemas"]["Language"];
        };
        Voice: {
            /** @description The speech server's name for the voice. */
            id: string;
            language: components["schemas"]["Language"];
        };
        VoiceList: {
            items: components["schemas"]["Voice"][];
        };
    };
    responses: never;
    parameters: never;
    requestBodies: never;
    headers: never;
    pathItems: never;
}
export type $defs = Record<string, never>;
export interface operations {
    send_sign_in_code: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["SignInCodeRequest"];
            };
        };
        responses: {
            /** @description The code was sent */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["CodeSent"];
                };
            };
            /** @description The request failed */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorBody"];
                };
            };
        };
    };
    exchange_sign_in_grant: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["GrantExchange"];
            };
        };
        responses: {
            /** @description Signed in */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Session"];
                };
            };
            /** @description The request failed */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorBody"];
                };
            };
        };
    };
    authorize_with_provider: {
        parameters: {
            query: {
                redirect_uri: string;
                state: string;
                code_challenge: string;
                /** @description Must be `S256`. */
                code_challenge_method: string;
                /** @description The language of the account, if this sign-in creates it. */
                language?: components["schemas"]["Language"];
            };
            header?: never;
            path: {
                provider: components["schemas"]["IdentityProvider"];
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description To the provider */
            303: {
                headers: {
                    [name: string]: unknown;
                };
                content?: never;
            };
            /** @description The request failed */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorBody"];
                };
            };
        };
    };
    receive_provider_redirect: {
        parameters: {
            query: {
                state: string;
                /** @description Absent when the user has declined. */
                code?: string;
            };
            header?: never;
            path: {
                provider: components["schemas"]["IdentityProvider"];
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description To the app */
            303: {
                headers: {
                    [name: string]: unknown;
                };
                content?: never;
            };
            /** @description The request failed */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorBody"];
                };
            };
        };
    };
    receive_provider_form_post: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                provider: components["schemas"]["IdentityProvider"];
            };
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/x-www-form-urlencoded": components["schemas"]["ProviderCallback"];
            };
        };
        responses: {
            /** @description To the app */
            303: {
                headers: {
                    [name: string]: unknown;
                };
                content?: never;
            };
            /** @description The request failed */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorBody"];
                };
            };
        };
    };
    list_identity_providers: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description The providers */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["IdentityProviders"];
                };
            };
            /** @description The request failed */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorBody"];
                };
            };
        };
    };
    sign_out: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Signed out */
            204: {
                headers: {
                    [name: string]: unknown;
                };
                content?: never;
            };
            /** @description The request failed */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorBody"];
                };
            };
        };
    };
    verify_sign_in_code: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["SignInRequest"];
            };
        };
        responses: {
            /** @description Signed in */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Session"];
                };
            };
            /** @description The request failed */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorBody"];
                };
            };
        };
    };
    list_children: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Oldest first */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Child"][];
                };
            };
            /** @description The request failed */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorBody"];
                };
            };
        };
    };
    create_child: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["ChildInput"];
            };
        };
        responses: {
            /** @description The profile */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Child"];
                };
            };
            /** @description The request failed */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorBody"];
                };
            };
        };
    };
    get_child: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                id: string;
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description The profile */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Child"];
                };
            };
            /** @description The request failed */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorBody"];
                };
            };
        };
    };
    update_child: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                id: string;
            };
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["ChildInput"];
            };
        };
        responses: {
            /** @description The profile */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Child"];
                };
            };
            /** @description The request failed */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorBody"];
                };
            };
        };
    };
    delete_child: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                id: string;
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Deleted */
            204: {
                headers: {
                    [name: string]: unknown;
                };
                content?: never;
            };
            /** @description The request failed */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorBody"];
                };
            };
        };
    };
    delete_clip: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                id: string;
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description The essay */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Essay"];
                };
            };
            /** @description The request failed */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorBody"];
                };
            };
        };
    };
    update_clip: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                id: string;
            };
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["ClipUpdate"];
            };
        };
        responses: {
            /** @description The essay */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Essay"];
                };
            };
            /** @description The request failed */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorBody"];
                };
            };
        };
    };
    transcribe_clip: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                id: string;
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description The essay */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Essay"];
                };
            };
            /** @description The request failed */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorBody"];
                };
            };
        };
    };
    create_essay_collection: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["NewEssayCollection"];
            };
        };
        responses: {
            /** @description The collection */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["EssayCollection"];
                };
            };
            /** @description The request failed */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorBody"];
                };
            };
        };
    };
    get_essay_collection: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                id: string;
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description The collection */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["EssayCollection"];
                };
            };
            /** @description The request failed */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorBody"];
                };
            };
        };
    };
    update_essay_collection: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                id: string;
            };
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["EssayCollectionUpdate"];
            };
        };
        responses: {
            /** @description The collection */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["EssayCollection"];
                };
            };
            /** @description The request failed */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorBody"];
                };
            };
        };
    };
    delete_essay_collection: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                id: string;
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Deleted */
            204: {
                headers: {
                    [name: string]: unknown;
                };
                content?: never;
            };
            /** @description The request failed */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorBody"];
                };
            };
        };
    };
    attach_essay_collection_pdf: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                id: string;
            };
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["EssayCollectionPdf"];
            };
        };
        responses: {
            /** @description The collection */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["EssayCollection"];
                };
            };
            /** @description The request failed */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorBody"];
                };
            };
        };
    };
    create_essay: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["NewEssay"];
            };
        };
        responses: {
            /** @description The essay */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Essay"];
                };
            };
            /** @description The request failed */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorBody"];
                };
            };
        };
    };
    get_essay: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                id: string;
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description The essay */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Essay"];
                };
            };
            /** @description The request failed */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorBody"];
                };
            };
        };
    };
    delete_essay: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                id: string;
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Deleted */
            204: {
                headers: {
                    [name: string]: unknown;
                };
                content?: never;
            };
            /** @description The request failed */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorBody"];
                };
            };
        };
    };
    update_essay: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                id: string;
            };
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["EssayUpdate"];
            };
        };
        responses: {
            /** @description The essay */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Essay"];
                };
            };
            /** @description The request failed */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorBody"];
                };
            };
        };
    };
    reorder_clips: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                id: string;
            };
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["ClipOrder"];
            };
        };
        responses: {
            /** @description The essay */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Essay"];
                };
            };
            /** @description The request failed */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorBody"];
                };
            };
        };
    };
    create_clip: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                id: string;
            };
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["NewClip"];
            };
        };
        responses: {
            /** @description The essay */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Essay"];
                };
            };
            /** @description The request failed */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorBody"];
                };
            };
        };
    };
    get_essay_comparison: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                id: string;
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description The comparison */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["EssayComparison"];
                };
            };
            /** @description The request failed */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorBody"];
                };
            };
        };
    };
    duplicate_essay: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                id: string;
            };
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["EssayDuplicateRequest"];
            };
        };
        responses: {
            /** @description The copy */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Essay"];
                };
            };
            /** @description The request failed */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorBody"];
                };
            };
        };
    };
    finish_essay: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                id: string;
            };
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["EssayFinishRequest"];
            };
        };
        responses: {
            /** @description The essay */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Essay"];
                };
            };
            /** @description The request failed */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorBody"];
                };
            };
        };
    };
    generate_essay: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                id: string;
            };
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["EssayGenerateRequest"];
            };
        };
        responses: {
            /** @description The essay */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Essay"];
                };
            };
            /** @description The request failed */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorBody"];
                };
            };
        };
    };
    attach_essay_pdf: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                id: string;
            };
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["EssayPdf"];
            };
        };
        responses: {
            /** @description The essay */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Essay"];
                };
            };
            /** @description The request failed */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorBody"];
                };
            };
        };
    };
    list_essay_stories: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                id: string;
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["StorySummaryList"];
                };
            };
            /** @description The request failed */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorBody"];
                };
            };
        };
    };
    update_essay_text: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                id: string;
            };
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["EssayTextUpdate"];
            };
        };
        responses: {
            /** @description The essay */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Essay"];
                };
            };
            /** @description The request failed */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorBody"];
                };
            };
        };
    };
    list_essay_versions: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                id: string;
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description The versions */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["EssayVersionList"];
                };
            };
            /** @description The request failed */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorBody"];
                };
            };
        };
    };
    restore_essay_version: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                id: string;
                versionId: string;
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description The essay */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Essay"];
                };
            };
            /** @description The request failed */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorBody"];
                };
            };
        };
    };
    connect_events: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Switching protocols */
            101: {
                headers: {
                    [name: string]: unknown;
                };
                content?: never;
            };
            /** @description The request failed */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorBody"];
                };
            };
        };
    };
    export_account: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description The archive */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/zip": components["schemas"]["Binary"];
                };
            };
            /** @description The request failed */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorBody"];
                };
            };
        };
    };
    get_guardian_status: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description The status */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["GuardianStatus"];
                };
            };
            /** @description The request failed */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorBody"];
                };
            };
        };
    };
    create_guardian_challenge: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Valid for 10 minutes and 5 attempts */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["GuardianChallenge"];
                };
            };
            /** @description The request failed */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorBody"];
                };
            };
        };
    };
    send_guardian_code: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description The code was sent */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["CodeSent"];
                };
            };
            /** @description The request failed */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorBody"];
                };
            };
        };
    };
    update_consent: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["ConsentUpdate"];
            };
        };
        responses: {
            /** @description The status */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["GuardianStatus"];
                };
            };
            /** @description The request failed */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorBody"];
                };
            };
        };
    };
    lock_guardian: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Locked */
            204: {
                headers: {
                    [name: string]: unknown;
                };
                content?: never;
            };
            /** @description The request failed */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorBody"];
                };
            };
        };
    };
    change_pin: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["PinChange"];
            };
        };
        responses: {
            /** @description Changed */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["GuardianStatus"];
                };
            };
            /** @description The request failed */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorBody"];
                };
            };
        };
    };
    unlock_guardian: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["UnlockRequest"];
            };
        };
        responses: {
            /** @description Unlocked */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["GuardianStatus"];
                };
            };
            /** @description The request failed */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorBody"];
                };
            };
        };
    };
    verify_guardian: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["GuardianVerification"];
            };
        };
        responses: {
            /** @description Verified and unlocked */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["GuardianStatus"];
                };
            };
            /** @description The request failed */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorBody"];
                };
            };
        };
    };
    check_liveness: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Running */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content?: never;
            };
            /** @description The request failed */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorBody"];
                };
            };
        };
    };
    check_readiness: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Ready */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content?: never;
            };
            /** @description The request failed */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorBody"];
                };
            };
        };
    };
    list_library: {
        parameters: {
            query?: {
                /** @description Comma-separated values of `LibraryItemType`. */
                type?: string;
                /** @description Comma-separated values of `LibraryItemStatus`. */
                status?: string;
                /** @description Part of the title. Case, character width and spaces are ignored. */
                search?: string;
                /** @description The `nextCursor` of the previous page. */
                cursor?: string;
                /** @description From 1 to 100; 30 by default. */
                limit?: number;
            };
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description One page */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["LibraryPage"];
                };
            };
            /** @description The request failed */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorBody"];
                };
            };
        };
    };
    get_current_user: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description The account */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["User"];
                };
            };
            /** @description The request failed */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorBody"];
                };
            };
        };
    };
    delete_account: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Deleted */
            204: {
                headers: {
                    [name: string]: unknown;
                };
                content?: never;
            };
            /** @description The request failed */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorBody"];
                };
            };
        };
    };
    update_current_user: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["UserUpdate"];
            };
        };
        responses: {
            /** @description The account */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["User"];
                };
            };
            /** @description The request failed */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorBody"];
                };
            };
        };
    };
    download_media: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                key: components["schemas"]["MediaKey"];
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description The content */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "*/*": components["schemas"]["Binary"];
                };
            };
            /** @description The request failed */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorBody"];
                };
            };
        };
    };
    upload_media: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                key: components["schemas"]["MediaKey"];
            };
            cookie?: never;
        };
        requestBody: {
            content: {
                "multipart/form-data": components["schemas"]["MediaUpload"];
            };
        };
        responses: {
            /** @description The stored file */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["UploadedMedia"];
                };
            };
            /** @description The request failed */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorBody"];
                };
            };
        };
    };
    delete_media: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                key: components["schemas"]["MediaKey"];
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Deleted */
            204: {
                headers: {
                    [name: string]: unknown;
                };
                content?: never;
            };
            /** @description The request failed */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorBody"];
                };
            };
        };
    };
    list_mood_entries: {
        parameters: {
            query: {
                from: string;
                /** @description Inclusive. */
                to: string;
                /** @description All children when absent. */
                childId?: string;
            };
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Oldest first */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["MoodEntry"][];
                };
            };
            /** @description The request failed */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorBody"];
                };
            };
        };
    };
    list_photos: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Newest first */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Photo"][];
                };
            };
            /** @description The request failed */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorBody"];
                };
            };
        };
    };
    create_photo: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["PhotoInput"];
            };
        };
        responses: {
            /** @description The photo */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Photo"];
                };
            };
            /** @description The request failed */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorBody"];
                };
            };
        };
    };
    delete_all_photos: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Deleted */
            204: {
                headers: {
                    [name: string]: unknown;
                };
                content?: never;
            };
            /** @description The request failed */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorBody"];
                };
            };
        };
    };
    delete_photo: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                id: string;
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Deleted */
            204: {
                headers: {
                    [name: string]: unknown;
                };
                content?: never;
            };
            /** @description The request failed */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorBody"];
                };
            };
        };
    };
    create_story: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["NewStory"];
            };
        };
        responses: {
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Story"];
                };
            };
            /** @description The request failed */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorBody"];
                };
            };
        };
    };
    get_story: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                id: string;
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Story"];
                };
            };
            /** @description The request failed */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorBody"];
                };
            };
        };
    };
    delete_story: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                id: string;
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            204: {
                headers: {
                    [name: string]: unknown;
                };
                content?: never;
            };
            /** @description The request failed */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorBody"];
                };
            };
        };
    };
    update_story: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                id: string;
            };
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["StoryEdit"];
            };
        };
        responses: {
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Story"];
                };
            };
            /** @description The request failed */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorBody"];
                };
            };
        };
    };
    undo_story_change: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                id: string;
                changeId: string;
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Story"];
                };
            };
            /** @description The request failed */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorBody"];
                };
            };
        };
    };
    continue_story: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                id: string;
            };
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["StoryChangeRequest"];
            };
        };
        responses: {
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Story"];
                };
            };
            /** @description The request failed */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorBody"];
                };
            };
        };
    };
    duplicate_story: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                id: string;
            };
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["NewStoryCopy"];
            };
        };
        responses: {
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Story"];
                };
            };
            /** @description The request failed */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorBody"];
                };
            };
        };
    };
    finish_story: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                id: string;
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Story"];
                };
            };
            /** @description The request failed */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorBody"];
                };
            };
        };
    };
    update_story_page: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                id: string;
                index: number;
            };
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["StoryPageEdit"];
            };
        };
        responses: {
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Story"];
                };
            };
            /** @description The request failed */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorBody"];
                };
            };
        };
    };
    select_illustration: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                id: string;
                index: number;
            };
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["IllustrationSelection"];
            };
        };
        responses: {
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Story"];
                };
            };
            /** @description The request failed */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorBody"];
                };
            };
        };
    };
    regenerate_illustration: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                id: string;
                index: number;
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Story"];
                };
            };
            /** @description The request failed */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorBody"];
                };
            };
        };
    };
    rewrite_story_page: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                id: string;
                index: number;
            };
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["StoryChangeRequest"];
            };
        };
        responses: {
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Story"];
                };
            };
            /** @description The request failed */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorBody"];
                };
            };
        };
    };
    update_page_translation: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                id: string;
                index: number;
            };
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["StoryPageEdit"];
            };
        };
        responses: {
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Story"];
                };
            };
            /** @description The request failed */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorBody"];
                };
            };
        };
    };
    attach_story_pdf: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                id: string;
            };
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["StoryPdf"];
            };
        };
        responses: {
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Story"];
                };
            };
            /** @description The request failed */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorBody"];
                };
            };
        };
    };
    reopen_story: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                id: string;
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Story"];
                };
            };
            /** @description The request failed */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorBody"];
                };
            };
        };
    };
    retry_story: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                id: string;
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Story"];
                };
            };
            /** @description The request failed */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorBody"];
                };
            };
        };
    };
    translate_story: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                id: string;
            };
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["StoryTranslationRequest"];
            };
        };
        responses: {
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Story"];
                };
            };
            /** @description The request failed */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorBody"];
                };
            };
        };
    };
    delete_story_translation: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                id: string;
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Story"];
                };
            };
            /** @description The request failed */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorBody"];
                };
            };
        };
    };
    narrate_text: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["NarrationRequest"];
            };
        };
        responses: {
            /** @description The audio */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "audio/wav": components["schemas"]["Binary"];
                };
            };
            /** @description The request failed */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorBody"];
                };
            };
        };
    };
    list_voices: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description The voices */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["VoiceList"];
                };
            };
            /** @description The request failed */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorBody"];
                };
            };
        };
    };
}
type FlattenedDeepRequired<T> = {
    [K in keyof T]-?: FlattenedDeepRequired<T[K] extends unknown[] | undefined | null ? Extract<T[K], unknown[]>[number] : T[K]>;
};
type ReadonlyArray<T> = [
    Exclude<T, undefined>
] extends [
    unknown[]
] ? Readonly<Exclude<T, undefined>> : Readonly<Exclude<T, undefined>[]>;
export const activeStoryChangeStatusValues: ReadonlyArray<FlattenedDeepRequired<components>["schemas"]["ActiveStoryChangeStatus"]> = ["pending", "failed"];
export const artStyleValues: ReadonlyArray<FlattenedDeepRequired<components>["schemas"]["ArtStyle"]> = ["gouache", "watercolor", "crayon", "paper_cut"];
export const companionKindValues: ReadonlyArray<FlattenedDeepRequired<components>["schemas"]["CompanionKind"]> = ["friend", "pet", "toy"];
export const errorCodeValues: ReadonlyArray<FlattenedDeepRequired<components>["schemas"]["ErrorCode"]> = ["invalid_request", "payload_too_large", "not_found", "edit_conflict", "invalid_state", "rate_limited", "unauthorized", "invalid_code", "code_expired", "sign_in_failed", "wrong_answer", "challenge_expired", "guardian_too_young", "pin_already_set", "wrong_pin", "pin_locked", "pin_reset_required", "verification_required", "consent_required", "unlock_required", "invalid_media", "unsupported_media_type", "image_too_large", "face_count_invalid", "media_not_found", "media_in_use", "child_limit_reached", "storage_limit_reached", "daily_limit_reached", "too_many_generations", "regeneration_limit_reached", "generation_busy", "transcript_too_short", "transcript_too_long", "transcription_pending", "audio_empty", "audio_unreadable", "audio_too_long", "too_many_clips", "speech_unavailable", "job_cancelled", "internal_error", "service_unavailable", "mail_unavailable", "storage_unavailable"];
export const essayFailureReasonValues: ReadonlyArray<FlattenedDeepRequired<components>["schemas"]["EssayFailureReason"]> = ["timeout", "inference_unavailable", "invalid_output", "unsafe_content", "safety_unavailable"];
export const essayStatusValues: ReadonlyArray<FlattenedDeepRequired<components>["schemas"]["EssayStatus"]> = ["recording", "generating", "ready", "failed", "finished"];
export const genderValues: ReadonlyArray<FlattenedDeepRequired<components>["schemas"]["Gender"]> = ["girl", "boy", "unspecified"];
export const hairColorValues: ReadonlyArray<FlattenedDeepRequired<components>["schemas"]["HairColor"]> = ["black", "brown", "blond", "red"];
export const hairStyleValues: ReadonlyArray<FlattenedDeepRequired<components>["schemas"]["HairStyle"]> = ["short", "bob", "long", "pigtails", "curly"];
export const identityProviderValues: ReadonlyArray<FlattenedDeepRequired<components>["schemas"]["IdentityProvider"]> = ["google", "apple"];
export const imageStatusValues: ReadonlyArray<FlattenedDeepRequired<components>["schemas"]["ImageStatus"]> = ["pending", "ready", "failed"];
export const languageValues: ReadonlyArray<FlattenedDeepRequired<components>["schemas"]["Language"]> = ["ko", "en", "zh", "ja"];
export const libraryItemStatusValues: ReadonlyArray<FlattenedDeepRequired<components>["schemas"]["LibraryItemStatus"]> = ["draft", "recording", "generating", "ready", "failed", "finished"];
export const libraryItemTypeValues: ReadonlyArray<FlattenedDeepRequired<components>["schemas"]["LibraryItemType"]> = ["story", "essay", "essay_collection"];
export const moodValues: ReadonlyArray<FlattenedDeepRequired<components>["schemas"]["Mood"]> = ["happy", "calm", "sad", "angry", "excited", "scared"];
export const photoSubjectValues: ReadonlyArray<FlattenedDeepRequired<components>["schemas"]["PhotoSubject"]> = ["child", "parent"];
export const recordKindValues: ReadonlyArray<FlattenedDeepRequired<components>["schemas"]["RecordKind"]> = ["story", "essay"];
export const segmentKindValues: ReadonlyArray<FlattenedDeepRequired<components>["schemas"]["SegmentKind"]> = ["unchanged", "added", "removed"];
export const skinToneValues: ReadonlyArray<FlattenedDeepRequired<components>["schemas"]["SkinTone"]> = ["light", "fair", "medium", "tan", "dark"];
export const storyChangeKindValues: ReadonlyArray<FlattenedDeepRequired<components>["schemas"]["StoryChangeKind"]> = ["continue", "rewrite"];
export const storyFailureReasonValues: ReadonlyArray<FlattenedDeepRequired<components>["schemas"]["StoryFailureReason"]> = ["timeout", "model_unavailable", "model_refused", "invalid_output", "unsafe_content", "safety_unavailable", "edit_conflict", "internal"];
export const storyStatusValues: ReadonlyArray<FlattenedDeepRequired<components>["schemas"]["StoryStatus"]> = ["draft", "generating", "ready", "failed", "finished"];
export const transcriptFailureReasonValues: ReadonlyArray<FlattenedDeepRequired<components>["schemas"]["TranscriptFailureReason"]> = ["no_speech", "timeout", "inference_unavailable", "audio_unreadable"];
export const transcriptStatusValues: ReadonlyArray<FlattenedDeepRequired<components>["schemas"]["TranscriptStatus"]> = ["pending", "ready", "failed"];
export const translationStatusValues: ReadonlyArray<FlattenedDeepRequired<components>["schemas"]["TranslationStatus"]> = ["pending", "ready", "failed"];

export type Schemas = components['schemas'];
export const limits = {
    "childMaxAge": 12,
    "childMinAge": 2,
    "childNameMaxLength": 30,
    "clipMaxBytes": 31457280,
    "clipMaxCount": 30,
    "clipMaxSeconds": 610,
    "clipQuestionMaxLength": 300,
    "codeLength": 6,
    "collectionMaxEssays": 50,
    "companionDescriptionMaxLength": 60,
    "companionMaxCount": 5,
    "companionNameMaxLength": 30,
    "dedicationMaxLength": 500,
    "emailMaxLength": 254,
    "essayBodyMaxLength": 200000,
    "essayMaxWords": 12000,
    "essayMinWords": 100,
    "essayTopicMaxLength": 60,
    "essayVersionMaxCount": 20,
    "guardianMaxAge": 120,
    "guardianMinAge": 18,
    "ideaMaxLength": 300,
    "illustrationMaxRegenerations": 3,
    "instructionMaxLength": 300,
    "interestMaxCount": 5,
    "interestMaxLength": 30,
    "jsonBodyMaxBytes": 1048576,
    "libraryPageMaxSize": 100,
    "moodRangeMaxDays": 366,
    "narrationMaxLength": 2000,
    "pageTextMaxLength": 2000,
    "pdfMaxBytes": 52428800,
    "photoMaxBytes": 15728640,
    "photoMaxPixels": 50000000,
    "pinLength": 4,
    "storyGuestMaxCount": 3,
    "storyPageMaxCount": 10,
    "storytellerNameMaxLength": 30,
    "titleMaxLength": 120,
    "transcriptMaxLength": 30000
} as const;
