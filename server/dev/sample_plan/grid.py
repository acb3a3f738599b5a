"""The grid of main roads, in the canal's frame. Each cell is a district."""

ROW_LENGTH_M = 1100
STATIONS = range(2 * ROW_LENGTH_M, 25 * ROW_LENGTH_M, ROW_LENGTH_M)

# Parks lie between the quay and the promenade, tourism between it and the boulevard.
QUAY_OFFSET_M = 192
PROMENADE_OFFSET_M = 320
BOULEVARD_OFFSET_M = 520
OFFSETS = (QUAY_OFFSET_M, PROMENADE_OFFSET_M, *range(BOULEVARD_OFFSET_M, 32_000, 950))
"""Column edges on either bank."""

CILINGIR_STATION = 10 * ROW_LENGTH_M + 300
CITY_CENTER_STATION = 13 * ROW_LENGTH_M
BAKLALI_STATION = 18 * ROW_LENGTH_M
LOGISTICS_STATION = 20 * ROW_LENGTH_M
