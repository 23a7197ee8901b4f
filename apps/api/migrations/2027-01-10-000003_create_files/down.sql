DROP FUNCTION track_file_column, count_file_references;
DROP TABLE files;
