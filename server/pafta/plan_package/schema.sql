-- Plan package format 1. PRAGMA user_version holds the format version.
--
-- Geometry columns hold GeoJSON geometry in WGS 84, rounded to 7 decimals. "names" columns hold a
-- JSON object keyed by language code; "tr" is always present. Row ids are internal to one package.

CREATE TABLE plan_meta (
    name TEXT NOT NULL,
    district TEXT NOT NULL,
    version TEXT NOT NULL,
    published_at TEXT NOT NULL, -- YYYY-MM-DD
    legal_status TEXT NOT NULL, -- posted | final | stayed | annulled | unknown
    is_sample INTEGER NOT NULL,
    register_check TEXT NOT NULL, -- passed | failed | not_run
    checksum TEXT NOT NULL, -- SHA-256 of the old parcels' ids and content hashes
    attribution TEXT, -- credit for the data sources
    cell_size_degrees REAL NOT NULL,
    west REAL NOT NULL, south REAL NOT NULL, east REAL NOT NULL, north REAL NOT NULL,
    -- Centre of the drawing on Home: the middle bridge, else a parcel near the plan's centre.
    center_longitude REAL NOT NULL, center_latitude REAL NOT NULL
);

CREATE TABLE neighbourhoods (
    id TEXT PRIMARY KEY, -- lowercase ASCII letters and digits, words joined by "_": "baklali"
    names TEXT NOT NULL,
    has_blockless_parcels INTEGER NOT NULL,
    label_longitude REAL NOT NULL, label_latitude REAL NOT NULL,
    west REAL NOT NULL, south REAL NOT NULL, east REAL NOT NULL, north REAL NOT NULL
) WITHOUT ROWID;

CREATE TABLE zoning_types (
    id TEXT PRIMARY KEY,
    legend_color TEXT NOT NULL, -- #RRGGBB
    -- residential | mixed | commercial | tourism | industrial | public | education | health |
    -- religious | green | agricultural | water | infrastructure | other
    category TEXT NOT NULL,
    names TEXT NOT NULL
) WITHOUT ROWID;

CREATE TABLE old_parcels (
    row_id INTEGER PRIMARY KEY,
    id TEXT NOT NULL UNIQUE, -- "<neighbourhood_id>-<block>-<parcel>", stable across plan versions
    neighbourhood_id TEXT NOT NULL,
    block INTEGER NOT NULL, -- 0 when the parcel has no block
    parcel INTEGER NOT NULL,
    area_m2 REAL NOT NULL,
    area_source TEXT NOT NULL, -- deed | computed
    article18 INTEGER NOT NULL,
    -- Shares of the old ground that no new parcel covers. With overlaps.overlap_ratio they total 1,
    -- apart from omitted digitizing noise. Without plan areas, all but the canal is outside_ratio.
    road_ratio REAL NOT NULL, canal_ratio REAL NOT NULL, outside_ratio REAL NOT NULL,
    -- Measured from the largest allocation's new parcel if there is one, else from the old parcel.
    canal_distance_m INTEGER,
    -- Changes only if the overlapping or allocated new parcels, or the allocations, change.
    content_hash TEXT NOT NULL,
    label_longitude REAL NOT NULL, label_latitude REAL NOT NULL, -- a point inside the polygon
    west REAL NOT NULL, south REAL NOT NULL, east REAL NOT NULL, north REAL NOT NULL,
    geometry TEXT NOT NULL -- Polygon or MultiPolygon
);

CREATE TABLE new_parcels (
    row_id INTEGER PRIMARY KEY,
    neighbourhood_id TEXT, block INTEGER, parcel INTEGER, -- NULL when the source has no numbers
    zoning_type_id TEXT NOT NULL,
    area_m2 REAL NOT NULL,
    -- Each building right is a number, the text 'unrestricted', or NULL when not stated.
    far NUMERIC, coverage NUMERIC, max_height_m NUMERIC, storey_count NUMERIC,
    front_setback_m REAL, side_setback_m REAL,
    article18 INTEGER NOT NULL,
    plan_note TEXT,
    label_longitude REAL NOT NULL, label_latitude REAL NOT NULL,
    west REAL NOT NULL, south REAL NOT NULL, east REAL NOT NULL, north REAL NOT NULL,
    geometry TEXT NOT NULL -- Polygon or MultiPolygon
);
CREATE INDEX new_parcels_by_number ON new_parcels (neighbourhood_id, block, parcel);

CREATE TABLE overlaps (
    old_row_id INTEGER NOT NULL,
    new_row_id INTEGER NOT NULL,
    overlap_ratio REAL NOT NULL, -- area(intersection) / area(old parcel)
    PRIMARY KEY (old_row_id, new_row_id)
) WITHOUT ROWID;
CREATE INDEX overlaps_by_new_parcel ON overlaps (new_row_id);

