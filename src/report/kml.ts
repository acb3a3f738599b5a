import { type AreaGeometry, getPolygons, type Position } from '../domain/geometry';
import type { ParcelResult } from '../domain/parcelResult';
import type { NewParcel } from '../domain/plan';
import type { Formatters } from '../i18n/formatters';
import {
  describeAllocation,
  describeOldArea,
  describeRights,
  describeSetbacks,
  formatNewParcelName,
  formatOwnership,
  formatPlanVersion,
  formatRelocation,
  type LabelledValue,
} from '../i18n/resultText';
import { colors } from '../theme/colors';
import { formatOldParcelName, listNotices } from './exportText';
import { type Markup, markup } from './markup';

const OPAQUE = 'ff';
const TRANSLUCENT = '99';

export interface KmlInput {
  result: ParcelResult;
  /** The geometry of every allocated and overlapping parcel, by row id. */
  geometries: Map<number, AreaGeometry>;
  link: string;
}

/** Converts "#rrggbb" to KML's "aabbggrr". */
function convertColor(color: string, alpha: string): string {
  return (alpha + color.slice(5, 7) + color.slice(3, 5) + color.slice(1, 3)).toLowerCase();
}

function renderRing(ring: Position[]): Markup {
  const coordinates = ring.map((position) => position.join(',')).join(' ');
  return markup`<LinearRing><coordinates>${coordinates}</coordinates></LinearRing>`;
}

function renderGeometry(geometry: AreaGeometry): Markup {
  const polygons = getPolygons(geometry).map(
    ([outerRing = [], ...holes]) => markup`<Polygon><tessellate>1</tessellate>
      <outerBoundaryIs>${renderRing(outerRing)}</outerBoundaryIs>
      ${holes.map((hole) => markup`<innerBoundaryIs>${renderRing(hole)}</innerBoundaryIs>`)}
    </Polygon>`,
  );
  return markup`<MultiGeometry>${polygons}</MultiGeometry>`;
}

/** Viewers show a description as HTML, so its text is escaped for HTML and again for XML. */
function renderDescription(lines: (string | null)[]): Markup {
  const html = markup`${lines.map((line) => line !== null && markup`<p>${line}</p>`)}`;
  return markup`<description>${html.source}</description>`;
}

function formatLabelledValue({ label, value }: LabelledValue): string {
  return `${label}: ${value}`;
}

function renderFolder(name: string, placemarks: Markup[]): Markup | false {
  return placemarks.length > 0 && markup`<Folder><name>${name}</name>${placemarks}</Folder>`;
}

/** Returns the old parcel, its allocated parcels and the new parcels on its ground as KML 2.2. */
export function renderKml(formatters: Formatters, { result, geometries, link }: KmlInput): string {
  const { t, formatArea, formatName, formatPercent } = formatters;
  const { oldParcel, allocation, plan } = result;
  const name = formatOldParcelName(formatters, result);
  const notices = [...listNotices(formatters, result), formatPlanVersion(formatters, plan)];

  function renderNewParcel(newParcel: NewParcel, shareLines: (string | null)[]): Markup {
    const { zoningType, rights, planNote, rowId } = newParcel;
    const geometry = geometries.get(rowId);
    if (!geometry) throw new Error(`geometries has no entry for rowId ${rowId}`);
    const description = renderDescription([
      `${formatName(zoningType.names)} · ${formatArea(newParcel.areaM2)}`,
      ...shareLines,
      ...describeRights(formatters, rights).map(formatLabelledValue),
      ...describeSetbacks(formatters, rights),
      planNote && t('result.planNote', { note: planNote }),
      ...notices,
    ]);
    return markup`<Placemark>
      <name>${formatNewParcelName(formatters, newParcel, result.neighbourhood.id)}</name>
      ${description}
      <Style>
        <LineStyle><color>${convertColor(colors.allocatedOutline, OPAQUE)}</color></LineStyle>
        <PolyStyle><color>${convertColor(zoningType.legendColor, TRANSLUCENT)}</color></PolyStyle>
      </Style>
      ${renderGeometry(geometry)}
    </Placemark>`;
  }

  const allocatedPlacemarks = (allocation?.parcels ?? []).map((parcel) =>
    renderNewParcel(parcel.newParcel, [
      `${t('result.allocated')}: ${formatArea(parcel.allocatedAreaM2)}`,
      formatOwnership(formatters, parcel.ownershipRatio),
      formatRelocation(formatters, parcel),
    ]),
  );
  const overlapPlacemarks = result.overlaps.map(({ newParcel, percent }) =>
    renderNewParcel(newParcel, [
      `${t('report.groundShare')}: ${formatPercent(percent)}`,
      t('result.oldGroundHint'),
    ]),
  );
  const oldParcelDescription = renderDescription([
    formatLabelledValue(describeOldArea(formatters, oldParcel)),
    allocation && `${t('result.allocated')}: ${formatArea(allocation.totalAreaM2)}`,
    ...(allocation ? describeAllocation(formatters, allocation) : []),
    ...result.remainders.map(
      ({ kind, percent }) => `${t(`result.remainders.${kind}`)}: ${formatPercent(percent)}`,
    ),
    ...notices,
  ]);

  return markup`<?xml version="1.0" encoding="UTF-8"?>
<kml xmlns="http://www.opengis.net/kml/2.2"><Document>
  <name>${plan.isSample ? `${name} · ${t('common.sampleData')}` : name}</name>
  ${renderDescription([...notices, plan.name, plan.attribution, link])}
  ${renderFolder(t('result.allocated'), allocatedPlacemarks)}
  ${renderFolder(t('result.oldGround'), overlapPlacemarks)}
  <Placemark>
    <name>${t('result.oldParcel')} · ${name}</name>
    ${oldParcelDescription}
    <Style>
      <LineStyle><color>${convertColor(colors.oldParcelOutline, OPAQUE)}</color><width>4</width></LineStyle>
      <PolyStyle><fill>0</fill></PolyStyle>
    </Style>
    ${renderGeometry(oldParcel.geometry)}
  </Placemark>
</Document></kml>
`.source;
}
