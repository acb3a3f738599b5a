const ENTITIES = { '&amp;': '&', '&lt;': '<', '&gt;': '>', '&quot;': '"', '&#39;': "'" };

/** Returns the text of each paragraph of a report's HTML, in order. */
export function readParagraphs(html: string): string[] {
  return Array.from(html.matchAll(/<p [^>]*>(.*?)<\/p>/g), ([, content]) =>
    content.replace(/<\/?bdi[^>]*>/g, '').replace(/&[#\w]+;/g, (entity) => ENTITIES[entity]),
  );
}
