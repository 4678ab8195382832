import { FlashList } from "@shopify/flash-list";
import { useCallback, useEffect, useMemo, useRef } from "react";
import { Keyboard, View } from "react-native";
import { createThemedStyles, RADII, SPACING } from "../theme";
import AppText from "./AppText";
import Card from "./Card";
import Divider from "./Divider";
import flattenSections from "./flattenSections";
import SectionHeading from "./SectionHeading";

// A search or filter replaces the rows, so the list must not follow the ones that were visible.
const FIXED_SCROLL_POSITION = { disabled: true };

// The ends of a card have their own borders, so they are recycled apart from its middle rows.
const getItemType = ({ type, isFirst, isLast }) => `${type}/${isFirst}/${isLast}`;

const ListItem = ({ item, renderRow }) => {
  const styles = useStyles();
  const { type, row, section, isFirst, isLast } = item;

  if (type === "cardRow") {
    return (
      <View style={[styles.cardRow, isFirst && styles.firstRow, isLast && styles.lastRow]}>
        {!isFirst && <Divider />}
        {renderRow(row, section)}
      </View>
    );
  }
  return (
    <View style={styles.block}>
      {type === "separateRow" && renderRow(row, section)}
      {type === "heading" && <SectionHeading title={item.title} detail={item.detail} />}
      {type === "label" && <SectionHeading title={item.title} isMinor />}
      {type === "empty" && (
        <Card>
          <AppText variant="caption" isCentered>
            {item.title}
          </AppText>
        </Card>
      )}
    </View>
  );
};

/**
 * A virtualized list of `sections`, as described in flattenSections.js. It returns to the top
 * whenever `scrollResetKey` changes.
 */
const SectionedList = ({
  sections,
  renderRow,
  header,
  footer,
  empty,
  refreshControl,
  scrollResetKey,
}) => {
  const styles = useStyles();
  const listRef = useRef(null);
  const items = useMemo(() => flattenSections(sections), [sections]);
  const renderItem = useCallback(
    ({ item }) => <ListItem item={item} renderRow={renderRow} />,
    [renderRow],
  );

  useEffect(() => {
    listRef.current.scrollToTop({ animated: false });
  }, [scrollResetKey]);

  return (
    <FlashList
      ref={listRef}
      data={items}
      renderItem={renderItem}
      getItemType={getItemType}
      ListHeaderComponent={
        <View style={styles.stack}>
          {header}
          {/* Adds the gap below the header, only when the header renders something. */}
          <View />
        </View>
      }
      ListFooterComponent={<View style={styles.stack}>{footer}</View>}
      ListEmptyComponent={empty}
      refreshControl={refreshControl}
      maintainVisibleContentPosition={FIXED_SCROLL_POSITION}
      onScrollBeginDrag={Keyboard.dismiss}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.content}
    />
  );
};

export default SectionedList;

const useStyles = createThemedStyles((colors) => ({
  content: { padding: SPACING.gutter },
  stack: { gap: SPACING.gap },
  block: { paddingBottom: SPACING.gap },
  cardRow: {
    overflow: "hidden",
    paddingHorizontal: SPACING.card,
    borderLeftWidth: 1,
    borderRightWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  firstRow: {
    borderTopWidth: 1,
    borderTopLeftRadius: RADII.card,
    borderTopRightRadius: RADII.card,
  },
  lastRow: {
    marginBottom: SPACING.gap,
    borderBottomWidth: 1,
    borderBottomLeftRadius: RADII.card,
    borderBottomRightRadius: RADII.card,
  },
}));
