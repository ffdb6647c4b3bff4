-- How well known a place is, from 0 to 1. Regions that were imported earlier keep 0 until their next import.
ALTER TABLE places ADD COLUMN prominence real NOT NULL DEFAULT 0;
