DROP TABLE mood_entries, children;
