// Containers are not accessibility elements, so Testing Library's role queries do not find them.
import { isHiddenFromAccessibility, screen, within } from '@testing-library/react-native';
import { sortBy } from 'es-toolkit';

const findVisibleElements = (predicate) =>
  screen.UNSAFE_root.findAll(
    (node) => typeof node.type === 'string' && predicate(node) && !isHiddenFromAccessibility(node),
  );

/** Returns the vertical scroll view of the top screen. */
export const getScrollView = () =>
  findVisibleElements(({ type, props }) => type === 'RCTScrollView' && !props.horizontal)[0];

const getRowIndex = (element) => element.props.index ?? getRowIndex(element.parent);

/** Returns the mounted review cards in list order, which recycling makes differ from tree order. */
export const getCardElements = () => {
  const cards = findVisibleElements(({ props }) => props.role === 'article');
  return sortBy(cards, [getRowIndex]);
};

/** Returns queries scoped to the one review card that shows `text`. */
export const getCard = (text) => {
  const cards = getCardElements()
    .map((element) => within(element))
    .filter((card) => card.queryAllByText(text).length > 0);
  if (cards.length !== 1) {
    throw new Error(`Expected 1 card with text "${text}", found ${cards.length}`);
  }
  return cards[0];
};
