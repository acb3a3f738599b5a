"""The canal, and the coordinate frame that follows it.

A station is metres along the centre line from its southern end. An offset is metres from the
centre line, positive to the east.
"""

import numpy as np
import shapely
from numpy.typing import ArrayLike
from shapely import LineString, Point, Polygon

from dev.sample_plan.geometry import Floats, project_point

WAYPOINTS = (
    (28.725, 41.110), (28.700, 41.117), (28.680, 41.140), (28.662, 41.160), (28.654, 41.185),
    (28.650, 41.215), (28.655, 41.245), (28.668, 41.275), (28.690, 41.305), (28.705, 41.332),
)  # fmt: skip
HALF_WIDTH_M = 180
STRAIGHT_OFFSET_M = 600
"""Up to this offset, a line of constant station is straight and perpendicular to the canal."""
TURN_LENGTH_M = 1500
VERTEX_SPACING_M = 140


def create_center_line() -> LineString:
    """Smooth the waypoints by Chaikin's corner cutting."""
    points = shapely.get_coordinates([project_point(*waypoint) for waypoint in WAYPOINTS])
    for _ in range(4):
        starts, ends = points[:-1], points[1:]
        cuts = np.stack([0.75 * starts + 0.25 * ends, 0.25 * starts + 0.75 * ends], axis=1)
        points = np.vstack([points[0], cuts.reshape(-1, 2), points[-1]])
    return LineString(points)


CENTER_LINE = create_center_line()
WATER = CENTER_LINE.buffer(HALF_WIDTH_M, cap_style="flat").simplify(0.5)


def interpolate_center_line(stations: Floats) -> Floats:
    return shapely.get_coordinates(shapely.line_interpolate_point(CENTER_LINE, stations))


def to_world(stations: ArrayLike, offsets: ArrayLike) -> Floats:
    """Convert stations and offsets to an array of plan coordinates.

    Inland, lines of constant station turn east-west so that they never cross, and all lines
    meander.
    """
    station, offset = (np.ravel(array) for array in np.broadcast_arrays(stations, offsets))
    tangent = interpolate_center_line(station + 500) - interpolate_center_line(station - 500)
    normal = tangent[:, ::-1] * (1, -1) / np.linalg.norm(tangent, axis=1, keepdims=True)
    inland = offset - np.clip(offset, -STRAIGHT_OFFSET_M, STRAIGHT_OFFSET_M)
    turn = np.tanh(inland / TURN_LENGTH_M)
    eastward = inland - TURN_LENGTH_M * turn
    meander = np.column_stack(
        [170 * np.sin(station / 640 + offset / 1500), 190 * np.sin(offset / 700 + station / 1700)]
    )
    points: Floats = (
        interpolate_center_line(station)
        + normal * (offset - eastward)[:, None]
        + np.outer(eastward, (1, 0))
        + meander * (turn**2)[:, None]
    )
    return points


def create_point(station: float, offset: float) -> Point:
    return Point(to_world(station, offset)[0])


def create_line(*vertices: tuple[float, float]) -> LineString:
    """Return the curve through (station, offset) vertices."""
    dense_vertices = shapely.get_coordinates(LineString(vertices).segmentize(VERTEX_SPACING_M))
    return LineString(to_world(*dense_vertices.T))


def create_area(stations: tuple[float, float], offsets: tuple[float, float]) -> Polygon:
    """Return the land between two stations and two offsets."""
    (south, north), (first, second) = stations, offsets
    corners = [(south, first), (south, second), (north, second), (north, first), (south, first)]
    return Polygon(create_line(*corners).coords)
