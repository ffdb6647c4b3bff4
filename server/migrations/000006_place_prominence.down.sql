ALTER TABLE places DROP COLUMN prominence;
