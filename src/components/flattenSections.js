/**
 * Turns sections into the items of one virtualized list. A section is
 * { heading?, detail?, label?, rows, emptyText?, hasSeparateRows? }; its rows share one card
 * unless they are separate.
 */
const flattenSections = (sections) => {
  const items = [];
  for (const section of sections) {
    const { heading, detail, label, rows, emptyText, hasSeparateRows } = section;
    if (heading) items.push({ type: "heading", title: heading, detail });
    if (label) items.push({ type: "label", title: label });
    if (rows.length === 0 && emptyText) items.push({ type: "empty", title: emptyText });
    const type = hasSeparateRows ? "separateRow" : "cardRow";
    rows.forEach((row, index) => {
      items.push({ type, row, section, isFirst: index === 0, isLast: index === rows.length - 1 });
    });
  }
  return items;
};

export default flattenSections;
