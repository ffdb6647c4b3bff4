CREATE TABLE places (
    region_id     bigint   NOT NULL REFERENCES regions (id) ON DELETE CASCADE,
    kind          text     NOT NULL CHECK (kind IN ('address', 'street', 'poi', 'locality')),
    name          text     NOT NULL,
    -- The stop category of the API, or the empty string.
    category      text     NOT NULL,
    street        text     NOT NULL,
    house_number  text     NOT NULL,
    postcode      text     NOT NULL,
    city          text     NOT NULL,
    district      text     NOT NULL,
    lat           float8   NOT NULL,
    lng           float8   NOT NULL,
    -- Web Mercator in radians. The projection is conformal, so <-> orders nearby places by true distance.
    position      point    NOT NULL,
    -- The normalised street name, which joins a street to its addresses.
    street_key    text     COLLATE "C" NOT NULL,
    -- The house numbers that an address covers: 12 to 14 for "12-14".
    min_number    integer,
    max_number    integer,
    -- Streets and named places only: the number of words in the name, and every spelling that finds the row.
    word_count    smallint,
    terms         tsvector
);

CREATE INDEX places_region_idx ON places (region_id);
CREATE INDEX places_position_idx ON places USING gist (position);
CREATE INDEX places_stop_idx ON places USING gist (position) WHERE category <> '';
CREATE INDEX places_address_idx ON places (street_key, min_number) WHERE kind = 'address';
-- Without fastupdate, searches straight after an import do not have to scan a pending list.
CREATE INDEX places_terms_idx ON places USING gin (terms) WITH (fastupdate = off) WHERE terms IS NOT NULL;

-- The vocabulary of places.terms, for typo correction.
CREATE TABLE place_terms (
    region_id bigint NOT NULL REFERENCES regions (id) ON DELETE CASCADE,
    term      text   COLLATE "C" NOT NULL
);

CREATE INDEX place_terms_prefix_idx ON place_terms (term);
CREATE INDEX place_terms_suffix_idx ON place_terms (char_length(term), reverse(term));
