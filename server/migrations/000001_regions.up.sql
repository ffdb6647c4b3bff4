CREATE SEQUENCE region_revisions;

CREATE TABLE regions (
    id          bigint GENERATED ALWAYS AS IDENTITY PRIMARY KEY,
    name        text        NOT NULL UNIQUE,
    -- Takes a new value with every import, which tells replicas to reload.
    revision    bigint      NOT NULL DEFAULT nextval('region_revisions'),
    format      text        NOT NULL,
    metadata    jsonb       NOT NULL,
    -- The number of rows in each in-memory table, by table name.
    row_counts  jsonb       NOT NULL,
    imported_at timestamptz NOT NULL DEFAULT now()
);

CREATE TABLE region_chunks (
    region_id   bigint  NOT NULL REFERENCES regions (id) ON DELETE CASCADE,
    table_name  text    NOT NULL,
    chunk_index integer NOT NULL,
    data        bytea   NOT NULL,
    PRIMARY KEY (region_id, table_name, chunk_index)
);

-- Chunks are already compressed.
ALTER TABLE region_chunks ALTER COLUMN data SET STORAGE EXTERNAL;
