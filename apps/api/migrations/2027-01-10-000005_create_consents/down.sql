DROP TABLE likeness_photos, guardian_challenges, consents;
