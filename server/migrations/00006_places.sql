-- +goose Up
-- Loaded from GeoNames. id is the GeoNames id.
CREATE TABLE places (
    id           integer PRIMARY KEY,
    name         text NOT NULL,
    region       text NOT NULL,
    country_code text NOT NULL,
    time_zone    text NOT NULL,
    lat          double precision NOT NULL,
    lng          double precision NOT NULL,
    population   bigint NOT NULL,
    -- A city, town or village, as opposed to a neighborhood or a landmark.
    is_locality  boolean NOT NULL
);
CREATE INDEX ON places (lat) INCLUDE (lng) WHERE is_locality;

-- Every name of a place, in lower case and without accents. The "C" collation lets a prefix search
-- scan a range of the index. There is no foreign key, because checking it slows a load.
CREATE TABLE place_names (
    place_id   integer NOT NULL,
    name       text COLLATE "C" NOT NULL,
    is_primary boolean NOT NULL,
    population bigint NOT NULL
);
CREATE INDEX ON place_names (place_id);
CREATE INDEX ON place_names (name, population DESC);
CREATE INDEX place_names_of_large_cities ON place_names (name) INCLUDE (place_id, is_primary, population)
    WHERE population >= 100000;

-- +goose Down
DROP TABLE place_names, places;
