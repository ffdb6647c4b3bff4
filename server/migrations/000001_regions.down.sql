DROP TABLE region_chunks;
DROP TABLE regions;
DROP SEQUENCE region_revisions;
