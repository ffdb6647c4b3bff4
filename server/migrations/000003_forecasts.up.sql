-- The forecast cache that replicas share. A cell is a coordinate in hundredths of a degree.
CREATE TABLE forecasts (
    cell_lat   integer     NOT NULL,
    cell_lng   integer     NOT NULL,
    hours      jsonb       NOT NULL,
    fetched_at timestamptz NOT NULL,
    PRIMARY KEY (cell_lat, cell_lng)
);