CREATE TABLE allocations (
    old_row_id INTEGER NOT NULL,
    new_row_id INTEGER NOT NULL,
    allocated_area_m2 REAL NOT NULL,
    -- Distance between the two label points; 0 when the new parcel overlaps the old one.
    moved_distance_m INTEGER NOT NULL,
    PRIMARY KEY (old_row_id, new_row_id)
) WITHOUT ROWID;
CREATE INDEX allocations_by_new_parcel ON allocations (new_row_id);

CREATE TABLE facilities (
    row_id INTEGER PRIMARY KEY,
    kind TEXT NOT NULL, -- school | mosque | health | park
    names TEXT NOT NULL,
    height_m REAL,
    new_row_id INTEGER, -- the new parcel that contains the point
    longitude REAL NOT NULL, latitude REAL NOT NULL
);

-- The nearest facility of each kind, measured from the same origin as canal_distance_m.
CREATE TABLE nearest_facilities (
    old_row_id INTEGER NOT NULL,
    facility_row_id INTEGER NOT NULL,
    distance_m INTEGER NOT NULL,
    PRIMARY KEY (old_row_id, facility_row_id)
) WITHOUT ROWID;

CREATE TABLE plan_areas (
    row_id INTEGER PRIMARY KEY,
    name TEXT NOT NULL,
    label_longitude REAL NOT NULL, label_latitude REAL NOT NULL,
    geometry TEXT NOT NULL -- Polygon or MultiPolygon
);

CREATE TABLE canal (
    part TEXT PRIMARY KEY, -- water (Polygon or MultiPolygon) | center_line (LineString)
    geometry TEXT NOT NULL
);

CREATE TABLE bridges (
    row_id INTEGER PRIMARY KEY, -- ordered along the canal's centre line
    names TEXT NOT NULL,
    style TEXT NOT NULL, -- cable_stayed | suspension | tied_arch | harp | extradosed
    width_m REAL NOT NULL,
    has_railway INTEGER NOT NULL,
    geometry TEXT NOT NULL -- LineString from abutment to abutment
);

CREATE TABLE roads (
    row_id INTEGER PRIMARY KEY,
    road_class TEXT NOT NULL, -- arterial | collector | local
    width_m REAL NOT NULL,
    geometry TEXT NOT NULL -- centre line, LineString
);

CREATE TABLE buildings (
    row_id INTEGER PRIMARY KEY,
    new_row_id INTEGER, -- the new parcel that contains the footprint's label point
    storey_count INTEGER NOT NULL,
    height_m REAL NOT NULL,
    geometry TEXT NOT NULL -- footprint, Polygon
);

-- Spatial index: one row for each grid cell that a feature's bounding box touches, where
-- cell_x = floor(longitude / cell_size_degrees) and cell_y = floor(latitude / cell_size_degrees).
CREATE TABLE old_parcel_cells (
    cell_x INTEGER, cell_y INTEGER, row_id INTEGER, PRIMARY KEY (cell_x, cell_y, row_id)
) WITHOUT ROWID;
CREATE TABLE new_parcel_cells (
    cell_x INTEGER, cell_y INTEGER, row_id INTEGER, PRIMARY KEY (cell_x, cell_y, row_id)
) WITHOUT ROWID;
CREATE TABLE road_cells (
    cell_x INTEGER, cell_y INTEGER, row_id INTEGER, PRIMARY KEY (cell_x, cell_y, row_id)
) WITHOUT ROWID;
CREATE TABLE building_cells (
    cell_x INTEGER, cell_y INTEGER, row_id INTEGER, PRIMARY KEY (cell_x, cell_y, row_id)
) WITHOUT ROWID;

-- Generalized layers of the map. A layer's levels run from fine to coarse in order of level_id.
-- The exact level of "zoning" is new_parcels, and that of "roads" is roads.
CREATE TABLE map_levels (
    level_id INTEGER PRIMARY KEY,
    layer TEXT NOT NULL, -- zoning | roads | water | plan_areas | plan_boundaries
    cell_size_degrees REAL NOT NULL -- the grid of this level in map_shape_cells
);

-- Within a level, row_id runs from the largest shape to the smallest, and polygons do not overlap.
CREATE TABLE map_shapes (
    row_id INTEGER PRIMARY KEY,
    style NUMERIC, -- the legend colour of zoning, the width in metres of a road, else NULL
    vertex_count INTEGER NOT NULL,
    west REAL NOT NULL, south REAL NOT NULL, east REAL NOT NULL, north REAL NOT NULL,
    geometry TEXT NOT NULL -- Polygon or LineString, rounded to 5 or 6 decimals
);
CREATE TABLE map_shape_cells (
    level_id INTEGER, cell_x INTEGER, cell_y INTEGER, row_id INTEGER,
    PRIMARY KEY (level_id, cell_x, cell_y, row_id)
) WITHOUT ROWID;
